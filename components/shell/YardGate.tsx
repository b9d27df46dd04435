import { useIsRestoring } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { QueryGate, Screen } from '@/components/core';
import { useYardQuery, YardContext } from '@/lib/yard';

interface YardGateProps {
  children: ReactNode;
}

/** Holds the screens back until what the device has stored is loaded, and the yard is known. */
export function YardGate({ children }: YardGateProps): ReactElement | null {
  const restoring = useIsRestoring();
  const yard = useYardQuery();
  if (restoring) return null;
  if (yard.data) return <YardContext value={yard.data}>{children}</YardContext>;
  return (
    <Screen>
      <QueryGate query={yard}>{() => null}</QueryGate>
    </Screen>
  );
}
