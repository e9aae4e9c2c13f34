import { Share } from 'react-native';

/** Hands the text to the share sheet. The app itself sends nothing. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
