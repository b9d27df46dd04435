import { type ReactElement, useState } from 'react';
import { ConsequenceDialog, PillButton, Row } from '@/components/core';
import { countOf, theMilestone } from '@/domain';
import { useTask } from '@/hooks/useTask';
import { openCapture } from '@/lib/navigation';
import type { LocalRecord } from '@/lib/outbox/local-record';
import { useWorkspace } from '@/lib/workspace';

interface UnsentActionsProps {
  record: LocalRecord;
}

export function UnsentActions({ record }: UnsentActionsProps): ReactElement {
  const { logbook, sender } = useWorkspace();
  const task = useTask();
  const [discarding, setDiscarding] = useState(false);
  const { id, state, note, order, type, photos } = record;
  const refused = state === 'refused';

  function send(handInReason: string | null): void {
    task.run(() => sender.submit(id, (stored) => ({ ...stored, handInReason })), {
      failed: 'Could not send it again',
    });
  }

  async function discard(): Promise<void> {
    await logbook.remove(record);
    // The order's next record may have been waiting behind this one.
    sender.flush().catch(console.warn);
  }

  return (
    <Row wrap>
      {(refused || state === 'failed') && (
        <PillButton grow label="Retry" icon="refresh" onPress={() => send(record.handInReason)} />
      )}
      {(refused || state === 'draft') && (
        <PillButton grow look="plain" label="Edit" onPress={() => openCapture(order.id, type)} />
      )}
      {refused && (
        <PillButton grow look="plain" label="Hand to the manager" onPress={() => send(note)} />
      )}
      <PillButton grow look="link" label="Discard" onPress={() => setDiscarding(true)} />
      {discarding && (
        <ConsequenceDialog
          icon="delete-outline"
          title={`Discard ${theMilestone(type)}?`}
          consequence={`The record and its ${countOf(photos.length, 'photo')} will be removed from this device for good.`}
          verb="Discard record"
          keepVerb="Keep record"
          done="Record discarded"
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Row>
  );
}
