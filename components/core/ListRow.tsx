import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, measure } from '@/constants/design';
import { AppText, type Ink } from './AppText';
import { Column } from './Column';
import { Glyph } from './Glyph';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface ListRowProps {
  title: string;
  caption?: string | null;
  ink?: Ink;
  lead?: ReactNode;
  /** A chip or an amount beside the title. It wraps below when both do not fit. */
  detail?: ReactNode;
  /** A control at the end of the row. */
  trail?: ReactNode;
  /** Under the caption. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row one of a set of choices. */
  chosen?: boolean;
}

export function ListRow({
  title,
  caption,
  ink,
  lead,
  detail,
  trail,
  children,
  onPress,
  chosen,
}: ListRowProps): ReactElement {
  const isChoice = chosen !== undefined;
  const content = (
    <>
      {lead}
      <Row wrap spread gap="xs" style={styles.content}>
        <Column style={styles.text}>
          <AppText variant="subheading" ink={chosen ? 'gold' : ink}>
            {title}
          </AppText>
          {caption ? <AppText ink="muted">{caption}</AppText> : null}
          {children}
        </Column>
        {detail}
      </Row>
      {trail}
      {isChoice && (
        <Glyph
          name={chosen ? 'check-circle' : 'radio-button-unchecked'}
          size={24}
          ink={chosen ? 'gold' : 'muted'}
        />
      )}
      {onPress && !isChoice && !trail && <Glyph name="chevron-right" ink="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.ms,
    minHeight: measure.gateTarget,
    paddingVertical: gap.ms,
  },
  content: { flex: 1 },
  text: { flexShrink: 1 },
});
