import type { Product } from '@butcher/domain';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRow } from '@/hooks/core/useBooks';
import { color, space } from '@/styles/tokens';
import { IconAction } from '../buttons/ActionButton';
import { NumberField } from '../form/fields';
import { OutlinedCard } from '../layout/OutlinedCard';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Weighings, type LinePlace } from './Weighings';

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
  const { control, list, index, productId, weighPieces, Note, remove } = props;
  const product = useRow('products', productId);
  if (!product) return null;
  const { name, unit } = product;
  return (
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
        <Row style={styles.inputs}>
          {unit === 'piece' && (
            <View style={styles.pieces}>
              <NumberField
                hideLabel
                control={control}
                name={`${list}.${index}.pieces`}
                label={t('cutEditor.piecesOf', { name })}
                suffix={t('units.short.piece')}
                inputMode="numeric"
              />
            </View>
          )}
          {(unit === 'kg' || weighPieces) && <Weighings {...props} name={name} />}
        </Row>
      </View>
    </OutlinedCard>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingStart: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  name: { flex: 1 },
  inputs: { alignItems: 'flex-start' },
  pieces: { width: '35%' },
});
