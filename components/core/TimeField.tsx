import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, gap, measure, palette, tones } from '@/constants/design';
import { type Instant, toInstant } from '@/domain';
import { Row } from './Row';
import { Section } from './Section';
import { TimePart } from './time-part/TimePart';

interface TimeFieldProps {
  label: string;
  value: Instant;
  onChange: (time: Instant) => void;
  problem?: string | null;
  hint?: string | null;
  /** Quick choices, under the two pickers. */
  children?: ReactNode;
}

const PARTS = ['date', 'time'] as const;

export function TimeField({
  label,
  value,
  onChange,
  problem,
  hint,
  children,
}: TimeFieldProps): ReactElement {
  return (
    <Section label={label} hint={hint} problem={problem}>
      <Row wrap>
        {PARTS.map((part) => (
          <TimePart
            key={part}
            part={part}
            value={value}
            onChange={(time) => onChange(toInstant(time))}
            style={[styles.box, problem ? styles.wrong : null]}
          />
        ))}
      </Row>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    minHeight: measure.gateTarget,
    paddingHorizontal: gap.ms,
    borderWidth: 1,
    borderRadius: corner.field,
    borderColor: palette.hairlineStrong,
    backgroundColor: palette.wash,
  },
  wrong: { borderColor: tones.rose.ink },
});
