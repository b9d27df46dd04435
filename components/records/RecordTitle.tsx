import type { ReactElement } from 'react';
import { AppText, Row, TintChip } from '@/components/core';
import { CONDITION_SIGNALS } from '@/constants/signals';
import { CONDITION_NAMES, type Milestone, MILESTONE_NAMES } from '@/domain';

type RecordTitleProps = Pick<Milestone, 'type' | 'condition'>;

export function RecordTitle({ type, condition }: RecordTitleProps): ReactElement {
  return (
    <Row wrap spread gap="xs">
      <AppText variant="subheading">{MILESTONE_NAMES[type]}</AppText>
      {condition && (
        <TintChip label={CONDITION_NAMES[condition]} {...CONDITION_SIGNALS[condition]} />
      )}
    </Row>
  );
}
