import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export function print(html: string): Promise<void> {
  return printAsync({ html });
}

export async function sharePdf(html: string, name: string): Promise<void> {
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File((await printToFileAsync({ html })).uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
