import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { AppText, type Ink } from './AppText';
import { Glyph } from './Glyph';
import { Row } from './Row';

interface IconLineProps {
  icon: IconName;
  text: string;
  ink?: Ink;
  lines?: number;
}

export function IconLine({ icon, text, ink = 'soft', lines }: IconLineProps): ReactElement {
  return (
    <Row top style={styles.line}>
      <View style={styles.icon}>
        <Glyph name={icon} size={16} ink={ink} />
      </View>
      <AppText ink={ink} numberOfLines={lines}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
  icon: { paddingTop: gap.hair },
});
