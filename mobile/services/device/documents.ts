import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import type { PrintableDocument } from '@/utils/html';

const POINTS_PER_MM = 72 / 25.4;

function printOptions({ html, pageMm }: PrintableDocument): Print.FilePrintOptions {
  if (!pageMm) return { html };
  return { html, width: Math.ceil(pageMm.width * POINTS_PER_MM), height: Math.ceil(pageMm.height * POINTS_PER_MM) };
}

export async function printDocument(document: PrintableDocument): Promise<void> {
  await Print.printAsync(printOptions(document)).catch((error: { code?: string }) => {
    // This is how iOS reports that the user closed the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function shareDocument(document: PrintableDocument): Promise<void> {
  const { uri } = await Print.printToFileAsync(printOptions(document));
  await shareFile(uri, document.title, 'application/pdf');
}

export function shareFile(uri: string, name: string, mimeType: string): Promise<void> {
  return Sharing.shareAsync(uri, { mimeType, dialogTitle: name });
}
