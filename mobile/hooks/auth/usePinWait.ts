import { useEffect, useState } from 'react';
import { waitLeftMs } from '@/services/core/pins';
import type { Person } from '@/stores/sessionStore';

const TICK_MS = 500;

/** The seconds until the person may try their PIN again. */
export function usePinWait({ userId, pin }: Person): number {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const look = (): void => setSeconds(Math.ceil(waitLeftMs(userId) / 1000));
    look();
    const timer = setInterval(look, TICK_MS);
    return () => clearInterval(timer);
  }, [userId, pin]);
  return seconds;
}
