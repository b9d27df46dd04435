import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PriceRule, Rates } from '@/domain';
import { answerOf } from './api';
import { useWorkspace } from './workspace';

export const PRICES = 'prices';

export type PricePair = Pick<PriceRule, 'containerType' | 'opType'>;

export function usePrices(): UseQueryResult<PriceRule[]> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: [PRICES],
    queryFn: async () => (await answerOf(api['price-rules'].$get())).items,
  });
}

/** Sets a pair's rates, or with null clears them. */
export function useSetPrice(): (pair: PricePair, rates: Rates | null) => Promise<void> {
  const { api, queryClient } = useWorkspace();
  const rule = api['price-rules'][':containerType'][':opType'];
  return async (param, json) => {
    await (json ? rule.$put({ param, json }) : rule.$delete({ param }));
    await queryClient.invalidateQueries({ queryKey: [PRICES] });
  };
}
