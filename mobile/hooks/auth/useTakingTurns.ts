import { router } from 'expo-router';
import { useEffect } from 'react';
import { lockWhenIdle } from '@/services/core/idleLock';
import { useIsShared, useSessionStore } from '@/stores/sessionStore';
import type { Stage } from '../core/useShop';

/** On a shared phone, locks an owner's or a manager's screens when idle, and leaves no way back to anyone's. */
export function useTakingTurns({ shop }: Stage): void {
  const locksItself = useIsShared() && !!shop?.can('seeCosts');
  useEffect(() => (locksItself ? lockWhenIdle() : undefined), [locksItself]);

  const inFront = useSessionStore(({ session }) => session?.userId);
  useEffect(() => {
    if (inFront) return () => void (router.canDismiss() && router.dismissAll());
  }, [inFront]);
}
