import type { Product, StockMovement } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { leftToRight, signed } from '@/utils/format';
import { RecordCard } from '../data/RecordCard';
import { reversedPill } from '../records/Reversal';

const LOT_TITLES = { waste: 'lots.died', convertOut: 'lots.putOnSale' } as const;

export function MovementCard({
  movement,
  product: { unit, isLot },
}: {
  movement: StockMovement;
  product: Product;
}): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const { kind, qty, refId, reason, voidReason } = movement;
  const undone = kind !== 'void' && kind !== 'reversal' && voidReason;
  const guessed = can('seeCosts') && !voidReason && movement.guessedMinor !== null;
  return (
    <RecordCard
      title={t(isLot && (kind === 'waste' || kind === 'convertOut') ? LOT_TITLES[kind] : `inventory.moves.${kind}`)}
      figure={signed(qty, (amount) =>
        isLot ? t('lots.head', { amount: leftToRight(String(amount).replace('-', '−')) }) : formats.qty(amount, unit),
      )}
      figureTone={voidReason ? 'neutral' : qty > 0 ? 'success' : 'brand'}
      pills={[reversedPill(undone || null), guessed && { label: t('inventory.guessed'), tone: 'warning' }]}
      facts={[
        { icon: 'clock-outline', text: formats.dateTime(movement.createdAt) },
        can('seeCosts') && { icon: 'cash', text: formats.amount(movement.costMinor) },
        !!reason && { icon: 'text', text: reason },
        !!movement.photoFileId && { icon: 'camera-outline', text: t('inventory.photo') },
      ]}
      onPress={() => router.navigate(`/records/${refId}`)}
    />
  );
}
