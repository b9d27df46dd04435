import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, BrandMark, Column, PillButton, Screen, Wordmark } from '@/components/core';
import { gap, glow, measure } from '@/constants/design';
import { goBack } from '@/lib/navigation';

interface GatehouseProps {
  /** Sign in itself has the wordmark for a title. The others have a way back to it. */
  title?: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of every screen before sign-in. */
export function Gatehouse({ title, subtitle, children }: GatehouseProps): ReactElement {
  return (
    <Screen backdrop={<LinearGradient colors={glow.dawn} style={styles.dawn} />}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <Column centred gap="margin">
          <BrandMark size={88} />
          <Column centred gap="xs">
            {title ? (
              <AppText variant="title" role="heading" centred>
                {title}
              </AppText>
            ) : (
              <Wordmark variant="display" />
            )}
            <AppText variant="body" ink="soft" centred>
              {subtitle}
            </AppText>
          </Column>
        </Column>
        <Column gap="md">
          {children}
          {title && (
            <PillButton
              look="link"
              icon="chevron-left"
              label="Back to Sign in"
              onPress={() => goBack('/sign-in')}
            />
          )}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dawn: { position: 'absolute', top: 0, left: 0, right: 0, height: 340 },
  page: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: measure.dialog + gap.margin,
    gap: gap.xl,
    padding: gap.margin,
    paddingTop: 72,
  },
});
