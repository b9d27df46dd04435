import type { ReactElement } from 'react';
import { AppText, Column, NoticePanel } from '@/components/core';
import { Thumbnails } from '@/components/photos';
import { describeCorrection, type Milestone, MILESTONE_NAMES } from '@/domain';
import { useWording } from '@/hooks/useWording';
import { isolate } from '@/lib/format';
import { Findings } from './Findings';

interface RecordBodyProps {
  record: Milestone;
}

/** A record as it is read later, with what each correction replaced. */
export function RecordBody({ record }: RecordBodyProps): ReactElement {
  const { time } = useWording();
  return (
    <>
      <Column>
        <AppText variant="subheading">{MILESTONE_NAMES[record.type]}</AppText>
        <AppText ink="soft">
          {time(record.occurredAt)} · {isolate(record.recordedByName)}
        </AppText>
        <AppText variant="caption" ink="muted">
          Received: {time(record.receivedAt)}
        </AppText>
      </Column>
      <Findings record={record} />
      <Thumbnails of={record} />
      {record.corrections.map((correction, place) => {
        const changes = describeCorrection(correction, time).map(
          ({ name, before, after }) => `${name}: ${isolate(before)} → ${isolate(after)}`,
        );
        const heading = `Corrected by ${isolate(correction.byName)} · ${time(correction.at)}`;
        return (
          <NoticePanel
            key={place}
            tone="blue"
            icon="edit-note"
            text={[heading, ...changes, `Reason: ${correction.reason}`].join('\n')}
          />
        );
      })}
    </>
  );
}
