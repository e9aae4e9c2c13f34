import { File, Paths } from 'expo-file-system';
import { useSessionStore } from '@/stores/sessionStore';
import { RequestFailure } from '../sync/surroundings';
import { shareFile } from './documents';
import { newId } from './newId';

/** Streams a file from the server to the cache, and offers it to the share sheet. The system times the download out. */
export async function saveServerFile(path: string, name: string, _timeoutMs: number): Promise<void> {
  const { serverUrl, session } = useSessionStore.getState();
  const { uri } = await File.downloadFileAsync(serverUrl + path, new File(Paths.cache, name), {
    headers: { Authorization: `Bearer ${session?.token}` },
    idempotent: true,
  }).catch(() => Promise.reject(new RequestFailure('NO_CONNECTION')));
  await shareFile(uri, name, 'application/octet-stream');
}

export async function shareBytes(bytes: ArrayBuffer, name: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, newId());
  file.create();
  file.write(new Uint8Array(bytes));
  await shareFile(file.uri, name, mimeType);
}
