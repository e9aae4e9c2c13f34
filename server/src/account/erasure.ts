import type { Member } from '@butcher/domain';
import type { LockedBooks } from '../db/lockedBooks';

export const removed = (member: Member, now: string): Member => ({
  ...member,
  status: 'removed',
  removedAt: member.removedAt ?? now,
});

/** The team is let go at once, so that their addresses are free to work elsewhere and no invitation stays open. */
export async function disableBusiness(books: LockedBooks, now: string): Promise<void> {
  for (const business of await books.loadWhere('business', (query) => query))
    books.commit([
      { collection: 'business', row: { ...business, deletionRequestedAt: business.deletionRequestedAt ?? now } },
    ]);
  for (const member of await books.consult(() => books.members()))
    books.commit([{ collection: 'members', row: removed(member, now) }]);
}

/** Their sales stay, under an id that leads to nobody. Their tokens stay too, so that each phone hands in its queue. */
export async function forgetMembers(books: LockedBooks, members: Member[], now: string): Promise<void> {
  for (const member of members) {
    books.commit([{ collection: 'members', row: { ...removed(member, now), name: '', email: '' } }]);
    if (member.userId) await books.tx.deleteFrom('users').where('id', '=', member.userId).execute();
  }
}
