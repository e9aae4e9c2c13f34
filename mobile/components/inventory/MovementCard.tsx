import type { StockMovement, Unit } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useShop } from '@/hooks/core/useShop';
import { t } from '@/locales';
import { signed } from '@/utils/format';
import { RecordCard } from '../data/RecordCard';

export function MovementCard({ movement, unit }: { movement: StockMovement; unit: Unit }): ReactElement {
  const { formats, isOwner } = useShop();
  const { kind, qty, refId, reason } = movement;
  return (
    <RecordCard
      title={t(`inventory.moves.${kind}`)}
      figure={signed(qty, (amount) => formats.qty(amount, unit))}
      figureTone={qty > 0 ? 'success' : 'brand'}
      facts={[
        { icon: 'clock-outline', text: formats.dateTime(movement.createdAt) },
        isOwner && { icon: 'cash', text: formats.amount(movement.costMinor) },
        !!reason && { icon: 'text', text: reason },
        !!movement.photoFileId && { icon: 'camera-outline', text: t('inventory.photo') },
      ]}
      onPress={() => router.navigate(`/records/${refId}`)}
    />
  );
}
