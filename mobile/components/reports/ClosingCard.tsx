import { addDays } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop, useToday } from '@/hooks/core/useShop';
import { saveCommand } from '@/services/core/openBooks';
import { ActionButton } from '../buttons/ActionButton';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

/** Closes the books through the end of the period on view, or through yesterday if that has not ended. */
export function ClosingCard({ periodEnd }: { periodEnd: string }): ReactElement {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const { closedThroughDay } = settings;
  const yesterday = addDays(useToday(), -1);
  const throughDay = periodEnd < yesterday ? periodEnd : yesterday;
  const [asking, setAsking] = useState<'close' | 'reopen' | null>(null);
  const day = formats.day(throughDay);
  return (
    <Section card title={t('monthEnd.closeBooks')}>
      <Notice
        tone="success"
        message={closedThroughDay && t('monthEnd.closedThrough', { day: formats.day(closedThroughDay) })}
      />
      <AppText size="small" tone="neutral">
        {t('monthEnd.closingExplained')}
      </AppText>
      {throughDay > (closedThroughDay ?? '') && (
        <ActionButton
          kind="secondary"
          icon="lock-outline"
          label={t('monthEnd.close.offer', { day })}
          onPress={() => setAsking('close')}
        />
      )}
      {closedThroughDay && (
        <ActionButton
          kind="quiet"
          icon="lock-open-variant-outline"
          label={t('monthEnd.reopen.offer')}
          onPress={() => setAsking('reopen')}
        />
      )}
      {asking && (
        <ConfirmDialog
          icon={asking === 'close' ? 'lock-outline' : 'lock-open-variant-outline'}
          message={asking === 'close' ? t('monthEnd.close.question', { day }) : t('monthEnd.reopen.question')}
          confirmLabel={t(`monthEnd.${asking}.confirm`)}
          onConfirm={() => saveCommand('books.close', { throughDay: asking === 'close' ? throughDay : null })}
          onClose={() => setAsking(null)}
        />
      )}
    </Section>
  );
}
