import { AppState } from 'react-native';
import { lockPhone } from './session';

const IDLE_MS = 2 * 60_000;
const LOOK_EVERY_MS = 2000;

let lastUsedAt = Date.now();

/** For a touch or a key. It returns false, so that a view can call it as it lets a touch through. */
export function noteUse(): false {
  lastUsedAt = Date.now();
  return false;
}

/** Locks the phone once it has lain unused, also in the background. Returns a function that stops watching. */
export function lockWhenIdle(): () => void {
  noteUse();
  // A clock that was set back counts as time gone by.
  const look = (): void => void (Math.abs(Date.now() - lastUsedAt) > IDLE_MS && lockPhone());
  const timer = setInterval(look, LOOK_EVERY_MS);
  const appState = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}
