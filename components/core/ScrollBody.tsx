import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gap } from '@/constants/design';
import { readable } from './readable';

interface ScrollBodyProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export function ScrollBody(props: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[readable, styles.body]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: { gap: gap.margin, paddingTop: gap.md, paddingBottom: gap.xl },
});
