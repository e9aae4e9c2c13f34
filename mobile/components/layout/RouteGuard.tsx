import { Redirect, type Href } from 'expo-router';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReachable } from '@/hooks/core/useBooks';
import { StageContext } from '@/hooks/core/useShop';
import { syncNow } from '@/services/core/openBooks';
import { useBooksStore } from '@/stores/booksStore';
import { useSessionStore } from '@/stores/sessionStore';
import { mayOpen } from '@/utils/routeAccess';
import { SignOutRow } from '../auth/SignOutRow';
import { Starting } from '../sync/Starting';
import { EmptyState } from '../ui/EmptyState';
import { Screen, Spinner } from './Screen';

const GATES = {
  signedOut: 'sign-in',
  locked: 'people',
  needsPin: 'new-pin',
  needsBusiness: 'setup',
  needsBranch: 'branch-picker',
} as const;

interface RouteGuardProps {
  route: string;
  children: ReactNode;
}

function FirstSync(): ReactElement {
  const { t } = useTranslation();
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

function Guard({ route, children }: RouteGuardProps): ReactNode {
  const stage = useContext(StageContext);
  const takesOver = useSessionStore(({ successor, session }) => !!successor && successor.userId === session?.userId);
  if (stage.name === 'starting') return <Starting />;
  if (stage.name === 'needsCopy') return <FirstSync />;
  if (stage.name !== 'ready') {
    const gate = GATES[stage.name];
    return route === `(auth)/${gate}` ? children : <Redirect href={`/${gate}` satisfies Href} />;
  }
  const allowed = route.startsWith('(auth)') ? route === '(auth)/branch-picker' : mayOpen(stage.shop.actor, route);
  return allowed ? children : <Redirect href={takesOver && route === '(auth)/people' ? '/sale' : '/'} />;
}

/** Wraps every route, so that a typed address opens nothing that the menu hides. A new language draws it all afresh. */
export function RouteGuard(props: RouteGuardProps): ReactNode {
  return <Guard key={useTranslation().i18n.language} {...props} />;
}
