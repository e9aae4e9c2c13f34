import { hasOwnStock } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/hooks/core/useBooks';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import { useClashOnSale } from '@/hooks/products/useProductForm';
import { useStockedProduct, type StockedProduct } from '@/hooks/products/useProducts';
import { saveCommand } from '@/services/core/openBooks';
import { isolate } from '@/utils/format';
import { categoryLook } from '@/utils/productCategories';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { MissingRecord } from '../layout/MissingRecord';
import { goBack, Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { Notice } from '../ui/Notice';

function ProductDetails({ product, qty, onDelete }: StockedProduct & { onDelete(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { id, unit, archived } = product;
  const source = useRow('products', product.takesFromId);
  const archiving = useSave();
  const clash = useClashOnSale(product);
  return (
    <>
      <Headline
        value={formats.price(product.priceMinor, unit)}
        pills={[
          archived
            ? { label: t('common.archived'), tone: 'neutral' }
            : { label: t('products.active'), tone: 'success' },
        ]}
      />
      <Section card>
        <Fact label={t('products.category')} value={product.category && categoryLook(product.category).label} />
        {hasOwnStock(product) ? (
          <>
            <Fact label={t('products.onHand')} value={formats.qty(qty, unit)} />
            <Fact label={t('products.lowStock')} value={formats.qty(product.lowStockQty, unit)} />
          </>
        ) : (
          <Fact
            label={t(source ? 'products.takesFrom' : 'products.stock')}
            value={source?.name ?? t('products.stockKinds.service')}
          />
        )}
        <Fact label={t('products.barcode')} value={product.barcode} />
        <Fact label={t('products.plu')} value={product.plu} />
      </Section>
      <Notice message={archiving.error} />
      <Notice tone="info" message={clash && t('products.cannotUnarchive', { reason: clash })} />
      <Section>
        <ActionButton icon="pencil" label={t('common.edit')} onPress={() => router.navigate(`/products/edit/${id}`)} />
        <ActionButton
          kind="secondary"
          icon="archive-outline"
          label={t(archived ? 'products.unarchive' : 'products.archive')}
          busy={archiving.busy}
          disabled={!!clash}
          onPress={() => archiving.run(() => saveCommand('product.save', { id, archived: !archived }))}
        />
        {!product.used && (
          <ActionButton kind="danger" icon="delete-outline" label={t('common.delete')} onPress={onDelete} />
        )}
      </Section>
    </>
  );
}

export function ProductScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  // The books drop the product before the server answers, and its refusal must still find the dialog.
  const [deleting, setDeleting] = useState<StockedProduct | null>(null);
  const stocked = useStockedProduct(id) ?? deleting;
  if (!stocked) return <MissingRecord />;

  const { name } = stocked.product;
  return (
    <Screen title={name}>
      <ProductDetails {...stocked} onDelete={() => setDeleting(stocked)} />
      {deleting && (
        <ConfirmDialog
          danger
          icon="delete-outline"
          message={t('products.deleteQuestion', { name: isolate(name) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => saveCommand('product.delete', { id }).then((result) => (result.ok ? goBack() : result))}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
