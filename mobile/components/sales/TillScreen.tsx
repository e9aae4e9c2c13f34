import { looksLikeLabel, type Product } from '@butcher/domain';
import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useIsSideways } from '@/hooks/core/useIsSideways';
import { useShop } from '@/hooks/core/useShop';
import { useTill, type Till } from '@/hooks/sales/useTill';
import { i18n } from '@/locales';
import { color, size, space } from '@/styles/tokens';
import { ActionButton, type Action } from '../buttons/ActionButton';
import { SearchBox } from '../form/TextBox';
import { Screen } from '../layout/Screen';
import type { IconName } from '../ui/Icon';
import { announce } from '../ui/Notice';
import { AdviceBar } from './AdviceBar';
import { ApprovalDialog } from './ApprovalDialog';
import { BasketDialog, ParkedDialog } from './BasketDialogs';
import { BasketLines } from './BasketLines';
import { Keypad } from './Keypad';
import { PayBar } from './PayBar';
import { PaymentDialog } from './PaymentDialog';
import { ScannerInput, type ScannerInputProps } from './ScannerInput';
import { TileGrid } from './TileGrid';

const DIALOGS = { basket: BasketDialog, parked: ParkedDialog, payment: PaymentDialog, approval: ApprovalDialog };
type DialogName = keyof typeof DIALOGS;

const PANEL_WIDTH = { wide: 380, sideways: 300 };
const TILE_WIDTH = { phone: 112, wide: 140 };
const TALL_FROM = 760;
const TALL_KEY = 56;
const PARKED_ICONS: IconName[] = [
  'numeric-1-box-multiple',
  'numeric-2-box-multiple',
  'numeric-3-box-multiple',
  'numeric-4-box-multiple',
];

function parkingActions({ basket, parked, swap }: Till, onOpenParked: () => void): Required<Action>[] {
  const park = (): void => {
    if (swap()) announce(i18n.t('till.parkedNotice'));
  };
  const icon = PARKED_ICONS[parked.length - 1] ?? 'plus-box-multiple';
  return [
    ...(parked.length > 0
      ? [{ icon, label: i18n.t('till.parkedCount', { baskets: parked.length }), onPress: onOpenParked }]
      : []),
    ...(basket ? [{ icon: 'pause-circle-outline' as const, label: i18n.t('till.park'), onPress: park }] : []),
  ];
}

function ScannerInFront(props: ScannerInputProps): ReactElement | null {
  return useIsFocused() ? <ScannerInput {...props} /> : null;
}

/** The panel is anchored to the bottom and the tiles take what is left, so no message or banner moves a key. */
export const TillScreen = memo(function TillScreen({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const usesLabels = useShop().settings.scaleLabels.length > 0;
  const [dialog, setDialog] = useState<DialogName | null>(null);
  const till = useTill(shiftId, () => setDialog('approval'));
  const [query, setQuery] = useState<string | null>(null);
  const { width, height, fontScale } = useWindowDimensions();

  const sideways = useIsSideways();
  const wide = sideways || width >= size.page;
  const beside = wide && !sideways;
  const tall = height >= TALL_FROM;
  const keyHeight = tall ? TALL_KEY : size.target;
  const panelWidth = PANEL_WIDTH[sideways ? 'sideways' : 'wide'];
  const tilesAcross = (wide ? width - panelWidth : width) / TILE_WIDTH[beside ? 'wide' : 'phone'];
  const columns = Math.max(2, Math.floor(tilesAcross / Math.max(1, fontScale)));
  const searching = query !== null;
  const isLabel = searching && looksLikeLabel(query);
  const Dialog = dialog && DIALOGS[dialog];

  const onPick = useLatestCallback((product: Product) => {
    till.pick(product);
    setQuery(null);
  });
  const onOtherPayment = useLatestCallback(() => till.review() && setDialog('payment'));
  const addTypedLabel = (): void => {
    if (isLabel && till.scan(query)) setQuery(null);
  };

  const keypad = <Keypad till={till} keyHeight={keyHeight} onOtherPayment={onOtherPayment} />;
  const counter = (
    <>
      <AdviceBar advice={till.advice} />
      <BasketLines till={till} rows={beside ? Infinity : tall ? 3 : 1} />
      {!sideways && keypad}
      <PayBar till={till} height={keyHeight + space.xs} onOpenBasket={() => setDialog('basket')} />
    </>
  );

  return (
    <Screen
      fixed
      wide
      title={t('home.newSale')}
      actions={[
        ...parkingActions(till, () => setDialog('parked')),
        searching
          ? { icon: 'close', label: t('common.close'), onPress: () => setQuery(null) }
          : { icon: 'magnify', label: t('common.search'), onPress: () => setQuery('') },
        { icon: 'receipt-text-outline', label: t('menu.sales'), onPress: () => router.navigate('/sales') },
      ]}
    >
      <View style={[styles.fill, wide && styles.sideBySide]}>
        <View style={styles.fill}>
          {searching && (
            <View style={styles.search}>
              <SearchBox
                autoFocus
                placeholder={t('till.search')}
                value={query}
                onChangeText={setQuery}
                submitBehavior="submit"
                onSubmitEditing={addTypedLabel}
              />
              {isLabel && <ActionButton icon="barcode" label={t('till.addLabel')} onPress={addTypedLabel} />}
              {isLabel && !beside && <AdviceBar advice={till.advice} />}
            </View>
          )}
          <TileGrid query={query ?? ''} columns={columns} onPick={onPick} />
          {/* On a phone, the system's keyboard takes the panel's place during a search. */}
          {!beside && !searching && <View style={[styles.panel, styles.below]}>{counter}</View>}
        </View>
        {wide && (
          <View style={[styles.beside, { width: panelWidth }]}>
            {sideways ? (
              <ScrollView contentContainerStyle={[styles.panel, styles.atBottom]}>{keypad}</ScrollView>
            ) : (
              <View style={[styles.panel, styles.atBottom, styles.fill]}>{counter}</View>
            )}
          </View>
        )}
      </View>
      {Dialog && <Dialog till={till} onClose={() => setDialog(null)} />}
      {usesLabels && !dialog && !searching && <ScannerInFront onScan={till.scan} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  search: { gap: space.sm, paddingHorizontal: space.sm, paddingTop: space.sm },
  panel: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.xs },
  below: { borderTopWidth: 1, borderColor: color.border },
  beside: { borderStartWidth: 1, borderColor: color.border },
  atBottom: { flexGrow: 1, justifyContent: 'flex-end' },
});
