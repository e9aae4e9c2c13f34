import type { ReactElement } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTable } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import type { TypedPurchase } from '@/hooks/purchases/usePurchaseForm';
import { useBooksStore } from '@/stores/booksStore';
import { color } from '@/styles/tokens';
import { IconAction } from '../buttons/ActionButton';
import { NumberField } from '../form/fields';
import { Labelled } from '../form/Labelled';
import { VatField } from '../form/VatField';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { SideBySide } from '../layout/SideBySide';
import { ProductChooser } from '../products/ProductChooser';
import { AppText } from '../ui/AppText';

interface PurchaseLinesProps {
  control: Control<TypedPurchase>;
  unitCostsMinor: (number | undefined)[];
}

export function PurchaseLines({ control, unitCostsMinor }: PurchaseLinesProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const products = useTable('products');
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const fault = useFormState({ control, name: 'lines' }).errors.lines;

  function addLine(productId: string): void {
    // From the store, since a product added in place is newer than this render.
    const product = useBooksStore.getState().books?.tables.products.rows.get(productId);
    if (product)
      append({ productId, unit: product.unit, qty: '', costMinor: '', vatMinor: '' }, { shouldFocus: false });
  }

  return (
    <Labelled required label={t('purchases.goods')} error={fault?.message ?? fault?.root?.message}>
      <Section>
        {lines.map(({ id, productId, unit }, index) => {
          const name = products.rows.get(productId)?.name;
          const unitCostMinor = unitCostsMinor[index];
          return (
            <Section card key={id}>
              <Row>
                <AppText bold style={styles.name}>
                  {name}
                </AppText>
                <IconAction
                  icon="close"
                  tint={color.secondary}
                  label={t('purchases.removeLine', { name })}
                  onPress={() => remove(index)}
                />
              </Row>
              <SideBySide>
                <NumberField
                  grow
                  control={control}
                  name={`lines.${index}.qty`}
                  label={t('inventory.qty')}
                  suffix={t(`units.short.${unit}`)}
                />
                <NumberField
                  grow
                  control={control}
                  name={`lines.${index}.costMinor`}
                  label={t('purchases.cost')}
                  suffix={formats.currency}
                  hint={unitCostMinor === undefined ? undefined : formats.price(unitCostMinor, unit)}
                />
              </SideBySide>
              <VatField control={control} name={`lines.${index}.vatMinor`} />
            </Section>
          );
        })}
        <ProductChooser
          label={t('purchases.addLine')}
          listedIds={() => lines.map((line) => line.productId)}
          onChoose={addLine}
        />
      </Section>
    </Labelled>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
