import type { ShiftEntry } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingIds } from '@/hooks/core/useBooks';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { i18n } from '@/locales';
import { categoryName } from '@/utils/expenseCategories';
import { saleTitle } from '@/utils/receipt';
import { RecordCard } from '../data/RecordCard';
import { ReverseButton } from '../records/Reversal';
import { pendingPill } from '../ui/Pill';

function describe(entry: ShiftEntry): { title: string; detail?: string; saleId?: string } {
  if (entry.type === 'sale') return { title: saleTitle(entry.record), saleId: entry.record.id };
  if (entry.type === 'return')
    return { title: i18n.t('shifts.return'), detail: entry.record.reason, saleId: entry.record.saleId };
  const { kind, reason, destination } = entry.record;
  if (destination) return { title: i18n.t(`alerts.confirming.kinds.${destination}`), detail: reason };
  return { title: i18n.t(`shifts.moves.${kind}`), detail: kind === 'expense' ? categoryName(reason) : reason };
}

export function ShiftEntryCard({ entry }: { entry: ShiftEntry }): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const personName = usePersonName();
  const { record } = entry;
  const pending = usePendingIds().has(record.id);
  const { title, detail, saleId } = describe(entry);
  const { voidReason } = record;
  return (
    <RecordCard
      title={title}
      figure={formats.amount(entry.amountMinor)}
      figureTone={voidReason ? 'neutral' : 'brand'}
      facts={[
        { icon: 'clock-outline', text: formats.time(record.createdAt) },
        !!detail && { icon: 'text', text: detail },
        !!voidReason && { icon: 'undo', text: voidReason },
        can('seeEverything') &&
          entry.type === 'move' && { icon: 'account-outline', text: personName(record.createdBy) },
      ]}
      pills={[
        !!voidReason && { label: t(entry.type === 'sale' ? 'common.voided' : 'reversal.reversed'), tone: 'danger' },
        record.late && { label: t('shifts.late'), tone: 'warning' },
        pending && pendingPill(),
      ]}
      onPress={saleId ? () => router.navigate(`/sales/${saleId}`) : undefined}
    >
      {can('correctAnything') && entry.type === 'move' && (
        <ReverseButton
          kind="quiet"
          record={entry.record}
          lookedUp={[{ collection: 'drawerMoves', row: entry.record }]}
        />
      )}
    </RecordCard>
  );
}
