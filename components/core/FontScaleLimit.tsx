import type { ReactElement, ReactNode } from 'react';
import { maxFontScale } from '@/constants/design';
import { MaxFontScaleContext } from '@/hooks/useFontScale';

interface FontScaleLimitProps {
  children: ReactNode;
}

/** Limits the font scale in parts that neither scroll nor reflow: bars, badges and diagrams. */
export function FontScaleLimit({ children }: FontScaleLimitProps): ReactElement {
  return <MaxFontScaleContext value={maxFontScale.compact}>{children}</MaxFontScaleContext>;
}
