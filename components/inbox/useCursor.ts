import { type RefObject, useState } from 'react';
import type { FlatList } from 'react-native';
import { useShortcuts } from '@/hooks/useShortcuts';
import type { InboxRow } from './rows';

interface Cursor {
  /** The order in the review beside the list. */
  orderId: string | null;
  moveTo: (orderId: string) => void;
  /** Moves on from an order that this manager has just decided. */
  passOver: (orderId: string) => void;
  /** Starts again from the top, for a different list. */
  reset: () => void;
}

/** An order that a colleague decides stays in the review, so that the next one is never swapped in unasked. */
export function useCursor(
  rows: InboxRow[],
  list: RefObject<FlatList<InboxRow> | null>,
  active: boolean,
): Cursor {
  const [{ orderId, decided }, setCursor] = useState<{ orderId: string | null; decided?: string }>({
    orderId: null,
  });
  const index = rows.findIndex(({ id }) => id === orderId);
  const first = rows.find(({ id }) => id !== decided);
  if (!orderId && first) setCursor({ orderId: first.id });

  function step(by: number): void {
    const row = rows[Math.max(0, index + by)];
    if (!row) return;
    setCursor({ orderId: row.id });
    list.current?.scrollToItem({ item: row, viewPosition: 0.5, animated: false });
  }

  useShortcuts(
    active
      ? { j: () => step(1), arrowdown: () => step(1), k: () => step(-1), arrowup: () => step(-1) }
      : {},
  );

  return {
    orderId: active ? orderId : null,
    moveTo: (id) => setCursor({ orderId: id }),
    passOver: (id) => {
      const next = rows[index + 1] ?? rows[index - 1];
      setCursor((cursor) =>
        cursor.orderId === id ? { orderId: next?.id ?? null, decided: id } : cursor,
      );
    },
    reset: () => setCursor({ orderId: null }),
  };
}
