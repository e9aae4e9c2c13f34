import type { Voidable } from '@butcher/domain';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMayUndo, usePersonName, useShop } from '@/hooks/core/useShop';
import { i18n } from '@/locales';
import { isolate } from '@/utils/format';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { ReverseDialog } from '../dialogs/ReverseDialog';
import type { PillProps } from '../ui/Pill';

/** Marks a record that no longer counts. */
export function reversedPill(voidReason: string | null | undefined): PillProps | null {
  return voidReason ? { label: i18n.t('reversal.reversed'), tone: 'danger' } : null;
}

type ReverseButtonProps = Omit<ComponentProps<typeof ReverseDialog>, 'refId' | 'onClose'> &
  Pick<ActionButtonProps, 'kind' | 'grow'> & { record: { id: string; voidReason: string | null; createdBy: string } };

/** The books show the reversal before the server answers, so the dialog outlasts the button, to show a refusal. */
export function ReverseButton({ record, kind = 'danger', grow, ...dialog }: ReverseButtonProps): ReactElement {
  const { t } = useTranslation();
  const mayUndo = useMayUndo(record);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {mayUndo && !record.voidReason && (
        <ActionButton
          kind={kind}
          grow={grow}
          icon="undo"
          label={t('reversal.reverse')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <ReverseDialog {...dialog} refId={record.id} onClose={() => setAsking(false)} />}
    </>
  );
}

/** Why a record was undone, by whom and when. */
export function UndoneFacts({ record: { voidReason, voidedBy, voidedAt } }: { record: Voidable }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const personName = usePersonName();
  const by = voidedBy && voidedAt && `${isolate(personName(voidedBy))} · ${formats.dateTime(voidedAt)}`;
  return (
    <>
      <Fact label={t('reversal.reason')} value={voidReason} />
      <Fact label={t('reversal.by')} value={by} />
    </>
  );
}
