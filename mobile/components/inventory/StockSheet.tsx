import type { Product } from '@butcher/domain';
import { memo, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRow } from '@/hooks/core/useBooks';
import type { SavingForm } from '@/hooks/core/useSavingForm';
import type { LineLists, TypedLine } from '@/hooks/slaughter/cutLines';
import { useFocusLine } from '@/hooks/slaughter/useFocusLine';
import { skippedOffScreen } from '@/styles/longForm';
import { color, space } from '@/styles/tokens';
import { BelowTheFold } from '../layout/BelowTheFold';
import { Row } from '../layout/Row';
import { LineInputs } from '../slaughter/LineInputs';
import type { LinePlace } from '../slaughter/Weighings';
import { AppText } from '../ui/AppText';

type Note = ComponentType<{ product: Product }>;

const SCREENFUL = 12;

const SheetRow = memo(function SheetRow({
  productId,
  Note,
  ...place
}: LinePlace & { productId: string; Note?: Note }): ReactElement | null {
  const product = useRow('products', productId);
  if (!product) return null;
  return (
    <Row style={styles.row}>
      <View style={styles.name}>
        <AppText typed>{product.name}</AppText>
        {Note && <Note product={product} />}
      </View>
      <View style={styles.inputs}>
        <LineInputs {...place} product={product} />
      </View>
    </Row>
  );
});

/** Every product with one field, typed down the column. A line that is left blank is left out. */
export function StockSheet<Typed extends { lines: TypedLine[] }>({
  form,
  Note,
}: {
  form: SavingForm<Typed>;
  Note?: Note;
}): ReactElement {
  const { control, getValues, setValue, setFocus } = form as unknown as SavingForm<LineLists>;
  const focusLine = useFocusLine(form);
  const [productIds] = useState(() => getValues('lines').map(({ productId }) => productId));
  const rows = productIds.map((productId, index) => (
    <SheetRow
      key={productId}
      {...{ control, getValues, setValue, setFocus, focusLine, productId, index, Note }}
      list="lines"
    />
  ));
  return (
    <View>
      {rows.slice(0, SCREENFUL)}
      <BelowTheFold>{rows.slice(SCREENFUL)}</BelowTheFold>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...skippedOffScreen(48),
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.border,
  },
  name: { flex: 1 },
  inputs: { width: '52%' },
});
