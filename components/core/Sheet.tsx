import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '@/constants/design';
import { useIsDesk } from '@/hooks/useIsDesk';
import { AppText } from './AppText';
import { Column } from './Column';
import { FontScaleLimit } from './FontScaleLimit';
import { preventReferenceBreaks } from './line-breaks';
import { Overlay } from './Overlay';
import { PillButton, type PillButtonProps } from './PillButton';
import { ProblemLine } from './ProblemLine';
import { RoundButton } from './RoundButton';
import { Row } from './Row';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** The button that stays at the foot, under what went wrong when it was last pressed. */
  action?: PillButtonProps;
  failure?: string | null;
  children?: ReactNode;
}

export function Sheet({
  title,
  subtitle,
  onClose,
  action,
  failure,
  children,
}: SheetProps): ReactElement {
  const desk = useIsDesk();
  return (
    <Overlay
      title={title}
      onClose={onClose}
      placement={desk ? 'centre' : 'bottom'}
      holdsInput={Boolean(action)}
    >
      <View style={[styles.handle, desk && styles.hidden]} />
      <Row style={styles.head}>
        <Column fill>
          <FontScaleLimit>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {subtitle ? <AppText ink="muted">{preventReferenceBreaks(subtitle)}</AppText> : null}
          </FontScaleLimit>
        </Column>
        <RoundButton bare icon="close" label="Close" onPress={onClose} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {action && (
        <Column gap="ms" style={styles.foot}>
          <ProblemLine problem={failure} />
          <PillButton size="main" {...action} />
        </Column>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: gap.sm,
    borderRadius: corner.round,
    backgroundColor: palette.hairlineStrong,
  },
  hidden: { opacity: 0 },
  head: { paddingLeft: gap.margin, paddingRight: gap.sm, paddingVertical: gap.sm },
  scroll: { flexGrow: 0 },
  body: { gap: gap.md, padding: gap.margin, paddingTop: gap.sm },
  foot: {
    padding: gap.margin,
    paddingTop: gap.ms,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
