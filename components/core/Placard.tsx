import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gap, measure, type Tone } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { AppText } from './AppText';
import { Column } from './Column';
import { Disc } from './Disc';
import { PillButton, type PillButtonProps } from './PillButton';

export interface PlacardProps {
  icon: IconName;
  title: string;
  text: string;
  tone?: Tone;
  action?: PillButtonProps;
}

/** An empty, error or access-denied state. It scrolls when large text makes it overflow. */
export function Placard({ icon, title, text, tone, action }: PlacardProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Disc size={72} icon={icon} tone={tone} />
      <Column gap="xs">
        <AppText variant="heading" role="heading" centred>
          {title}
        </AppText>
        <AppText ink="soft" centred>
          {text}
        </AppText>
      </Column>
      {action && <PillButton {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    alignItems: 'center',
    gap: gap.md,
    width: '100%',
    maxWidth: measure.dialog,
    padding: gap.xl,
  },
});
