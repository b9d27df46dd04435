import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/core';
import { CONDITION_SIGNALS } from '@/constants/signals';
import { type Condition, CONDITION_NAMES, CONDITIONS } from '@/domain';

interface ConditionFieldProps {
  value: Condition | null;
  onChange: (condition: Condition) => void;
  problem: string | undefined;
}

const CHOICES = CONDITIONS.map((value) => ({
  value,
  label: CONDITION_NAMES[value],
  ...CONDITION_SIGNALS[value],
}));

export function ConditionField(field: ConditionFieldProps): ReactElement {
  return <ChoiceField gate label="Condition" choices={CHOICES} {...field} />;
}
