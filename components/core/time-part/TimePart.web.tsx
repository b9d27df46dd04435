import { lightFormat } from 'date-fns/lightFormat';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { faces, lettering, palette, tones } from '@/constants/design';
import type { TimePartProps } from './props';

const INPUTS = {
  // The limits keep a year that is half typed from counting as a date.
  date: { 'aria-label': 'Date', min: '1000-01-01', max: '9999-12-30' },
  time: { 'aria-label': 'Time of day' },
};

/** The browser's own field, which takes typing and has its own picker. */
export function TimePart({ part, value, onChange, style }: TimePartProps): ReactElement {
  const [focused, setFocused] = useState(false);
  // Setting a field's value while it is being typed in would lose the digits so far.
  const [typed, setTyped] = useState<string | null>(null);
  const kept = { date: lightFormat(value, 'yyyy-MM-dd'), time: lightFormat(value, 'HH:mm') };

  function enter(input: HTMLInputElement): void {
    setTyped(input.value);
    const entered = { ...kept, [part]: input.value };
    if (input.validity.valid) onChange(new Date(`${entered.date}T${entered.time}`));
  }

  function leave(): void {
    setFocused(false);
    setTyped(null);
  }

  return (
    <View style={[style, styles.box, focused && styles.focused]}>
      <input
        {...INPUTS[part]}
        required
        type={part}
        value={typed ?? kept[part]}
        onChange={({ currentTarget }) => enter(currentTarget)}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  color: palette.ink,
  fontFamily: faces.regular,
  fontSize: lettering.body.fontSize,
};

const styles = StyleSheet.create({
  box: { minWidth: 160 },
  focused: { borderColor: tones.amber.ink, boxShadow: `0 0 0 3px ${tones.amber.fill}` },
});
