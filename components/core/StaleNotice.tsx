import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '@/constants/design';
import { NoticePanel } from './NoticePanel';
import type { Read } from './QueryGate';
import { readable } from './readable';

interface StaleNoticeProps {
  query: Read<unknown>;
}

/** Goes under cached content that could not be refreshed, so that it moves nothing. */
export function StaleNotice({
  query: { error, isFetching, refetch },
}: StaleNoticeProps): ReactElement | null {
  if (!error) return null;
  return (
    <View style={[readable, styles.notice]}>
      <NoticePanel
        icon="cloud-off"
        text="Could not refresh. This may be out of date."
        action={{ label: 'Retry', busy: isFetching, onPress: refetch }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: gap.sm },
});
