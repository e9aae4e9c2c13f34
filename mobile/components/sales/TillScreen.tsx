import type { Product } from '@butcher/domain';
import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useShop } from '@/hooks/core/useShop';
import { useTiles } from '@/hooks/sales/useTiles';
import { useTill, type Till } from '@/hooks/sales/useTill';
import { useTillLayout } from '@/hooks/sales/useTillLayout';
import { i18n } from '@/locales';
import { color, space } from '@/styles/tokens';
import type { Action, IconName } from '@/utils/screenParts';
import { Screen } from '../layout/Screen';
import { CustomerPicker } from '../parties/CustomerPicker';
import { announce } from '../ui/Notice';
import { AdviceBar } from './AdviceBar';
import { ApprovalDialog } from './ApprovalDialog';
import { BasketDialog, ParkedDialog, type TillDialogProps } from './BasketDialogs';
import { BasketLines } from './BasketLines';
import { Keypad } from './Keypad';
import { PayBar } from './PayBar';
import { PaymentDialog } from './PaymentDialog';
import { ScannerInput, type ScannerInputProps } from './ScannerInput';
import { TileGrid } from './TileGrid';
import { TillSearch } from './TillSearch';
import { TillToolbar } from './TillToolbar';

function CustomerDialog({ till, onClose }: TillDialogProps): ReactElement {
  return <CustomerPicker chosenId={till.customer?.id} onChoose={till.chooseCustomer} onClose={onClose} />;
}

const DIALOGS = {
  basket: BasketDialog,
  parked: ParkedDialog,
  payment: PaymentDialog,
  approval: ApprovalDialog,
  customer: CustomerDialog,
};
type DialogName = keyof typeof DIALOGS;

const PARKED_ICONS: IconName[] = [
  'numeric-1-box-multiple',
  'numeric-2-box-multiple',
  'numeric-3-box-multiple',
  'numeric-4-box-multiple',
];

function headerActions({ lines, parked, swap }: Till, onOpenParked: () => void): Required<Action>[] {
  function park(): void {
    swap();
    announce(i18n.t('till.parkedNotice'));
  }
  const icon = PARKED_ICONS[parked.length - 1] ?? 'plus-box-multiple';
  return [
    ...(parked.length > 0
      ? [{ icon, label: i18n.t('till.parkedCount', { baskets: parked.length }), onPress: onOpenParked }]
      : []),
    ...(lines.length > 0 ? [{ icon: 'pause-circle-outline' as const, label: i18n.t('till.park'), onPress: park }] : []),
    { icon: 'receipt-text-outline', label: i18n.t('menu.sales'), onPress: () => router.navigate('/sales') },
  ];
}

function ScannerInFront(props: ScannerInputProps): ReactElement | null {
  return useIsFocused() ? <ScannerInput {...props} /> : null;
}

/** Tiles hang from the top and keys stand on the bottom, so nothing that comes or goes between them moves either. */
export const TillScreen = memo(function TillScreen({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useShop();
  const [dialog, setDialog] = useState<DialogName | null>(null);
  const till = useTill(shiftId, () => setDialog('approval'));
  const layout = useTillLayout();
  const products = useTiles();
  const [query, setQuery] = useState<string | null>(null);
  const [chosenCategory, setCategory] = useState<string | null>(null);
  const category = products.some((product) => product.category === chosenCategory) ? chosenCategory : null;
  const scans = useMemo(
    () => settings.scaleLabels.length > 0 || products.some(({ barcode }) => barcode),
    [settings, products],
  );
  const Dialog = dialog && DIALOGS[dialog];
  const { keypad: place, compact, keyHeight } = layout;

  const onPick = useLatestCallback((product: Product) => {
    till.pick(product);
    setQuery(null);
  });
  const onCustomer = useCallback(() => setDialog('customer'), []);
  const onSearch = useCallback(() => setQuery(''), []);

  const keypad = <Keypad till={till} keyHeight={keyHeight} compact={compact} mayHide={place === 'below'} />;
  const counter = (
    <>
      <AdviceBar advice={till.advice} compact={compact} />
      <BasketLines till={till} rows={layout.lineRows(till.keypadShown, !!till.advice)} />
      {(place === 'beside' || (place === 'below' && till.keypadShown)) && keypad}
      <PayBar
        till={till}
        height={keyHeight}
        onOpenBasket={() => setDialog('basket')}
        onOtherPayment={() => till.review() && setDialog('payment')}
      />
    </>
  );
  const panel = [styles.panel, compact && styles.tight];

  return (
    <Screen
      fixed
      wide
      bannerInHeader
      title={t('home.newSale')}
      actions={headerActions(till, () => setDialog('parked'))}
    >
      <View style={[styles.fill, place !== 'below' && styles.sideBySide]}>
        <View style={styles.fill}>
          {query === null ? (
            <TillToolbar
              {...{ products, category, onCustomer, onSearch }}
              customer={till.customer}
              onCategory={setCategory}
            />
          ) : (
            <TillSearch
              till={till}
              products={products}
              query={query}
              onChange={setQuery}
              advises={place !== 'beside'}
            />
          )}
          <TileGrid
            {...{ products, category, compact, onPick }}
            query={query ?? ''}
            columns={layout.columns}
            ownPrices={till.customer?.prices}
          />
          {/* On a phone, the system's keyboard takes the panel's place during a search. */}
          {place !== 'beside' && query === null && <View style={[panel, styles.below]}>{counter}</View>}
        </View>
        {place !== 'below' && (
          <View style={[styles.beside, { width: layout.panelWidth }]}>
            {place === 'apart' ? (
              <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={[panel, styles.atBottom]}>
                {keypad}
              </ScrollView>
            ) : (
              <View style={[panel, styles.atBottom, styles.fill]}>{counter}</View>
            )}
          </View>
        )}
      </View>
      {Dialog && <Dialog till={till} onClose={() => setDialog(null)} />}
      {scans && !dialog && query === null && <ScannerInFront onScan={till.scan} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  panel: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.xs },
  tight: { gap: space.xs / 2, paddingVertical: space.xs / 4 },
  below: { borderTopWidth: 1, borderColor: color.border },
  beside: { borderStartWidth: 1, borderColor: color.border },
  atBottom: { flexGrow: 1, justifyContent: 'flex-end' },
});
