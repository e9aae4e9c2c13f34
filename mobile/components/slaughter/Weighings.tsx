import { useState, type ReactElement } from 'react';
import { useController, type Control, type UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { gramsSoFar, lineWeightG, weighingFault, type LineLists, type ListName } from '@/hooks/slaughter/cutLines';
import type { FocusLine } from '@/hooks/slaughter/useFocusLine';
import { color, radius, size, space } from '@/styles/tokens';
import { IconAction } from '../buttons/ActionButton';
import { Touchable } from '../buttons/Touchable';
import { TextBox } from '../form/TextBox';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface LinePlace {
  control: Control<LineLists>;
  setFocus: UseFormSetFocus<LineLists>;
  focusLine: FocusLine;
  list: ListName;
  index: number;
}

/** A scale holds one tray at a time. The plus button keeps what is typed and clears the field for the next. */
export function Weighings({
  control,
  setFocus,
  focusLine,
  list,
  index,
  name,
}: LinePlace & { name: string }): ReactElement {
  const { t } = useTranslation();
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
          submitBehavior="submit"
          onSubmitEditing={() => focusLine(list, index + 1)}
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
              <AppText size="small">{formats.weight(grams)}</AppText>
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

const styles = StyleSheet.create({
  weighings: { flex: 1, gap: space.sm },
  inputs: { alignItems: 'flex-start' },
  weighing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    backgroundColor: color.brandTint,
  },
});
