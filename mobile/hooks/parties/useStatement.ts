import {
  ACCOUNT_RECORDS,
  detailOf,
  oldestAccountDay,
  statementOf,
  sumBy,
  type EntryDetail,
  type Party,
  type Statement,
} from '@butcher/domain';
import { request } from '@/services/core/http';
import { syncNow } from '@/services/core/openBooks';
import { useBooks } from '../core/useBooks';
import { useFailureText } from '../core/useFailureText';
import type { DayRange } from '../core/usePeriod';
import { useServerAnswer } from '../core/useServerAnswer';
import { useToday } from '../core/useShop';
import { partyIdOf } from './useParties';
import type { PartyKind } from './usePartyForm';

export interface FoundStatement {
  statement: Statement | undefined;
  /** It was made from this phone's copy, which may not have every sale's goods. */
  fromPhone: boolean;
  error: string | null;
  reload(): void;
}

/** The server's once it has all of this phone's records. Until then, and offline, a recent period is made from the copy. */
export function useStatement(kind: PartyKind, party: Party, period: DayRange): FoundStatement {
  const today = useToday();
  const tables = useBooks((books) => books?.tables);
  const inStep = useBooks((books) => !!books?.reachable && books.queue.every(({ rejection }) => rejection));
  const failureText = useFailureText();
  const { answer, error, reload } = useServerAnswer({
    queryKey: ['statement', party, period],
    queryFn: () => request<Statement>({ url: `/${kind}s/${party.id}/statement`, params: period }),
    enabled: inStep,
    gcTime: 0,
  });
  if (inStep && !error) return { statement: answer, fromPhone: false, error: null, reload };
  // A day's margin, since the copy goes by the server's date.
  if (!tables || period.from <= oldestAccountDay(today))
    return {
      statement: undefined,
      fromPhone: true,
      error: error ?? failureText({ code: 'NO_CONNECTION' }),
      reload: () => void syncNow().then(reload),
    };

  const entries = [...tables[`${kind}Entries`].rows.values()].filter(
    (entry) => partyIdOf(entry) === party.id && entry.day >= period.from,
  );
  const laterMinor = sumBy(entries, ({ day, changeMinor }) => (day > period.to ? changeMinor : 0));
  const detailFor = (refId: string): EntryDetail =>
    detailOf(ACCOUNT_RECORDS.map((source) => tables[source].rows.get(refId)).find(Boolean));
  const within = entries.filter(({ day }) => day <= period.to);
  return {
    statement: statementOf(period, party.balanceMinor - laterMinor, within, detailFor),
    fromPhone: true,
    error: null,
    reload,
  };
}
