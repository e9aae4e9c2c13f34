import { request } from '../core/http';
import { shareFile } from './documents';

/** A plain link could not carry the token. */
export async function saveServerFile(path: string, name: string, timeoutMs: number): Promise<void> {
  const url = URL.createObjectURL(await request<Blob>({ url: path, responseType: 'blob', timeout: timeoutMs }));
  await shareFile(url, name, 'application/octet-stream');
  setTimeout(() => URL.revokeObjectURL(url), timeoutMs);
}
