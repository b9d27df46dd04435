import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '@/constants/design';
import { useIsDesk } from '@/hooks/useIsDesk';
import { AppText } from './AppText';
import { Column } from './Column';
import { DiscardPrompt } from './DiscardPrompt';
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
  /** The button in the fixed footer, below the `failure` message. */
  action?: PillButtonProps;
  failure?: string | null;
  /** Whether the sheet has unsaved input. If so, closing it needs confirmation. */
  isDirty?: boolean;
  children?: ReactNode;
}

export function Sheet({
  title,
  subtitle,
  onClose,
  action,
  failure,
  isDirty,
  children,
}: SheetProps): ReactElement {
  const isDesktop = useIsDesk();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = (): void => (isDirty ? setIsConfirmingClose(true) : onClose());

  return (
    <Overlay
      title={title}
      onClose={requestClose}
      placement={isDesktop ? 'centre' : 'bottom'}
      holdsInput={Boolean(action)}
    >
      <View style={[styles.handle, isDesktop && styles.hidden]} />
      <Row style={styles.head}>
        <Column fill>
          <FontScaleLimit>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {subtitle ? <AppText ink="muted">{preventReferenceBreaks(subtitle)}</AppText> : null}
          </FontScaleLimit>
        </Column>
        <RoundButton bare icon="close" label="Close" onPress={requestClose} />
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
          <FontScaleLimit>
            {isConfirmingClose ? (
              <DiscardPrompt onKeep={() => setIsConfirmingClose(false)} onDiscard={onClose} />
            ) : (
              <>
                <ProblemLine problem={failure} />
                <PillButton size="main" {...action} />
              </>
            )}
          </FontScaleLimit>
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
