import type { Product } from '@butcher/domain';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRow } from '@/hooks/core/useBooks';
import { skippedOffScreen } from '@/styles/longForm';
import { color, space } from '@/styles/tokens';
import { IconAction } from '../buttons/ActionButton';
import { OutlinedCard } from '../layout/OutlinedCard';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { LineInputs } from './LineInputs';
import type { LinePlace } from './Weighings';

export interface CutRowProps extends LinePlace {
  productId: string;
  /** A batch weighs its piece products too, since they are part of the animal. */
  weighPieces?: boolean;
  /** The figures under the product's name. It redraws by itself, without the row. */
  Note: ComponentType<{ product: Product }>;
  remove(index: number): void;
}

export const CutRow = memo(function CutRow(props: CutRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { index, productId, Note, remove } = props;
  const product = useRow('products', productId);
  if (!product) return null;
  const { name } = product;
  return (
    <View style={styles.frame}>
      <OutlinedCard>
        <View style={styles.row}>
          <Row>
            <View style={styles.name}>
              <AppText bold>{name}</AppText>
              <Note product={product} />
            </View>
            <IconAction
              icon="delete-outline"
              tint={color.secondary}
              label={t('cutEditor.remove', { name })}
              onPress={() => remove(index)}
            />
          </Row>
          <LineInputs {...props} product={product} />
        </View>
      </OutlinedCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingStart: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  frame: skippedOffScreen(118),
  name: { flex: 1 },
});
