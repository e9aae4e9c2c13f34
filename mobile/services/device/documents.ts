import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import type { PrintableDocument } from '@/utils/html';

export async function printDocument({ html }: PrintableDocument): Promise<void> {
  await Print.printAsync({ html });
}

export async function shareDocument({ html, title }: PrintableDocument): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html });
  await shareFile(uri, title, 'application/pdf');
}

export function shareFile(uri: string, name: string, mimeType: string): Promise<void> {
  return Sharing.shareAsync(uri, { mimeType, dialogTitle: name });
}
