import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Glyph } from '@/components/core';

export function MissingPhoto(): ReactElement {
  return (
    <Column fill centred style={styles.middle}>
      <Glyph name="image-not-supported" ink="muted" />
      <AppText variant="caption" ink="muted" centred>
        Not loaded
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center' },
});
