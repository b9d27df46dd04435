import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lettering } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { useFontScale } from '@/hooks/useFontScale';
import { AppText, type Ink } from './AppText';
import { Glyph } from './Glyph';
import { preventReferenceBreaks } from './line-breaks';
import { Row } from './Row';

interface IconLineProps {
  icon: IconName;
  text: string;
  ink?: Ink;
  lines?: number;
}

export function IconLine({ icon, text, ink = 'soft', lines }: IconLineProps): ReactElement {
  const lineHeight = lettering.small.lineHeight * useFontScale();
  return (
    <Row top style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Glyph name={icon} size={16} ink={ink} />
      </View>
      <AppText ink={ink} numberOfLines={lines}>
        {preventReferenceBreaks(text)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
  icon: { justifyContent: 'center' },
});
