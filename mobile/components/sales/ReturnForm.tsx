import { sumBy, type Sale, type Shift } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useReturnForm } from '@/hooks/sales/useReturnForm';
import { isolate, qtyText } from '@/utils/format';
import { saleTitle } from '@/utils/receipt';
import { ActionButton } from '../buttons/ActionButton';
import { Headline } from '../data/Headline';
import { ChoiceField, NumberField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { PaidFacts, RefundSplit } from './RefundSplit';

interface ReturnFormProps {
  sale: Sale;
  shift: Shift;
  onSaved: Parameters<typeof useReturnForm>[2];
}

export function ReturnForm({ sale, shift, onSaved }: ReturnFormProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { form, lines, customer, ways, refunds, nothingChosen } = useReturnForm(sale, shift, onSaved);
  const { control } = form;
  const obstacle =
    sale.status === 'voided'
      ? 'voided'
      : sale.branchId !== shift.branchId
        ? 'otherBranch'
        : lines.length === 0 && 'nothingLeft';
  if (obstacle)
    return (
      <Screen title={t('menu.returns')}>
        <EmptyState icon="keyboard-return" message={t(`returns.${obstacle}`)} />
      </Screen>
    );

  return (
    <FormScreen
      title={t('menu.returns')}
      form={{ ...form, error: nothingChosen ? t('returns.chooseLine') : form.error }}
      saveLabel={t('returns.save', { amount: formats.amount(sumBy(refunds, (refund) => refund.amountMinor)) })}
    >
      <Headline
        label={`${saleTitle(sale)} · ${formats.dateTime(sale.createdAt)}`}
        value={formats.money(sale.totalMinor)}
      />
      <Section card>
        <PaidFacts sale={sale} customer={customer} />
      </Section>
      {lines.map(({ id, name, unit, leftQty, unitPriceMinor }) => (
        <Section card key={id} title={name}>
          <AppText size="small" tone="neutral">
            {t('returns.left', { qty: formats.qty(leftQty, unit), price: formats.price(unitPriceMinor, unit) })}
          </AppText>
          <Row style={{ alignItems: 'flex-start' }}>
            <NumberField
              grow
              hideLabel
              control={control}
              name={`lines.${id}.qty`}
              label={t('returns.qty', { product: isolate(name) })}
              placeholder="0"
              suffix={t(`units.short.${unit}`)}
            />
            <ActionButton
              kind="secondary"
              label={t('common.all')}
              onPress={() =>
                form.setValue(`lines.${id}.qty`, qtyText(leftQty, unit), { shouldDirty: true, shouldValidate: true })
              }
            />
          </Row>
          <ChoiceField
            hideLabel
            control={control}
            name={`lines.${id}.goesTo`}
            label={name}
            choices={(['restock', 'waste'] as const).map((value) => ({ value, label: t(`returns.${value}`) }))}
          />
        </Section>
      ))}
      {ways.length > 0 && (
        <ChoiceField
          control={control}
          name="method"
          label={t('returns.method')}
          choices={ways.map((value) => ({
            value,
            label: t(value === 'asPaid' ? 'refund.asPaid' : `common.methods.${value}`),
          }))}
        />
      )}
      {refunds.length > 0 && (
        <Section card>
          <RefundSplit refunds={refunds} owedMinor={customer?.balanceMinor ?? 0} />
        </Section>
      )}
      <TextField control={control} name="reason" label={t('common.reason')} required />
    </FormScreen>
  );
}
