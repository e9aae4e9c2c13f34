import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { PartyEntry } from '@/hooks/parties/useParties';
import { signed } from '@/utils/format';
import { RecordCard } from '../data/RecordCard';
import { reversedPill } from '../records/Reversal';
import { pendingPill } from '../ui/Pill';
import { PaymentCorrection } from './PaymentCorrection';

/** One line of an account. It opens the record behind it; a payment has none, and offers the owner a way to put it right. */
export function EntryCard({ entry, pending }: { entry: PartyEntry; pending: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const [correcting, setCorrecting] = useState(false);
  const { kind, method, refId, note, voidReason } = entry;
  const title = t(`parties.kinds.${kind}`);
  const day = formats.day(entry.date);
  const correctable = can('correctAnything') && !voidReason && method !== null;
  // A cashier's refund may be of a colleague's sale, which is not theirs to open.
  const linked = ['purchase', 'correction', 'credit'].includes(kind) || (kind === 'refund' && can('seeEverything'));
  const open = linked ? () => router.navigate(`/records/${refId}`) : undefined;

  return (
    <>
      <RecordCard
        title={title}
        figure={signed(entry.changeMinor, formats.amount)}
        figureTone={voidReason ? 'neutral' : entry.changeMinor < 0 ? 'success' : 'brand'}
        facts={[
          { icon: 'calendar', text: day },
          method && { icon: 'wallet-outline', text: t(`common.methods.${method}`) },
          !!note && { icon: 'text', text: note },
          !!voidReason && { icon: 'undo', text: voidReason },
        ]}
        pills={[pending && pendingPill(), reversedPill(voidReason)]}
        onPress={correctable ? () => setCorrecting(true) : open}
      />
      {correcting && (
        <PaymentCorrection
          entry={entry}
          subject={`${title} · ${day} · ${formats.money(entry.amountMinor)}`}
          onClose={() => setCorrecting(false)}
        />
      )}
    </>
  );
}
