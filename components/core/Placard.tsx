import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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

/** Stands where content would: nothing yet, no matches, a failure, or a locked door. */
export function Placard({ icon, title, text, tone, action }: PlacardProps): ReactElement {
  return (
    <Column centred gap="md" style={styles.placard}>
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
    </Column>
  );
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: measure.dialog,
    padding: gap.xl,
  },
});
