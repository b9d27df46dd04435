import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { corner, gap, measure, palette, tones } from '@/constants/design';
import { type Instant, toInstant } from '@/domain';
import { useNow } from '@/hooks/useNow';
import { formatClock, formatDay } from '@/lib/format';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Row } from './Row';
import { Section } from './Section';
import { Tappable } from './Tappable';

registerTranslation('en-GB', enGB);

interface TimeFieldProps {
  label: string;
  value: Instant;
  onChange: (time: Instant) => void;
  problem?: string | null;
  hint?: string | null;
  /** Quick choices, under the two pickers. */
  children?: ReactNode;
}

export function TimeField({
  label,
  value,
  onChange,
  problem,
  hint,
  children,
}: TimeFieldProps): ReactElement {
  const now = useNow();
  const [picking, setPicking] = useState<'date' | 'time' | null>(null);
  const current = new Date(value);
  const parts = [
    { part: 'date', icon: 'event', text: formatDay(value, now) },
    { part: 'time', icon: 'schedule', text: formatClock(value) },
  ] as const;

  // The picker gives a day as its last millisecond, so only its date is taken.
  function choose(day: Date, hours: number, minutes: number): void {
    setPicking(null);
    onChange(toInstant(new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes)));
  }

  return (
    <Section label={label} hint={hint} problem={problem}>
      <Row wrap>
        {parts.map(({ part, icon, text }) => (
          <Tappable
            key={part}
            aria-label={`Change the ${part}, ${text}`}
            onPress={() => setPicking(part)}
            style={[styles.box, problem ? styles.wrong : null]}
          >
            <Glyph name={icon} ink="muted" />
            <AppText variant="body" fill>
              {text}
            </AppText>
            <Glyph name="expand-more" ink="muted" />
          </Tappable>
        ))}
      </Row>
      {children}
      {picking === 'date' && (
        <DatePickerModal
          visible
          locale="en-GB"
          mode="single"
          startWeekOnMonday
          date={current}
          editIcon="edit"
          calendarIcon="event"
          onDismiss={() => setPicking(null)}
          onConfirm={({ date = current }) => choose(date, current.getHours(), current.getMinutes())}
        />
      )}
      {picking === 'time' && (
        <TimePickerModal
          visible
          locale="en-GB"
          use24HourClock
          hours={current.getHours()}
          minutes={current.getMinutes()}
          keyboardIcon="keyboard"
          clockIcon="schedule"
          onDismiss={() => setPicking(null)}
          onConfirm={({ hours, minutes }) => choose(current, hours, minutes)}
        />
      )}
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
