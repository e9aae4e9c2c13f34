import type { Standing } from '@butcher/domain';
import { useQuery } from '@tanstack/react-query';
import { request } from '@/services/core/http';
import { useSessionStore } from '@/stores/sessionStore';

/** An invitation may come while its person is on the set-up screen. */
const LOOK_EVERY_MS = 10_000;

export interface KnownStanding {
  /** Undefined until the server has answered. */
  standing: Standing | undefined;
  loading: boolean;
  refresh(): Promise<Standing | undefined>;
}

export function useStanding(): KnownStanding {
  const token = useSessionStore(({ session }) => session?.token);
  const { data, isPending, refetch } = useQuery({
    queryKey: ['/account', token],
    queryFn: () => request<Standing>({ url: '/account' }),
    refetchInterval: LOOK_EVERY_MS,
  });
  return { standing: data, loading: isPending, refresh: async () => (await refetch()).data };
}
