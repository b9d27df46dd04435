import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Yard } from '@/domain';
import { answerOf, createApi } from './api';
import { useServices } from './services';

export function useYardQuery(): UseQueryResult<Yard & { phoneSignIn: boolean }> {
  const services = useServices();
  return useQuery({ queryKey: ['yard'], queryFn: () => answerOf(createApi(services).yard.$get()) });
}

export const YardContext = createContext<Yard | null>(null);

export function useYard(): Yard {
  const yard = use(YardContext);
  if (!yard) throw new Error('This screen needs someone to be signed in');
  return yard;
}
