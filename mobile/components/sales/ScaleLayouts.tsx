import { lineFromLabel, looksLikeLabel, readScaleLabel } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useProducts } from '@/hooks/products/useProducts';
import { useLabelForm, useNewLayoutForm } from '@/hooks/sales/useScaleLayouts';
import { i18n } from '@/locales';
import { isolate } from '@/utils/format';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, NumberField } from '../form/fields';
import { TextBox } from '../form/TextBox';
import { Section } from '../layout/Section';
import type { Choice } from '../ui/Chips';
import { Notice } from '../ui/Notice';

const valueChoices = (): Choice<string>[] =>
  (['weight', 'price'] as const).map((value) => ({ value, label: i18n.t(`scaleLabels.values.${value}`) }));

export function LabelDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useShop().formats;
  const form = useLabelForm(onClose);
  const { control, setFocus } = form;
  const value = useWatch({ control, name: 'value' });
  return (
    <FormDialog form={form} title={t('scaleLabels.fromLabel')} onClose={onClose}>
      <NumberField
        required
        autoFocus
        control={control}
        name="label"
        label={t('scaleLabels.barcode')}
        hint={t('scaleLabels.barcodeHint')}
        inputMode="numeric"
        onSubmitEditing={() => setFocus('plu')}
      />
      <NumberField required control={control} name="plu" label={t('products.plu')} inputMode="numeric" />
      <ChoiceField control={control} name="value" label={t('scaleLabels.value')} choices={valueChoices()} />
      <NumberField
        required
        control={control}
        name="figure"
        label={t(`scaleLabels.printed.${value}`)}
        suffix={value === 'weight' ? t('units.short.kg') : currency}
      />
    </FormDialog>
  );
}

export function NewLayoutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useNewLayoutForm(onClose);
  const digits = { control: form.control, inputMode: 'numeric', required: true } as const;
  return (
    <FormDialog form={form} title={t('scaleLabels.add')} onClose={onClose}>
      <NumberField {...digits} name="prefix" label={t('scaleLabels.prefix')} hint={t('scaleLabels.prefixHint')} />
      <NumberField {...digits} name="itemDigits" label={t('scaleLabels.itemDigits')} />
      <NumberField {...digits} name="skipDigits" label={t('scaleLabels.skipDigits')} hint={t('scaleLabels.skipHint')} />
      <ChoiceField control={form.control} name="value" label={t('scaleLabels.value')} choices={valueChoices()} />
      <NumberField
        {...digits}
        required={false}
        name="decimals"
        label={t('scaleLabels.decimals')}
        hint={t('scaleLabels.decimalsHint')}
      />
    </FormDialog>
  );
}

function Reading({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const products = useProducts();
  const label = readScaleLabel(code, settings.scaleLabels, formats.decimals);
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
