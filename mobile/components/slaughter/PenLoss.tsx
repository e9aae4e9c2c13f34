import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { Fact } from '../data/Fact';

/** How the animals' weight changed between buying and slaughter. */
export function PenLoss({ lostG }: { lostG: number | null }): ReactElement | null {
  const { t } = useTranslation();
  const { formats } = useShop();
  return lostG === null ? null : (
    <Fact label={t(lostG < 0 ? 'lots.gained' : 'lots.lost')} value={formats.weight(Math.abs(lostG))} />
  );
}
