import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, palette } from '@/constants/design';
import { Column } from './Column';
import { readable } from './readable';

interface FooterBarProps {
  children: ReactNode;
}

/** Stays put under the scrolling part of a screen. */
export function FooterBar({ children }: FooterBarProps): ReactElement {
  return (
    <View style={styles.footer}>
      <Column gap="sm" style={readable}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: gap.ms, borderTopWidth: 1, borderTopColor: palette.hairline },
});
