import { lineFromLabel, looksLikeLabel, readScaleLabel } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useProducts } from '@/hooks/products/useProducts';
import { useNewLayoutForm } from '@/hooks/sales/useScaleLayouts';
import { isolate } from '@/utils/format';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, NumberField } from '../form/fields';
import { TextBox } from '../form/TextBox';
import { Section } from '../layout/Section';
import { Notice } from '../ui/Notice';

export function NewLayoutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useNewLayoutForm(onClose);
  const digits = { control: form.control, inputMode: 'numeric', required: true } as const;
  return (
    <FormDialog form={form} title={t('scaleLabels.add')} onClose={onClose}>
      <NumberField {...digits} name="prefix" label={t('scaleLabels.prefix')} hint={t('scaleLabels.prefixHint')} />
      <NumberField {...digits} name="itemDigits" label={t('scaleLabels.itemDigits')} />
      <NumberField {...digits} name="skipDigits" label={t('scaleLabels.skipDigits')} hint={t('scaleLabels.skipHint')} />
      <ChoiceField
        control={form.control}
        name="value"
        label={t('scaleLabels.value')}
        choices={(['weight', 'price'] as const).map((value) => ({ value, label: t(`scaleLabels.values.${value}`) }))}
      />
    </FormDialog>
  );
}

function Reading({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const products = useProducts();
  const label = readScaleLabel(code, settings.scaleLabels);
  if (!label.ok) return <Notice message={t(`scaleLabels.faults.${label.fault}`, { plu: '' })} />;
  const { plu, value } = label;
  const found = lineFromLabel('', label, products, formats.decimals);
  if (!found.ok) return <Notice tone="warning" message={t(`scaleLabels.faults.${found.fault}`, { plu })} />;
  const figure = value === 'weight' ? formats.weight(label.figure) : formats.money(label.figure);
  return (
    <Notice tone="success" message={t('scaleLabels.reading', { plu, figure, product: isolate(found.line.name) })} />
  );
}

/** Lets the owner check a layout against a real label before a customer is waiting. */
export function LabelTrial(): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  return (
    <Section>
      <TextBox
        label={t('scaleLabels.tryOne')}
        hint={t('scaleLabels.tryHint')}
        icon="barcode"
        inputMode="numeric"
        selectTextOnFocus
        value={code}
        onChangeText={setCode}
      />
      {looksLikeLabel(code) && <Reading code={code} />}
    </Section>
  );
}
