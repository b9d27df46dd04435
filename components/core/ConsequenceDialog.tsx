import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gap, measure } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { useTask } from '@/hooks/useTask';
import { AppText } from './AppText';
import { Column } from './Column';
import { Disc } from './Disc';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';
import { ProblemLine } from './ProblemLine';
import { Row } from './Row';

interface ConsequenceDialogProps {
  icon: IconName;
  title: string;
  consequence: string;
  verb: string;
  keepVerb: string;
  /** For a step that destroys nothing. */
  harmless?: boolean;
  done?: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function ConsequenceDialog({
  icon,
  title,
  consequence,
  verb,
  keepVerb,
  harmless,
  done,
  onConfirm,
  onClose,
}: ConsequenceDialogProps): ReactElement {
  const task = useTask();
  return (
    <Overlay title={title} onClose={onClose} placement="centre" width={measure.dialog}>
      <ScrollView contentContainerStyle={styles.dialog}>
        <Row top gap="md">
          <Disc tile size={52} icon={icon} tone={harmless ? 'blue' : 'rose'} />
          <Column fill gap="xs">
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <AppText ink="soft">{consequence}</AppText>
          </Column>
        </Row>
        <ProblemLine problem={task.failure} />
        <Row wrap>
          <PillButton grow look="plain" label={keepVerb} onPress={onClose} />
          <PillButton
            grow
            look={harmless ? 'filled' : 'danger'}
            label={verb}
            busy={task.busy}
            onPress={() => task.run(() => onConfirm().then(onClose), { done })}
          />
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: gap.margin, padding: gap.margin },
});
