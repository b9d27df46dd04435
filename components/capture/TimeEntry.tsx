import type { ReactElement } from 'react';
import { OptionCell, Row, TimeField } from '@/components/core';
import { MINUTE, MINUTES_AHEAD_ALLOWED, shiftInstant, theMilestone } from '@/domain';
import { useWording } from '@/hooks/useWording';
import { now } from '@/lib/clock';
import type { Draft } from './useDraft';

interface TimeEntryProps {
  draft: Draft;
}

const STEPS_BACK = [15, 5];

export function TimeEntry({ draft: { field, time, previous } }: TimeEntryProps): ReactElement {
  const wording = useWording();
  const { onChange, problem } = field('occurredAt');
  const lowerBoundHint = previous
    ? `, and not before ${theMilestone(previous.type)} (${wording.time(previous.occurredAt)})`
    : '';

  return (
    <TimeField
      label="Time"
      value={time()}
      onChange={onChange}
      problem={problem}
      hint={`No more than ${MINUTES_AHEAD_ALLOWED} minutes ahead${lowerBoundHint}.`}
    >
      <Row wrap>
        {STEPS_BACK.map((minutes) => (
          <OptionCell
            key={minutes}
            gate
            label={`−${minutes} min`}
            onPress={() => onChange(shiftInstant(time(), -minutes * MINUTE))}
          />
        ))}
        <OptionCell gate label="Now" onPress={() => onChange(now())} />
      </Row>
    </TimeField>
  );
}
