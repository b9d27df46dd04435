import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconLine } from './IconLine';

interface ProblemLineProps {
  problem: string | null | undefined;
}

export function ProblemLine({ problem }: ProblemLineProps): ReactElement | null {
  if (!problem) return null;
  return (
    <View role="alert">
      <IconLine icon="error-outline" ink="rose" text={problem} />
    </View>
  );
}
