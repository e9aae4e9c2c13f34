import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReceipt, type SlipSource } from '@/hooks/sales/useReceipt';
import { PAPER_WIDTHS } from '@/utils/slip';
import { ActionButton, IconAction } from '../buttons/ActionButton';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';

export function PrintButton({ source, label }: { source: SlipSource; label?: string }): ReactElement {
  const { t } = useTranslation();
  const { print, error } = useReceipt(source);
  return (
    <>
      {error && (
        <AppText role="alert" size="small" tone="danger">
          {t('receipt.notPrinted')}
        </AppText>
      )}
      <IconAction icon="printer-outline" label={label ?? t('receipt.print')} onPress={print} />
    </>
  );
}

export function ReceiptActions({ source }: { source: SlipSource }): ReactElement {
  const { t } = useTranslation();
  const { paperMm, choosePaper, print, share, error } = useReceipt(source);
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

/** A card with a print button beside it. */
export function Printable({
  children,
  ...print
}: ComponentProps<typeof PrintButton> & { children: ReactNode }): ReactElement {
  return (
    <Row style={styles.printable}>
      <View style={styles.card}>{children}</View>
      <PrintButton {...print} />
    </Row>
  );
}

const styles = StyleSheet.create({ printable: { gap: 0 }, card: { flex: 1 } });
