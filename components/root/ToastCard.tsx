import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { AppText, Column, Disc, RoundButton, Tappable } from '@/components/core';
import { corner, gap, glow, measure, palette, tones } from '@/constants/design';
import type { Signal } from '@/constants/signals';

interface ToastCardProps extends Signal {
  title: string;
  detail?: string;
  onOpen?: () => void;
  onDismiss: () => void;
}

export function ToastCard({
  tone,
  icon,
  title,
  detail,
  onOpen,
  onDismiss,
}: ToastCardProps): ReactElement {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
  }, [title, detail]);

  function open(): void {
    onDismiss();
    onOpen?.();
  }

  return (
    <View role="status" aria-live="polite" style={[styles.card, { borderColor: tones[tone].edge }]}>
      <Tappable onPress={open} style={styles.message}>
        <Disc size={36} tone={tone} icon={icon} />
        <Column fill>
          <AppText variant="strong">{title}</AppText>
          {detail ? (
            <AppText variant="caption" ink="soft" numberOfLines={3}>
              {detail}
            </AppText>
          ) : null}
        </Column>
      </Tappable>
      <RoundButton bare icon="close" label="Dismiss" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '94%',
    maxWidth: measure.dialog,
    borderWidth: 1,
    borderRadius: corner.panel,
    backgroundColor: palette.raisedMore,
    boxShadow: glow.floating,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.ms,
    padding: gap.ms,
    paddingRight: 0,
  },
});
