import { request } from '../core/http';
import { shareFile } from './documents';

/** Long enough for the browser to ask where to save it. */
const KEPT_MS = 10 * 60_000;

export async function shareBytes(bytes: ArrayBuffer | Blob, name: string, mimeType: string): Promise<void> {
  // Given a type that it knows, a browser may add that type's ending to the name.
  const url = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  await shareFile(url, name, mimeType);
  setTimeout(() => URL.revokeObjectURL(url), KEPT_MS);
}

/** A plain link could not carry the token. */
export async function saveServerFile(path: string, name: string, timeoutMs: number): Promise<void> {
  const file = await request<Blob>({ url: path, responseType: 'blob', timeout: timeoutMs });
  await shareBytes(file, name, 'application/octet-stream');
}
