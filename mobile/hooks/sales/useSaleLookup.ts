import { westernDigits, type Sale } from '@butcher/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPage } from '@/services/entities/history';
import { useSave } from '../core/useSave';
import { useShop } from '../core/useShop';
import { useRecentSales } from './useSalesList';

export interface SaleLookup {
  typed: string;
  setTyped(typed: string): void;
  find(): Promise<void>;
  busy: boolean;
  error: string | undefined;
  /** This phone's unvoided sales, narrowed by what is typed, or the server's if it found several with the code. */
  candidates: Sale[];
}

/** Finds a sale of the branch by the number or the code on its receipt: on this phone first, which also works offline. */
export function useSaleLookup(onFound: (sale: Sale) => void): SaleLookup {
  const { t } = useTranslation();
  const branchId = useShop().branch.id;
  const recent = useRecentSales();
  const [{ typed, error, fetched }, setState] = useState<{ typed: string; error?: string; fetched?: Sale[] }>({
    typed: '',
  });
  const { run, busy } = useSave();
  // A code has no letter O, so it can only be a zero.
  const code = westernDigits(typed)
    .replace(/[\s\p{Cf}#-]/gu, '')
    .toLowerCase()
    .replace(/o/g, '0');
  const number = /^\d{1,7}$/.test(code) ? Number(code) : 0;
  const isSought = (sale: Sale): boolean => (number ? sale.number === number : sale.code === code);
  const local = recent.filter((sale) => isSought(sale) || sale.code.startsWith(code));

  function offer(sales: Sale[]): void {
    const [first, second] = sales;
    if (first && !second) onFound(first);
    else setState({ typed, fetched: sales, error: first ? undefined : t('returns.notFound') });
  }

  async function find(): Promise<void> {
    if (!number && !/^[0-9a-f]{8}$/.test(code)) return setState({ typed, error: t('returns.codeInvalid') });
    if (local.some(isSought)) return offer(local.filter(isSought));
    await run(() =>
      fetchPage<Sale>('/sales', { branchId, ...(number ? { number } : { code }) }).then(
        (page) => offer(page.data),
        () => setState({ typed, error: t('returns.needsConnection') }),
      ),
    );
  }

  const candidates = fetched ?? local.filter((sale) => sale.status !== 'voided');
  return { typed, setTyped: (next) => setState({ typed: next }), find, busy, error, candidates };
}
