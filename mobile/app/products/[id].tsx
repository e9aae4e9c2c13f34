import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { goBack, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Notice } from '@/components/ui/Notice';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import { useClashOnSale } from '@/hooks/products/useProductForm';
import { useStockedProduct, type StockedProduct } from '@/hooks/products/useProducts';
import { t } from '@/locales';
import { saveCommand } from '@/services/core/openBooks';
import type { SaveResult } from '@/services/sync/syncEngine';
import { isolate } from '@/utils/format';

function ProductDetails({ product, qty }: StockedProduct): ReactElement {
  const { formats } = useShop();
  const { id, name, unit, archived } = product;
  const archiving = useSave();
  const clash = useClashOnSale(product);
  const [deleting, setDeleting] = useState(false);
  const remove = (): Promise<SaveResult | void> =>
    saveCommand('product.delete', { id }).then((result) => (result.ok ? goBack() : result));
  return (
    <Screen title={name}>
      <Headline
        value={formats.price(product.priceMinor, unit)}
        pills={[
          archived
            ? { label: t('common.archived'), tone: 'neutral' }
            : { label: t('products.active'), tone: 'success' },
        ]}
      />
      <Section card>
        <Fact label={t('products.onHand')} value={formats.qty(qty, unit)} />
        <Fact label={t('products.lowStock')} value={formats.qty(product.lowStockQty, unit)} />
        <Fact label={t('products.plu')} value={product.plu} />
      </Section>
      <Notice message={archiving.error} />
      <Notice tone="info" message={clash && t('products.cannotUnarchive', { reason: clash })} />
      <Section>
        <ActionButton icon="pencil" label={t('common.edit')} onPress={() => router.push(`/products/edit/${id}`)} />
        <ActionButton
          kind="secondary"
          icon="archive-outline"
          label={t(archived ? 'products.unarchive' : 'products.archive')}
          busy={archiving.busy}
          disabled={!!clash}
          onPress={() => archiving.run(() => saveCommand('product.save', { ...product, archived: !archived }))}
        />
        {!product.used && (
          <ActionButton
            kind="danger"
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => setDeleting(true)}
          />
        )}
      </Section>
      {deleting && (
        <ConfirmDialog
          danger
          icon="delete-outline"
          message={t('products.deleteQuestion', { name: isolate(name) })}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

export default function ProductPage(): ReactElement {
  const stocked = useStockedProduct(useLocalSearchParams<{ id: string }>().id);
  return stocked ? <ProductDetails {...stocked} /> : <MissingRecord />;
}
