import { denominationsTotal, fields, type Denomination } from '@butcher/domain';
import { t } from '@/locales';
import { blankOr, typedNumber } from './formFields';

export interface TypedCount {
  mode: 'total' | 'pieces';
  total: string;
  /** How many of each note or coin, by its value in minor units. */
  pieces: Record<number, string>;
}

export interface ReadCount {
  /** Null until the count can be read. An empty count is not zero. */
  countedCashMinor: number | null;
  denominations: Denomination[];
  error?: string;
  pieceErrors: Record<number, string | undefined>;
}

const howMany = blankOr(typedNumber(0, fields.qtyOrZero));

function readPieces(pieces: TypedCount['pieces']): ReadCount {
  const rows = Object.entries(pieces).map(([value, typed]) => ({
    valueMinor: Number(value),
    ...howMany.safeParse(typed),
  }));
  const denominations = rows
    .flatMap(({ valueMinor, data }) => (data ? [{ valueMinor, count: data }] : []))
    .sort((a, b) => b.valueMinor - a.valueMinor);
  const totalMinor = denominationsTotal(denominations);
  const pieceErrors = Object.fromEntries(rows.map(({ valueMinor, error }) => [valueMinor, error?.issues[0]?.message]));
  const failed = (error: string): ReadCount => ({ countedCashMinor: null, denominations, error, pieceErrors });

  if (rows.some(({ success }) => !success)) return failed(t('closing.fixPieces'));
  if (rows.every(({ data }) => data === null)) return failed(t('closing.emptyCount'));
  if (!fields.money.safeParse(totalMinor).success) return failed(t('fieldErrors.tooLarge'));
  return { countedCashMinor: totalMinor, denominations, pieceErrors };
}

export function readCount({ mode, total, pieces }: TypedCount, decimals: number): ReadCount {
  if (mode === 'pieces') return readPieces(pieces);
  const read = typedNumber(decimals, fields.money).safeParse(total);
  return {
    countedCashMinor: read.data ?? null,
    denominations: [],
    error: total.trim() ? read.error?.issues[0]?.message : t('closing.emptyCount'),
    pieceErrors: {},
  };
}
