import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, gap, measure, type Tone } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { Column } from './Column';
import { IconLine } from './IconLine';
import { Panel } from './Panel';
import { PillButton, type PillButtonProps } from './PillButton';

interface NoticePanelProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: PillButtonProps;
}

export function NoticePanel({
  text,
  tone = 'amber',
  icon = 'warning-amber',
  action,
}: NoticePanelProps): ReactElement {
  return (
    <Panel tone={tone} style={styles.notice}>
      <Column fill style={styles.text}>
        <IconLine icon={icon} ink={tone} text={text} />
      </Column>
      {action && <PillButton look="link" {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    minHeight: measure.target,
    paddingVertical: 0,
    paddingHorizontal: gap.ms,
    borderRadius: corner.field,
  },
  text: { paddingVertical: gap.sm },
});
