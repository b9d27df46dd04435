import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '@/hooks/useFontScale';
import { OptionCell, type OptionCellProps } from './OptionCell';
import { Row } from './Row';
import { Section } from './Section';

export interface Choice<Value> extends Pick<
  OptionCellProps,
  'label' | 'caption' | 'icon' | 'tone'
> {
  value: Value;
}

interface ChoiceFieldProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  problem?: string;
  /** Cells per row, halved for large text. Defaults to `choices.length`. */
  columns?: number;
  gate?: boolean;
}

export function ChoiceField<Value>({
  label,
  choices,
  value,
  onChange,
  problem,
  columns = choices.length,
  gate,
}: ChoiceFieldProps<Value>): ReactElement {
  const columnCount = useIsLargeText() ? Math.ceil(columns / 2) : columns;
  return (
    <Section label={label} problem={problem}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.cells}>
        {choices.map(({ value: option, ...cell }) => (
          <OptionCell
            key={cell.label}
            {...cell}
            role="radio"
            gate={gate}
            chosen={option === value}
            onPress={() => onChange(option)}
            style={{ flexBasis: `${100 / (columnCount + 1)}%` }}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  cells: { alignItems: 'stretch' },
});
