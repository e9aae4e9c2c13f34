import { can, compareText, worksIn, type Branch } from '@butcher/domain';
import { useEffect, useMemo } from 'react';
import { useBooksStore } from '@/stores/booksStore';
import { isSignedIn, useSessionStore } from '@/stores/sessionStore';
import { Formats } from '@/utils/format';
import { useRow, useRows } from './useBooks';
import { useDraft } from './useDraft';
import type { Stage } from './useShop';

export function useBranchChoice(): { branches: Branch[]; chosen: Branch | undefined; choose: (id: string) => void } {
  const [chosenId, choose] = useDraft<string>('branchId');
  const actor = useBooksStore(({ books }) => books?.actor);
  const worksInAll = !!actor && can(actor, 'workInAllBranches');
  const all = useRows('branches').filter(({ id }) => actor && worksIn(actor, id));
  const open = all.filter((branch) => !branch.archived);
  // An owner who archived every branch still needs a way in.
  const branches = [...(worksInAll && open.length === 0 ? all : open)].sort((a, b) => compareText(a.name, b.name));
  const onlyBranch = worksInAll && branches.length === 1 ? branches[0] : undefined;
  return { branches, chosen: branches.find(({ id }) => id === chosenId) ?? onlyBranch, choose };
}

export function useStage(): Stage {
  const started = useSessionStore((state) => state.started);
  const session = useSessionStore((state) => state.session);
  const gate = useSessionStore(({ newcomer, adding, people }) =>
    newcomer ? 'needsPin' : !adding && people.some(isSignedIn) ? 'locked' : 'signedOut',
  );
  const actor = useBooksStore(({ books }) => books?.actor);
  const business = useRow('business', actor?.businessId);
  const settings = useRow('settings', actor?.businessId);
  const { chosen: branch, choose } = useBranchChoice();
  // An owner's only branch is remembered too, or a second one appearing would throw them out of their screen.
  const branchId = branch?.id;
  useEffect(() => {
    if (branchId) choose(branchId);
  }, [branchId, choose]);

  return useMemo((): Stage => {
    if (!started) return { name: 'starting' };
    if (!session) return { name: gate };
    if (!session.businessId) return { name: 'needsBusiness' };
    if (!actor) return { name: 'starting' };
    if (!business || !settings) return { name: 'needsCopy' };
    if (!branch) return { name: 'needsBranch' };
    return {
      name: 'ready',
      shop: {
        actor,
        can: (permission) => can(actor, permission),
        business,
        settings,
        branch,
        formats: new Formats(business),
      },
    };
  }, [started, session, gate, actor, business, settings, branch]);
}
