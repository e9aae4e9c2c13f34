import type { RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';
import { failureOf } from '@/services/core/http';
import { useBooksStore } from '@/stores/booksStore';
import type { SyncState } from '@/stores/syncState';

interface ServerQuery {
  isEnabled: boolean;
  error: unknown;
  refetch(options?: RefetchOptions): unknown;
}

/** Asks the server again when the screen comes to the front, the queue has been sent, or a lost connection is back. */
export function useKeptFresh({ isEnabled, error, refetch }: ServerQuery): void {
  const unanswered = failureOf(error).code === 'NO_CONNECTION';
  const askAgain = useLatestCallback((options?: RefetchOptions) => void (isEnabled && refetch(options)));
  const follow = useLatestCallback((now: SyncState, before: SyncState) => {
    // The phone drops an old record once its change is sent, which would bring back the answer from before the change.
    if (now.pendingCount === 0 && before.pendingCount > 0) askAgain();
    else if (unanswered && now.syncedAt !== before.syncedAt) askAgain({ cancelRefetch: false });
  });
  useFocusEffect(
    useCallback(() => {
      askAgain({ cancelRefetch: false });
      return useBooksStore.subscribe((now, before) => now.books && before.books && follow(now.books, before.books));
    }, [askAgain, follow]),
  );
}
