import type { OrderSummary } from '@/domain';
import { useWorkspace } from './workspace';

interface Receipt {
  print: () => Promise<void>;
  /** A browser makes its PDF from the print dialog instead. */
  share?: () => Promise<void>;
}

export function useReceipt({ id, reference }: OrderSummary): Receipt {
  const { api, device } = useWorkspace();
  const { print, sharePdf } = device;
  const page = async (): Promise<string> =>
    (await api.orders[':id'].receipt.$get({ param: { id } })).text();
  return {
    print: async () => print(await page()),
    share: sharePdf && (async () => sharePdf(await page(), `Gate-in-${reference}`)),
  };
}
