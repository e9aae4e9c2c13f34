import { looksLikeLabel, productWithBarcode, type Product } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Till } from '@/hooks/sales/useTill';
import { space } from '@/styles/tokens';
import { ActionButton, IconAction } from '../buttons/ActionButton';
import { SearchBox } from '../form/TextBox';
import { Row } from '../layout/Row';
import { AdviceBar } from './AdviceBar';

interface TillSearchProps {
  till: Till;
  products: Product[];
  query: string;
  /** Null ends the search. */
  onChange(query: string | null): void;
  /** The till's own message is out of sight. */
  advises: boolean;
}

/** Finds a product by name, or takes a label or barcode that is typed. */
export function TillSearch({ till, products, query, onChange, advises }: TillSearchProps): ReactElement {
  const { t } = useTranslation();
  const isCode = looksLikeLabel(query) || !!productWithBarcode(products, query);
  function change(next: string | null): void {
    till.forgetNotice();
    onChange(next);
  }
  function addCode(): void {
    if (isCode && till.scan(query)) onChange(null);
  }
  return (
    <View style={styles.search}>
      <Row style={styles.box}>
        <SearchBox
          grow
          autoFocus
          placeholder={t('till.search')}
          value={query}
          onChangeText={change}
          submitBehavior="submit"
          onSubmitEditing={addCode}
        />
        <IconAction icon="close" label={t('common.close')} onPress={() => change(null)} />
      </Row>
      {isCode && <ActionButton icon="barcode" label={t('till.addLabel')} onPress={addCode} />}
      {isCode && advises && <AdviceBar advice={till.advice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.xs },
  box: { gap: 0 },
});
