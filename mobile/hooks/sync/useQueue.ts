import type { Problem } from '@butcher/domain';
import { useMemo } from 'react';
import { usePhotoStore } from '@/stores/photoStore';
import type { SyncState } from '@/stores/syncState';
import { useBooks } from '../core/useBooks';

/** A shorter backlog is gone before a progress bar could be read. */
const LONG_BACKLOG = 20;

export interface QueueEntry {
  clientId: string;
  type: string;
  payload: unknown;
  at: string;
  createdBy: string;
  state: 'pending' | 'sent' | 'rejected';
  error?: Problem;
  /** The server holds it for the owner to retry or discard. */
  kept?: boolean;
}

export interface QueueOverview extends Pick<
  SyncState,
  'pendingCount' | 'rejectedCount' | 'reachable' | 'storageFailing' | 'damagedCount' | 'syncedAt'
> {
  /** The rejected first, since they wait for a person; then the pending, in the order they will go. */
  entries: QueueEntry[];
  backlog: { sent: number; total: number } | null;
}

function entriesOf({ actor, queue, acknowledged, tables }: SyncState): QueueEntry[] {
  const onServer = tables.rejections.rows;
  const entries = [
    ...[...onServer.values()].map((row): QueueEntry => ({ ...row, state: 'rejected', kept: true })),
    ...queue
      .filter(({ clientId }) => !onServer.has(clientId))
      .map(({ seq, clientId, at, command, rejection }): QueueEntry => {
        const progress = acknowledged.has(seq) ? 'sent' : 'pending';
        return {
          clientId,
          at,
          ...command,
          ...rejection,
          createdBy: actor.userId,
          state: rejection ? 'rejected' : progress,
        };
      }),
  ];
  const inState = (wanted: QueueEntry['state']): QueueEntry[] => entries.filter(({ state }) => state === wanted);
  return [...inState('rejected').sort((a, b) => (a.at < b.at ? -1 : 1)), ...inState('pending'), ...inState('sent')];
}

/** This phone's queue, with the rejected items of everyone whose items this user may see. */
export function useQueue(): QueueOverview | null {
  const books = useBooks((whole) => whole);
  const refusedPhotos = usePhotoStore(({ refused }) => refused.size);
  return useMemo(() => {
    if (!books) return null;
    const sent = books.acknowledged.size;
    const total = sent + books.pendingCount;
    return {
      ...books,
      rejectedCount: books.rejectedCount + refusedPhotos,
      entries: entriesOf(books),
      backlog: total >= LONG_BACKLOG ? { sent, total } : null,
    };
  }, [books, refusedPhotos]);
}
