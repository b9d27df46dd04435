import type { ReactElement } from 'react';
import { AppText, Column, NoticePanel } from '@/components/core';
import { Thumbnails } from '@/components/photos';
import { describeCorrection, type Milestone } from '@/domain';
import { useWording } from '@/hooks/useWording';
import { isolate } from '@/lib/format';
import { Findings } from './Findings';
import { RecordTitle } from './RecordTitle';

interface RecordBodyProps {
  record: Milestone;
}

/** A record as it is read later, with what each correction replaced. */
export function RecordBody({ record }: RecordBodyProps): ReactElement {
  const { time } = useWording();
  const occurredTime = time(record.occurredAt);
  const receivedTime = time(record.receivedAt);
  return (
    <>
      <Column>
        <RecordTitle type={record.type} condition={record.condition} />
        <AppText ink="soft">
          {occurredTime} · {isolate(record.recordedByName)}
        </AppText>
        {receivedTime !== occurredTime && (
          <AppText variant="caption" ink="muted">
            Received: {receivedTime}
          </AppText>
        )}
      </Column>
      <Thumbnails of={record} />
      <Findings record={record} />
      {record.corrections.map((correction, index) => {
        const changes = describeCorrection(correction, time).map(
          ({ name, before, after }) => `${name}: ${isolate(before)} → ${isolate(after)}`,
        );
        const heading = `Corrected by ${isolate(correction.byName)} · ${time(correction.at)}`;
        return (
          <NoticePanel
            key={index}
            tone="blue"
            icon="edit-note"
            text={[heading, ...changes, `Reason: ${correction.reason}`].join('\n')}
          />
        );
      })}
    </>
  );
}
