import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { type TextInput as NativeInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { corner, gap, measure, palette, tones } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { MaxFontScaleContext, useFontScale } from '@/hooks/useFontScale';
import { Glyph } from './Glyph';

export interface InputBoxProps extends Omit<
  TextInputProps,
  'label' | 'onChange' | 'ref' | 'value'
> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  trail?: ReactNode;
  ref?: Ref<NativeInput>;
}

export function InputBox({ label, onChange, icon, trail, ...input }: InputBoxProps): ReactElement {
  // Paper's TextInput has a fixed height that ignores the font scale.
  const height = measure.field * Math.max(1, Math.sqrt(useFontScale()));
  const padding = {
    paddingLeft: icon ? measure.target : gap.md,
    paddingRight: trail ? measure.target : gap.md,
  };

  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={label}
        onChangeText={onChange}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={use(MaxFontScaleContext)}
        placeholderTextColor={palette.inkMuted}
        activeOutlineColor={tones.amber.ink}
        outlineStyle={{ borderWidth: 1, borderRadius: corner.field, backgroundColor: palette.wash }}
        style={[styles.field, !input.multiline && { height }]}
        contentStyle={[
          padding,
          input.multiline && { minHeight: 1.75 * height, paddingTop: gap.ms },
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
  field: { backgroundColor: 'transparent' },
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
