import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { IconLine } from './IconLine';

interface ProblemLineProps {
  problem: string | null | undefined;
}

export function ProblemLine({ problem }: ProblemLineProps): ReactElement | null {
  // A browser reads out the alert role by itself. A phone has to be asked.
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);

  if (!problem) return null;
  return (
    <View role="alert">
      <IconLine icon="error-outline" ink="rose" text={problem} />
    </View>
  );
}
