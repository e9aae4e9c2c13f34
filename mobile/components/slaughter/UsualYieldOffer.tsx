import { USUAL_YIELD_PCT, type AnimalType } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import { saveCommand } from '@/services/core/openBooks';
import { freshRow } from '@/services/entities/freshRow';
import { ActionButton } from '../buttons/ActionButton';
import { AppText } from '../ui/AppText';
import { announceSaved, Notice } from '../ui/Notice';

/** The shop's one minimum marks most healthy sheep and goats, so a low yield offers the animal's own until one is set. */
export function UsualYieldOffer({ animalType }: { animalType: AnimalType }): ReactElement | null {
  const { t } = useTranslation();
  const { settings, formats, can } = useShop();
  const { busy, error, run } = useSave();
  const [fromPct, toPct] = USUAL_YIELD_PCT[animalType];
  if (!can('manageBusiness') || animalType in settings.minYieldPctByAnimal || fromPct >= settings.minYieldPct)
    return null;
  const words = {
    animal: t(`common.animals.${animalType}`),
    from: formats.percent(fromPct),
    to: formats.percent(toPct),
  };

  async function accept(): Promise<void> {
    const saved = await run(async () => {
      const { minYieldPctByAnimal } = await freshRow('settings', settings);
      return saveCommand('settings.update', { minYieldPctByAnimal: { ...minYieldPctByAnimal, [animalType]: fromPct } });
    });
    if (saved) announceSaved();
  }

  return (
    <>
      <AppText size="small" tone="neutral">
        {t('batches.usualRange', words)}
      </AppText>
      <ActionButton
        small
        kind="secondary"
        busy={busy}
        label={t('batches.useUsualRange', words)}
        onPress={() => void accept()}
      />
      <Notice message={error} />
    </>
  );
}
