import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { lockWhenIdle } from '@/services/core/idleLock';
import { useIsShared, useSessionStore } from '@/stores/sessionStore';
import type { Stage } from '../core/useShop';

/** On a shared phone, locks an owner's or a manager's screens when idle, and leaves no way back to anyone's. */
export function useTakingTurns({ shop }: Stage): void {
  const locksItself = useIsShared() && !!shop?.can('seeCosts');
  useEffect(() => (locksItself ? lockWhenIdle() : undefined), [locksItself]);

  const inFront = useSessionStore(({ session }) => session?.userId);
  const before = useRef(inFront);
  // Not in a clean-up, which also runs when a link rebuilds the whole stack.
  useEffect(() => {
    if (before.current && before.current !== inFront && router.canDismiss()) router.dismissAll();
    before.current = inFront;
  }, [inFront]);
}
