import { implausibleHeadWeightG, type Lot } from '@butcher/domain';
import { i18n } from '@/locales';
import type { Formats } from '@/utils/format';
import { doubt, type Ask } from '../core/useQuestion';

/** Asks before saving animals that no scale could have shown. */
export async function doubtHeadWeight(
  animals: Pick<Lot, 'animalType' | 'headCount' | 'liveWeightG'>,
  formats: Formats,
  ask: Ask,
): Promise<void> {
  const headG = implausibleHeadWeightG(animals);
  if (headG === null) return;
  const words = { weight: formats.weight(headG), animal: i18n.t(`common.animals.${animals.animalType}`) };
  await ask(doubt(i18n.t('batches.doubtfulWeight', words), i18n.t('common.saveAnyway')));
}
