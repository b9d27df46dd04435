import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, palette } from '@/constants/design';
import { Column } from './Column';
import { FontScaleLimit } from './FontScaleLimit';
import { readable } from './readable';

interface FooterBarProps {
  children: ReactNode;
}

/** A fixed bar below a screen's scroll view. */
export function FooterBar({ children }: FooterBarProps): ReactElement {
  return (
    <View style={styles.footer}>
      <Column gap="sm" style={readable}>
        <FontScaleLimit>{children}</FontScaleLimit>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: gap.ms, borderTopWidth: 1, borderTopColor: palette.hairline },
});
