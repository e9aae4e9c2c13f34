import {
  isLowStock,
  looksLikeLabel,
  priceFor,
  searchIn,
  shortNames,
  stockIdOf,
  stockLevelId,
  type Customer,
  type Product,
} from '@butcher/domain';
import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { color, radius, space } from '@/styles/tokens';
import { categoryLook } from '@/utils/productCategories';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';

/** About what two lines of a tile hold. */
const NAME_LENGTH = 24;

interface TileProps {
  product: Product;
  name: string;
  priceMinor: number;
  columns: number;
  compact: boolean;
  onPick(product: Product): void;
}

/** It reads its own stock, so a sale draws only the tiles that it sold from. */
const Tile = memo(function Tile({ product, name, priceMinor, columns, compact, onPick }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const { unit, category } = product;
  const stockId = stockIdOf(product);
  const qty = useRow('stockLevels', stockId && stockLevelId(branch.id, stockId))?.qty ?? 0;
  const look = category ? categoryLook(category) : null;
  const [price, stock] = [formats.amount(priceMinor), stockId && formats.roughQty(qty, unit)];
  const exactStock = stockId && (qty === 0 ? t('till.outOfStock') : formats.qty(qty, unit));
  // What is shown stands in it word for word, for voice control. A screen reader also gets what was shortened.
  const spoken = [...new Set([product.name, name, price, stock, exactStock])].filter(Boolean).join(', ');
  const stockTone = qty <= 0 ? 'danger' : isLowStock(product, qty) ? 'warning' : 'neutral';
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Touchable
        aria-label={spoken}
        onPress={() => onPick(product)}
        style={[styles.tile, compact && styles.compact, look && { backgroundColor: look.tint }]}
      >
        <View style={styles.top}>
          <AppText size={compact ? 'caption' : 'small'} bold typed numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {look && <Icon name={look.icon} size={space.xl} color={look.ink} />}
        </View>
        <View style={styles.figures}>
          <AppText size="caption" bold tone={priceMinor === product.priceMinor ? 'brand' : 'success'}>
            {price}
          </AppText>
          {stock && (
            <AppText size="caption" tone={stockTone} numberOfLines={1} style={styles.stock}>
              {stock}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
});

function NoTiles({ query }: { query: string }): ReactElement | null {
  const { t } = useTranslation();
  const mayAdd = useShop().can('manageProducts');
  if (looksLikeLabel(query)) return null;
  if (query) return <EmptyState icon="magnify" message={t('common.noMatches')} />;
  const add = { label: t('products.add'), onPress: () => router.navigate('/products/create') };
  return (
    <EmptyState
      icon="tag-outline"
      message={t(mayAdd ? 'products.empty' : 'till.noProducts')}
      action={mayAdd ? add : undefined}
    />
  );
}

interface TileGridProps extends Pick<TileProps, 'columns' | 'compact' | 'onPick'> {
  products: Product[];
  /** A search looks in every category. */
  query: string;
  category: string | null;
  ownPrices: Customer['prices'] | undefined;
}

/** It knows nothing of the basket, so a key press draws no tile. */
export const TileGrid = memo(function TileGrid({
  products,
  query,
  category,
  ownPrices,
  ...tile
}: TileGridProps): ReactElement {
  const names = useMemo(
    () =>
      shortNames(
        products.map(({ name }) => name),
        NAME_LENGTH,
      ),
    [products],
  );
  const shown = query
    ? searchIn(products, query, ({ name, plu, barcode }) => `${name} ${plu ?? ''} ${barcode ?? ''}`)
    : products.filter((product) => !category || product.category === category);
  return (
    <FlatList
      key={`${tile.columns} ${category}`}
      data={shown}
      numColumns={tile.columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Tile
          product={item}
          name={names.get(item.name) ?? item.name}
          priceMinor={priceFor(item, ownPrices && { prices: ownPrices })}
          {...tile}
        />
      )}
      ListEmptyComponent={<NoTiles query={query} />}
      initialNumToRender={9}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      style={styles.grid}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.xs + space.xs / 2 },
  cell: { padding: space.xs / 2 },
  tile: {
    flexGrow: 1,
    minHeight: 68,
    justifyContent: 'space-between',
    paddingHorizontal: space.xs + space.xs / 2,
    paddingVertical: space.xs / 2,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.brandWash,
  },
  compact: { minHeight: 56, paddingVertical: 0 },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  name: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.xs },
  stock: { flexShrink: 1 },
});
