import { type ReactElement, useState } from 'react';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { useNow } from '@/hooks/useNow';
import { formatClock, formatDay } from '@/lib/format';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Tappable } from '../Tappable';
import type { TimePartProps } from './props';

registerTranslation('en-GB', enGB);

export function TimePart({ part, value, onChange, style }: TimePartProps): ReactElement {
  const now = useNow();
  const [picking, setPicking] = useState(false);
  const current = new Date(value);
  const text = part === 'date' ? formatDay(value, now) : formatClock(value);

  // The picker gives a day as its last millisecond, so only its date is taken.
  function choose(day: Date, hours: number, minutes: number): void {
    setPicking(false);
    onChange(new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes));
  }

  return (
    <>
      <Tappable
        aria-label={`Change the ${part}, ${text}`}
        onPress={() => setPicking(true)}
        style={style}
      >
        <Glyph name={part === 'date' ? 'event' : 'schedule'} ink="muted" />
        <AppText variant="body" fill>
          {text}
        </AppText>
        <Glyph name="expand-more" ink="muted" />
      </Tappable>
      {picking && part === 'date' && (
        <DatePickerModal
          visible
          locale="en-GB"
          mode="single"
          startWeekOnMonday
          date={current}
          onDismiss={() => setPicking(false)}
          onConfirm={({ date = current }) => choose(date, current.getHours(), current.getMinutes())}
        />
      )}
      {picking && part === 'time' && (
        <TimePickerModal
          visible
          locale="en-GB"
          use24HourClock
          hours={current.getHours()}
          minutes={current.getMinutes()}
          onDismiss={() => setPicking(false)}
          onConfirm={({ hours, minutes }) => choose(current, hours, minutes)}
        />
      )}
    </>
  );
}
