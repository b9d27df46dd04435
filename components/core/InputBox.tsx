import type { ReactElement, ReactNode, Ref } from 'react';
import { type TextInput as NativeInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { corner, gap, lettering, measure, palette, tones } from '@/constants/design';
import type { IconName } from '@/constants/signals';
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

const ICON_ROOM = 46;

export function InputBox({
  label,
  onChange,
  icon,
  trail,
  multiline,
  ...props
}: InputBoxProps): ReactElement {
  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={label}
        onChangeText={onChange}
        multiline={multiline}
        placeholderTextColor={palette.inkMuted}
        activeOutlineColor={tones.amber.ink}
        outlineStyle={styles.outline}
        style={[styles.input, !multiline && styles.oneLine]}
        contentStyle={[
          icon && styles.afterIcon,
          trail ? styles.beforeTrail : null,
          multiline && styles.lines,
        ]}
        {...props}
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
  input: { fontSize: lettering.body.fontSize },
  oneLine: { height: measure.field },
  lines: { minHeight: 96, paddingTop: gap.ms, paddingBottom: gap.ms },
  outline: { borderWidth: 1, borderRadius: corner.field, backgroundColor: palette.wash },
  afterIcon: { paddingLeft: ICON_ROOM },
  beforeTrail: { paddingRight: ICON_ROOM },
  slot: {
    position: 'absolute',
    top: 0,
    width: measure.target,
    height: measure.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lead: { left: 0, pointerEvents: 'none' },
  trail: { right: 0 },
});
