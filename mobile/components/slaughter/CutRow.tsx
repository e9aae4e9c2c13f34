import type { Product } from '@butcher/domain';
import { memo, useState, type ComponentType, type ReactElement } from 'react';
import { useController, type Control, type UseFormSetFocus } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { gramsSoFar, lineWeightG, weighingFault, type TypedLine } from '@/hooks/slaughter/cutLines';
import { t } from '@/locales';
import { color, radius, size, space } from '@/styles/tokens';
import { qtyText } from '@/utils/format';
import { IconAction } from '../buttons/ActionButton';
import { Touchable } from '../buttons/Touchable';
import { NumberField } from '../form/fields';
import { TextBox } from '../form/TextBox';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export type ListName = 'cuts' | 'byProducts' | 'inputs' | 'outputs';
export type LineLists = Record<ListName, TypedLine[]>;

export interface CutRowProps {
  control: Control<LineLists>;
  setFocus: UseFormSetFocus<LineLists>;
  list: ListName;
  index: number;
  productId: string;
  /** A batch weighs its piece products too, since they are part of the animal. */
  weighPieces?: boolean;
  /** The figures under the product's name. It redraws by itself, without the row. */
  Note: ComponentType<{ product: Product }>;
  remove(index: number): void;
}

/** A scale holds one tray at a time. The plus button keeps what is typed and clears the field for the next. */
function Weighings({ control, setFocus, list, index, name }: CutRowProps & { name: string }): ReactElement {
  const { formats } = useShop();
  const { field: earlier } = useController({ control, name: `${list}.${index}.weighings` });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `${list}.${index}.weightG` });
  const [addTried, setAddTried] = useState(false);

  function keepWeighing(): void {
    const grams = gramsSoFar(value);
    const usable = grams > 0 && !weighingFault(value);
    setAddTried(!usable);
    if (usable) {
      earlier.onChange([...earlier.value, grams]);
      onChange('');
    }
    setFocus(`${list}.${index}.weightG`);
  }

  return (
    <View style={styles.weighings}>
      <Row style={styles.inputs}>
        <TextBox
          grow
          hideLabel
          label={t('cutEditor.weightOf', { name })}
          suffix={t('units.short.kg')}
          inputMode="decimal"
          autoComplete="off"
          returnKeyType="next"
          onSubmitEditing={() => setFocus(`${list}.${index + 1}.weightG`)}
          {...{ ref, value, onBlur }}
          onChangeText={onChange}
          error={fieldState.error?.message ?? (addTried ? weighingFault(value) : undefined)}
        />
        <IconAction icon="plus-circle-outline" label={t('cutEditor.addWeighing', { name })} onPress={keepWeighing} />
      </Row>
      {earlier.value.length > 0 && (
        <Row wrap>
          {earlier.value.map((grams, position) => (
            <Touchable
              key={position}
              aria-label={t('cutEditor.removeWeighing', { weight: formats.weight(grams) })}
              onPress={() => earlier.onChange(earlier.value.filter((_, other) => other !== position))}
              style={styles.weighing}
            >
              <AppText size="small">{qtyText(grams, 'kg')}</AppText>
              <Icon name="close" size={size.smallIcon} />
            </Touchable>
          ))}
          <AppText bold size="small">
            {t('cutEditor.inAll', {
              weight: formats.weight(lineWeightG({ weighings: earlier.value, weightG: value })),
            })}
          </AppText>
        </Row>
      )}
    </View>
  );
}

export const CutRow = memo(function CutRow(props: CutRowProps): ReactElement | null {
  const { control, list, index, productId, weighPieces, Note, remove } = props;
  const product = useRow('products', productId);
  if (!product) return null;
  const { name, unit } = product;
  return (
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
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingStart: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
  },
  name: { flex: 1 },
  inputs: { alignItems: 'flex-start' },
  pieces: { width: '35%' },
  weighings: { flex: 1, gap: space.sm },
  weighing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    backgroundColor: color.brandTint,
  },
});
