import { isLowStock, looksLikeLabel, stockLevelId, type Product } from '@butcher/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { useTiles } from '@/hooks/sales/useTiles';
import { color, radius, space } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';

interface TileProps {
  product: Product;
  columns: number;
  onPick(product: Product): void;
}

/** It reads its own stock, so a sale draws only the tiles that it sold from. */
const Tile = memo(function Tile({ product, columns, onPick }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const qty = useRow('stockLevels', stockLevelId(branch.id, product.id))?.qty ?? 0;
  const low = isLowStock(product, qty);
  const price = formats.price(product.priceMinor, product.unit);
  const stock = qty === 0 ? t('till.outOfStock') : formats.qty(qty, product.unit);
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Touchable aria-label={`${product.name}, ${price}, ${stock}`} onPress={() => onPick(product)} style={styles.tile}>
        <AppText size="small" bold typed numberOfLines={2} style={styles.name}>
          {product.name}
        </AppText>
        <AppText size="caption" bold tone="brand" numberOfLines={1}>
          {price}
        </AppText>
        <AppText size="caption" tone={qty <= 0 ? 'danger' : low ? 'warning' : 'neutral'} numberOfLines={1}>
          {stock}
        </AppText>
      </Touchable>
    </View>
  );
});

function NoTiles({ query }: { query: string }): ReactElement | null {
  const { t } = useTranslation();
  const { can } = useShop();
  if (looksLikeLabel(query)) return null;
  if (query) return <EmptyState icon="magnify" message={t('common.noMatches')} />;
  const add = { label: t('products.add'), onPress: () => router.navigate('/products/create') };
  return (
    <EmptyState
      icon="tag-outline"
      message={t(can('manageProducts') ? 'products.empty' : 'till.noProducts')}
      action={can('manageProducts') ? add : undefined}
    />
  );
}

type TileGridProps = Pick<TileProps, 'columns' | 'onPick'> & { query: string };

/** It knows nothing of the basket, so a key press draws no tile. */
export const TileGrid = memo(function TileGrid({ query, columns, onPick }: TileGridProps): ReactElement {
  return (
    <FlatList
      key={columns}
      data={useTiles(query)}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Tile product={item} columns={columns} onPick={onPick} />}
      ListEmptyComponent={<NoTiles query={query} />}
      initialNumToRender={5}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      style={styles.grid}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { flexGrow: 1, padding: space.xs + space.xs / 2 },
  cell: { padding: space.xs / 2 },
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: color.brandLight,
    borderRadius: radius.card,
    backgroundColor: color.brandWash,
  },
  name: { flexGrow: 1 },
});
