import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FontScaleLimit, type Ink, Tappable } from '@/components/core';
import { corner, gap, palette } from '@/constants/design';

interface PhotoTileProps {
  caption?: string | null;
  ink?: Ink;
  /** What pressing it does, for a screen reader. */
  label?: string;
  onPress?: () => void;
  /** A place for a photo that has not been taken. */
  vacant?: boolean;
  children: ReactNode;
}

export function PhotoTile({
  caption,
  ink = 'soft',
  label,
  onPress,
  vacant,
  children,
}: PhotoTileProps): ReactElement {
  const content = (
    <>
      <View style={[styles.frame, vacant && styles.vacant]}>{children}</View>
      {caption ? (
        <FontScaleLimit>
          <AppText variant="caption" ink={ink} centred>
            {caption}
          </AppText>
        </FontScaleLimit>
      ) : null}
    </>
  );
  if (!onPress) return <View style={styles.tile}>{content}</View>;
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.tile}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: gap.xs },
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: corner.field,
    backgroundColor: palette.wash,
  },
  vacant: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.hairlineStrong,
  },
});
