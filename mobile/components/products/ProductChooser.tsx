import { hasOwnStock, isOnSale, LIMITS } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useProducts } from '@/hooks/products/useProducts';
import { ActionButton } from '../buttons/ActionButton';
import { PickDialog } from '../dialogs/PickDialog';
import { Notice } from '../ui/Notice';
import { NewProductDialog } from './ProductForm';

interface ProductChooserProps {
  label: string;
  /** The products that the record already lists. It is asked at the tap, so that typing in a row redraws nothing. */
  listedIds(): string[];
  /** Also offers what has no stock of its own. */
  anyKind?: boolean;
  onChoose(productId: string): void;
}

type Step = { name: 'picking'; listed: Set<string> } | { name: 'adding'; productName: string } | { name: 'full' };

/** The button that gives a record another line: a product on sale, or one added in place. */
export function ProductChooser({ label, listedIds, anyKind, onChoose }: ProductChooserProps): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const products = useProducts();
  const [step, setStep] = useState<Step | null>(null);
  const close = (): void => setStep(null);

  function begin(): void {
    const listed = new Set(listedIds());
    setStep(listed.size < LIMITS.lines ? { name: 'picking', listed } : { name: 'full' });
  }

  return (
    <>
      <Notice message={step?.name === 'full' && t('fieldErrors.tooMany', { limit: LIMITS.lines })} />
      <ActionButton kind="secondary" icon="plus" label={label} onPress={begin} />
      {step?.name === 'picking' && (
        <PickDialog
          title={label}
          options={products
            .filter((product) => isOnSale(product) && (anyKind || hasOwnStock(product)) && !step.listed.has(product.id))
            .map(({ id, name, priceMinor, unit }) => ({
              value: id,
              label: name,
              detail: formats.price(priceMinor, unit),
            }))}
          emptyMessage={t(can('manageProducts') ? 'products.noneToChoose' : 'common.askOwnerToAdd')}
          onPick={onChoose}
          onAdd={can('manageProducts') ? (productName) => setStep({ name: 'adding', productName }) : undefined}
          onClose={close}
        />
      )}
      {step?.name === 'adding' && <NewProductDialog name={step.productName} onAdded={onChoose} onClose={close} />}
    </>
  );
}
