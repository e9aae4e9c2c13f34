import type { PrintableDocument } from '@/utils/html';

const FRAME_ID = 'print-frame';

/** expo-print's web build would print the app's own page. */
export async function printDocument({ html, title }: PrintableDocument): Promise<void> {
  forgetDocuments();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title, hidden: true, srcdoc: html });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** A browser makes PDFs in its print dialog. */
export const shareDocument = printDocument;

export async function shareFile(uri: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export function forgetDocuments(): void {
  document.getElementById(FRAME_ID)?.remove();
}
