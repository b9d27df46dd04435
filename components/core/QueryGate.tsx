import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { isRefusal, messageOf, NoAnswer } from '@/lib/api';
import { GhostCards } from './GhostCards';
import { Placard } from './Placard';

export type Read<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

interface QueryGateProps<Data> {
  query: Read<Data>;
  /** Shown above the loading, failed and denied states, for a screen whose header needs the data. */
  header?: ReactNode;
  children: (data: Data) => ReactNode;
}

const HOME = {
  label: 'Go to my home tab',
  look: 'plain',
  onPress: () => router.dismissTo('/'),
} as const;

function stateOf({ data, error, isFetching, refetch }: Read<unknown>): ReactElement | null {
  if (isRefusal(error, 'forbidden')) {
    return (
      <Placard
        icon="lock"
        tone="rose"
        title="Access denied"
        text="This is not yours to see, or is no longer assigned to you."
        action={HOME}
      />
    );
  }
  if (isRefusal(error, 'not_found', 'invalid')) {
    return (
      <Placard
        icon="search-off"
        title="Nothing here"
        text="Check the link, or look for it in your list."
        action={HOME}
      />
    );
  }
  if (data !== undefined) return null;
  if (!error) return <GhostCards />;
  return (
    <Placard
      icon={error instanceof NoAnswer ? 'cloud-off' : 'error-outline'}
      tone="amber"
      title="Could not load this"
      text={messageOf(error)}
      action={{ label: 'Retry', icon: 'refresh', busy: isFetching, onPress: refetch }}
    />
  );
}

/** Shows what a read has brought, cached or fresh, and until then why not. */
export function QueryGate<Data>({ query, header, children }: QueryGateProps<Data>): ReactNode {
  const state = stateOf(query);
  if (!state && query.data !== undefined) return children(query.data);
  return (
    <>
      {header}
      {state}
    </>
  );
}
