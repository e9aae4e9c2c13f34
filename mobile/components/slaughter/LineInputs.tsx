import type { Product } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '../form/fields';
import { Row } from '../layout/Row';
import { Weighings, type LinePlace } from './Weighings';

/** A line's pieces, its weight, or both. */
export function LineInputs({
  product: { name, unit },
  weighPieces,
  ...place
}: LinePlace & { product: Product; weighPieces?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus, focusLine, list, index } = place;
  return (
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
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => (weighPieces ? setFocus(`${list}.${index}.weightG`) : focusLine(list, index + 1))}
          />
        </View>
      )}
      {(unit === 'kg' || weighPieces) && <Weighings {...place} name={name} />}
    </Row>
  );
}

const styles = StyleSheet.create({ inputs: { alignItems: 'flex-start' }, pieces: { width: 120 } });
