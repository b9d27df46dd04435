import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, palette } from '@/constants/design';
import { goBack } from '@/lib/navigation';
import { AppText } from './AppText';
import { Column } from './Column';
import { FontScaleLimit } from './FontScaleLimit';
import { readable } from './readable';
import { RoundButton } from './RoundButton';
import { Row } from './Row';

interface BackHeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when the screen was opened from a link. Null for a pane with no way back. */
  parent?: string | null;
  children?: ReactNode;
}

export function BackHeader({ title, subtitle, parent, children }: BackHeaderProps): ReactElement {
  return (
    <FontScaleLimit>
      <View style={styles.header}>
        <Row gap="ms" style={readable}>
          {parent !== null && (
            <RoundButton icon="chevron-left" label="Back" onPress={() => goBack(parent)} />
          )}
          <Row wrap spread gap="xs" style={styles.rest}>
            <Column style={styles.titles}>
              <AppText variant="heading" role="heading" figures={/\d/.test(title)}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" ink="soft">
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            {children}
          </Row>
        </Row>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: gap.ms, borderBottomWidth: 1, borderBottomColor: palette.hairline },
  rest: { flex: 1 },
  titles: { flexShrink: 1 },
});
