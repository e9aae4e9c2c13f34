import { Platform } from 'react-native';
import { useSessionStore } from '@/stores/sessionStore';
import { deviceStorage } from '../device/deviceStorage';
import { secureStorage } from '../device/secureStorage';
import { startLanguage } from './language';
import { resumeSession } from './session';

const SESSION = { userId: 'earlier', token: 'kept', businessId: null, role: null, branchIds: [] };

async function startWith(keys) {
  startLanguage();
  await deviceStorage.remove(await deviceStorage.keys());
  for (const key of keys) await deviceStorage.set(key, '1');
  secureStorage.set('session', JSON.stringify(SESSION));
  useSessionStore.setState({ session: null });
  await resumeSession();
  return useSessionStore.getState().session?.userId;
}

test('a sign-in that outlived the app on iOS is forgotten', async () => {
  expect(await startWith([])).toBe(Platform.OS === 'ios' ? undefined : 'earlier');
});

test('an update keeps the sign-in', async () => {
  expect(await startWith(['books'])).toBe('earlier');
});
