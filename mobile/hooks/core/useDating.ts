import {
  clockOf,
  dayAt,
  stockLevelId,
  timeAmongCounts,
  timeOnDay,
  type Happening,
  type PastCount,
} from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { shopTime } from '@/services/core/openBooks';
import { countsSince, deliveryTimes } from '@/services/entities/pastStock';
import { useBooksStore } from '@/stores/booksStore';
import { isolate } from '@/utils/format';
import { dayUpTo } from '@/utils/formFields';
import type { Ask } from './useQuestion';
import { useShop, useToday } from './useShop';

interface Dated {
  happening: Happening;
  day: string;
  /** Whose stock it moves, the sending branch first. */
  branchIds?: string[];
  productIds?: string[];
  /** Its time on that day, if that is already known. */
  at?: string;
}

interface Dating {
  today: string;
  daySchema: z.ZodType<string, string>;
  /** The `happenedAt` of a record, which is left out for one that is happening now. */
  timeOf(record: Dated, ask: Ask): Promise<string | undefined>;
}

/** Turns the day on a form into a time, and asks where that is on the wrong side of a count. */
export function useDating(): Dating {
  const { t } = useTranslation();
  const { business, settings, formats, can } = useShop();
  const today = useToday();
  const clock = clockOf(business, settings);

  async function countsOf({ day, branchIds = [], productIds = [] }: Dated): Promise<PastCount[]> {
    const levelIds = branchIds.flatMap((branchId) => productIds.map((productId) => stockLevelId(branchId, productId)));
    const levels = useBooksStore.getState().books?.tables.stockLevels.rows;
    // A level knows its last count even where the phone no longer holds the record.
    const latest = levelIds.flatMap((id): PastCount[] => {
      const level = levels?.get(id);
      return level?.lastCountAt && dayAt(level.lastCountAt, clock) >= day
        ? [{ ...level, createdAt: level.lastCountAt }]
        : [];
    });
    if (latest.length === 0) return [];
    const counts = await countsSince(day);
    return [...latest, ...counts.filter((count) => levelIds.includes(stockLevelId(count.branchId, count.productId)))];
  }

  function isIncluded(
    { createdAt, productId, branchId }: PastCount,
    { branchIds = [] }: Dated,
    ask: Ask,
  ): Promise<boolean> {
    const { products, branches } = useBooksStore.getState().books?.tables ?? {};
    return ask({
      title: t('dating.counted'),
      message: t(branchIds.length > 1 ? 'dating.questionInBranch' : 'dating.question', {
        product: isolate(products?.rows.get(productId)?.name ?? ''),
        branch: isolate(branches?.rows.get(branchId)?.name ?? ''),
        time: formats.dateTime(createdAt),
      }),
      answers: [
        { label: t('dating.before'), value: true },
        { label: t('dating.after'), value: false },
      ],
    });
  }

  async function timeOf(record: Dated, ask: Ask): Promise<string | undefined> {
    const { happening, day, branchIds: [branchId = ''] = [] } = record;
    if (!can('backdate')) return undefined;
    const now = shopTime();
    const deliveries = happening === 'move' && day < today ? await deliveryTimes(branchId, day) : [];
    const usual = record.at ?? (day < today ? timeOnDay(happening, day, clock, deliveries) : now);
    const time = await timeAmongCounts(usual, await countsOf(record), (count) => isIncluded(count, record, ask));
    return time < now ? time : undefined;
  }

  return { today, daySchema: dayUpTo(today), timeOf };
}
