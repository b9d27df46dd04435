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

  async function page(): Promise<string> {
    const html = await (await api.orders[':id'].receipt.$get({ param: { id } })).text();
    // On Android, a connection that breaks gives the part that arrived and no error.
    if (!html.endsWith('</html>')) throw new Error('The connection broke off. Try again');
    return html;
  }

  return {
    print: async () => print(await page()),
    share: sharePdf && (async () => sharePdf(await page(), `Gate-in-${reference}`)),
  };
}
