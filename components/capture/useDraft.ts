import { router } from 'expo-router';
import { useState } from 'react';
import { type Instant, readRecordForm, type TimedRecord, timeProblem } from '@/domain';
import type { FieldBinding } from '@/hooks/useCheckedForm';
import { useNow } from '@/hooks/useNow';
import { useTask } from '@/hooks/useTask';
import { now } from '@/lib/clock';
import { orderPath } from '@/lib/navigation';
import { formOf, type LocalRecord } from '@/lib/outbox/local-record';
import type { Rewrite } from '@/lib/outbox/logbook';
import { toastFailure } from '@/lib/toast';
import { useWorkspace } from '@/lib/workspace';

export interface Draft {
  record: LocalRecord;
  /** The record before it in the order's sequence, sent or not. */
  previous: TimedRecord | undefined;
  /** The record's time: its own, or else the present. */
  time: () => Instant;
  /** Stores an entry on the device at once. */
  enter: (rewrite: Rewrite) => void;
  field: <Name extends keyof LocalRecord>(name: Name) => FieldBinding<LocalRecord[Name]>;
  /** All that keeps the record from being saved, by field. */
  problems: Record<string, string>;
  /** Whether Save has been pressed, after which what is missing shows as an error. */
  tried: boolean;
  save: () => void;
  saving: boolean;
}

export function useDraft(record: LocalRecord, previous: TimedRecord | undefined): Draft {
  const { device, logbook, sender } = useWorkspace();
  const task = useTask();
  const [tried, setTried] = useState(false);
  // Keeps a time that stands for "now" moving on the screen.
  useNow();

  // The record before may have been timed a few minutes ahead.
  const time = (): Instant =>
    record.occurredAt ?? (previous && previous.occurredAt > now() ? previous.occurredAt : now());
  const occurredAt = timeProblem(time(), previous, now());
  const problems: Record<string, string> = {
    ...readRecordForm(formOf(record, time())).problems,
    ...(occurredAt && { occurredAt }),
  };

  function enter(rewrite: Rewrite): void {
    logbook
      .enter(record, rewrite)
      .catch((error: unknown) => toastFailure(device, 'This device could not store that', error));
  }

  async function queue(): Promise<void> {
    await sender.submit(record.id, (stored) => ({ ...stored, occurredAt: time() }));
    router.dismissTo(orderPath(record.order.id));
  }

  return {
    record,
    previous,
    time,
    enter,
    field: (name) => ({
      value: record[name],
      onChange: (value) => enter((stored) => ({ ...stored, [name]: value })),
      problem: tried || record[name] ? problems[name] : undefined,
    }),
    problems,
    tried,
    save: () => {
      setTried(true);
      if (Object.keys(problems).length > 0) device.haptic('error');
      else task.run(queue, { done: 'Saved on this device', failed: 'Not saved' });
    },
    saving: task.busy,
  };
}
