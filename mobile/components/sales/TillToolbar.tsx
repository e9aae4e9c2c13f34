import type { Customer, Product } from '@butcher/domain';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { color, radius, size, space, tones } from '@/styles/tokens';
import { categoriesOf, categoryLook } from '@/utils/productCategories';
import { IconAction } from '../buttons/ActionButton';
import { Touchable } from '../buttons/Touchable';
import { customerBalance } from '../parties/balanceWords';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

function CategoryChip({
  category,
  on,
  onPress,
}: {
  category: string | null;
  on: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { label, icon, tint, ink } = category
    ? categoryLook(category)
    : { label: t('common.all'), icon: null, ...tones.brand };
  const shade = on ? color.surface : ink;
  return (
    <Touchable role="radio" aria-checked={on} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: on ? ink : tint }]}>
        {icon && <Icon name={icon} size={space.xl} color={shade} />}
        <AppText size="small" bold maxFontSizeMultiplier={1.3} style={{ color: shade }}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

function CustomerButton({ customer, onPress }: { customer: Customer | undefined; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  if (!customer) return <IconAction icon="account-outline" label={t('till.chooseCustomer')} onPress={onPress} />;
  const balance = customerBalance(customer.balanceMinor, formats);
  return (
    <Touchable
      aria-label={`${t('sales.customer')}: ${customer.name}, ${balance}`}
      onPress={onPress}
      style={styles.customer}
    >
      <AppText size="caption" bold typed numberOfLines={1} allowFontScaling={false} style={styles.onBrand}>
        {customer.name}
      </AppText>
      <AppText size="caption" numberOfLines={1} allowFontScaling={false} style={styles.onBrand}>
        {balance}
      </AppText>
    </Touchable>
  );
}

interface TillToolbarProps {
  products: Product[];
  category: string | null;
  customer: Customer | undefined;
  onCategory(category: string | null): void;
  onCustomer(): void;
  onSearch(): void;
}

/** One row above the tiles. A shop without categories sees no chips. */
export const TillToolbar = memo(function TillToolbar({
  products,
  category,
  customer,
  ...on
}: TillToolbarProps): ReactElement {
  const { t } = useTranslation();
  const categories = useMemo(() => categoriesOf(products), [products]);
  return (
    <View style={styles.bar}>
      <IconAction icon="magnify" label={t('common.search')} onPress={on.onSearch} />
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.chips}
      >
        {categories.length > 0 &&
          [null, ...categories].map((each) => (
            <CategoryChip
              key={each}
              category={each}
              on={each === category}
              onPress={() => on.onCategory(each === category ? null : each)}
            />
          ))}
      </ScrollView>
      <CustomerButton customer={customer} onPress={on.onCustomer} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', height: size.target },
  chips: { flex: 1 },
  target: { paddingHorizontal: space.xs / 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.target,
    height: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
  customer: {
    maxWidth: '42%',
    paddingHorizontal: space.md,
    borderTopStartRadius: radius.card,
    borderBottomStartRadius: radius.card,
    backgroundColor: color.brandDark,
  },
  onBrand: { color: color.surface },
});
