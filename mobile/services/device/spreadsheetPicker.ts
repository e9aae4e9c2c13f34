import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  uploadPart: Blob;
}

/** Any kind of file may be picked, since phones and chat apps label a CSV file in many ways. Null if none is. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true, base64: false })).assets ?? [];
  if (!asset) return null;
  const { name, size = 0, uri, file } = asset;
  // A browser gives a file. React Native's FormData streams one that is described like this.
  const uploadPart = file ?? ({ uri, name: 'list', type: 'application/octet-stream' } as unknown as Blob);
  return { name, sizeBytes: size, uploadPart };
}
