import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Directory, File, Paths } from 'expo-file-system';
import type { PrintableDocument } from '@/utils/html';
import { SHEET_MARGIN_MM } from '@/utils/printedSheet';
import { newId } from './newId';

const POINTS_PER_MM = 72 / 25.4;
/** A share sheet that fails to open says so well within this. */
const SHEET_OPENS_MS = 1000;

const A4_MM = { width: 210, height: 297 };
const points = (mm: number): number => Math.ceil(mm * POINTS_PER_MM);

/** Left to itself, the paper is US Letter, iOS ignores the page's own margins, and Android scales text by the phone's font size. */
function printOptions({ html, pageMm }: PrintableDocument): Print.FilePrintOptions {
  const { width, height } = pageMm ?? A4_MM;
  const margin = pageMm ? 0 : points(SHEET_MARGIN_MM);
  const margins = { top: margin, bottom: margin, left: margin, right: margin };
  return { html, width: points(width), height: points(height), margins, textZoom: 100 };
}

export async function printDocument(document: PrintableDocument): Promise<void> {
  await Print.printAsync(printOptions(document)).catch((error: { code?: string }) => {
    // This is how iOS reports that the user closed the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function shareDocument(document: PrintableDocument): Promise<void> {
  const { uri } = await Print.printToFileAsync(printOptions(document));
  await shareFile(uri, `${document.title}.pdf`, 'application/pdf');
}

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** It does not wait for the sheet to close: on iOS no answer comes if the user picks an app and then backs out. */
export async function shareFile(uri: string, name: string, mimeType: string): Promise<void> {
  // A folder for each, so that the file can bear its own name.
  const folder = new Directory(sharedFolder(), newId());
  folder.create({ intermediates: true });
  const shared = new File(folder, name.replace(/[\p{Cf}/\\:*?"<>|#%]/gu, ''));
  new File(uri).move(shared);
  const opened = new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS));
  await Promise.race([Sharing.shareAsync(shared.uri, { mimeType, dialogTitle: name }), opened]);
}

/** Removes what was printed or shared, before someone else uses the phone. */
export function forgetDocuments(): void {
  if (sharedFolder().exists) sharedFolder().delete();
}
