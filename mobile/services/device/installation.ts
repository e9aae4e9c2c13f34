import { Platform } from 'react-native';
import { deviceStorage } from './deviceStorage';

const KEY = 'installed';

export async function noteInstalled(): Promise<void> {
  if (Platform.OS === 'ios') await deviceStorage.set(KEY, 'yes');
}

/** iOS keeps the keychain when an app is deleted, and nothing else. So what is in it now may be a previous owner's. */
export async function mayHoldOldSignIns(): Promise<boolean> {
  if (Platform.OS !== 'ios' || (await deviceStorage.getMany([KEY]))[0]) return false;
  // The first release left no mark, but it left its books.
  if ((await deviceStorage.keys()).length === 0) return true;
  await noteInstalled();
  return false;
}
