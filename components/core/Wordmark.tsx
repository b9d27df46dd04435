import type { ReactElement } from 'react';
import { AppText } from './AppText';

interface WordmarkProps {
  variant: 'display' | 'heading';
}

export function Wordmark({ variant }: WordmarkProps): ReactElement {
  return (
    <AppText variant={variant}>
      Gate
      <AppText variant={variant} ink="gold">
        Tally
      </AppText>
    </AppText>
  );
}
