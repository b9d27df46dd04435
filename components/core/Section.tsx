import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';
import { ProblemLine } from './ProblemLine';
import { Row } from './Row';

interface SectionProps {
  label: string;
  /** At the right of the label: a counter, or "Optional". */
  aside?: string;
  hint?: string | null;
  problem?: string | null;
  children: ReactNode;
}

/** A small label over a group or a field, with its hint or validation error below. */
export function Section({ label, aside, hint, problem, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row wrap spread gap="xs">
        <AppText variant="label" ink="muted">
          {label}
        </AppText>
        {aside ? (
          <AppText variant="caption" ink="muted">
            {aside}
          </AppText>
        ) : null}
      </Row>
      {children}
      <ProblemLine problem={problem} />
      {hint && !problem ? (
        <AppText variant="caption" ink="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
