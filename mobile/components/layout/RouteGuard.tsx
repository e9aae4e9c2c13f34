import { Redirect, type Href } from 'expo-router';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useIsReachable } from '@/hooks/core/useBooks';
import { StageContext } from '@/hooks/core/useShop';
import { t } from '@/locales';
import { syncNow } from '@/services/core/openBooks';
import { useBooksStore } from '@/stores/booksStore';
import { cashierMayOpen } from '@/utils/routeAccess';
import { SignOutRow } from '../auth/SignOutRow';
import { Starting } from '../sync/Starting';
import { EmptyState } from '../ui/EmptyState';
import { Screen, Spinner } from './Screen';

const GATES = { signedOut: 'sign-in', needsBusiness: 'setup', needsBranch: 'branch-picker' } as const;

function FirstSync(): ReactElement {
  const storageFailing = useBooksStore(({ books }) => books?.storageFailing);
  if (useIsReachable() && !storageFailing) return <Spinner />;
  return (
    <Screen root title={t('common.appName')} footer={<SignOutRow />}>
      <EmptyState
        icon="cloud-off-outline"
        message={t(storageFailing ? 'queue.storageFailing' : 'auth.firstSync')}
        action={{ label: t('common.retry'), onPress: syncNow }}
      />
    </Screen>
  );
}

/** Wraps every route, so that a typed address opens nothing that the menu hides. */
export function RouteGuard({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const stage = useContext(StageContext);
  if (stage.name === 'starting') return <Starting />;
  if (stage.name === 'needsCopy') return <FirstSync />;
  if (stage.name !== 'ready') {
    const gate = GATES[stage.name];
    return route === `(auth)/${gate}` ? children : <Redirect href={`/${gate}` satisfies Href} />;
  }
  const allowed = route.startsWith('(auth)')
    ? route === '(auth)/branch-picker'
    : stage.shop.isOwner || cashierMayOpen(route);
  return allowed ? children : <Redirect href="/" />;
}
