import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** In points, for iOS. Android takes its margins from the page's style. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export function print(html: string): Promise<void> {
  return printAsync({ html, margins: MARGINS }).catch((error: Error & { code?: string }) => {
    // How iOS says that the person closed the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function sharePdf(html: string, name: string): Promise<void> {
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File((await printToFileAsync({ html, margins: MARGINS })).uri).move(named, {
    overwrite: true,
  });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
