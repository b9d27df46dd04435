import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { corner, faces, gap, lettering, measure, palette, tones } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { Glyph } from './Glyph';

export interface InputBoxProps extends Omit<TextInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  wrong?: boolean;
  icon?: IconName;
  trail?: ReactNode;
  ref?: Ref<TextInput>;
}

// Not Paper's field, whose fixed height clips large type and whose animation warns in a browser.
export function InputBox({
  label,
  onChange,
  wrong,
  icon,
  trail,
  ...input
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.inkMuted}
        cursorColor={tones.amber.ink}
        style={[
          styles.input,
          icon && styles.afterIcon,
          trail ? styles.beforeTrail : null,
          input.multiline && styles.lines,
          focused && styles.focused,
          wrong && styles.wrong,
        ]}
        {...input}
      />
      {icon && (
        <View style={[styles.slot, styles.lead]}>
          <Glyph name={icon} ink="muted" />
        </View>
      )}
      {trail ? <View style={[styles.slot, styles.trail]}>{trail}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: measure.field,
    paddingHorizontal: gap.md,
    paddingVertical: gap.ms,
    borderWidth: 1,
    borderRadius: corner.field,
    borderColor: palette.hairlineStrong,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: palette.wash,
    color: palette.ink,
    fontFamily: faces.regular,
    fontSize: lettering.body.fontSize,
  },
  focused: { borderColor: tones.amber.ink, outlineWidth: 3, outlineColor: tones.amber.fill },
  wrong: { borderColor: tones.rose.ink },
  lines: { minHeight: 92, textAlignVertical: 'top' },
  afterIcon: { paddingLeft: measure.target },
  beforeTrail: { paddingRight: measure.target },
  slot: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lead: { left: gap.hair, pointerEvents: 'none' },
  trail: { right: 0 },
});
