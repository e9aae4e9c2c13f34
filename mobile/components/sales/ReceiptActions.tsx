import type { Sale } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceipt } from '@/hooks/sales/useReceipt';
import { PAPER_WIDTHS } from '@/utils/receipt';
import { ActionButton, IconAction } from '../buttons/ActionButton';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';

export function PrintButton({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { print, error } = useReceipt(sale);
  return (
    <>
      {error && (
        <AppText role="alert" size="small" tone="danger">
          {t('receipt.notPrinted')}
        </AppText>
      )}
      <IconAction icon="printer-outline" label={t('receipt.print')} onPress={print} />
    </>
  );
}

export function ReceiptActions({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { paperMm, choosePaper, print, share, error } = useReceipt(sale);
  return (
    <Section card title={t('receipt.title')}>
      <Chips
        choices={PAPER_WIDTHS.map((width) => ({ value: width, label: t('receipt.paper', { width }) }))}
        selected={paperMm}
        onPress={choosePaper}
      />
      <Notice message={error} />
      <Row>
        <ActionButton grow={1} icon="printer-outline" label={t('common.print')} onPress={print} />
        <ActionButton
          grow={1}
          kind="secondary"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={share}
        />
      </Row>
    </Section>
  );
}
