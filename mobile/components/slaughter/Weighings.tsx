import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SavingForm } from '@/hooks/core/useSavingForm';
import { useShop } from '@/hooks/core/useShop';
import { gramsSoFar, lineWeightG, weighingFault, type LineLists, type ListName } from '@/hooks/slaughter/cutLines';
import type { FocusLine } from '@/hooks/slaughter/useFocusLine';
import { color, radius, size, space } from '@/styles/tokens';
import { IconAction } from '../buttons/ActionButton';
import { Touchable } from '../buttons/Touchable';
import { NumberField } from '../form/fields';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The form's parts keep their identity, which the form itself does not. */
export interface LinePlace extends Pick<SavingForm<LineLists>, 'control' | 'getValues' | 'setValue' | 'setFocus'> {
  focusLine: FocusLine;
  list: ListName;
  index: number;
}

interface EarlierTraysProps {
  control: Control<LineLists>;
  line: `${ListName}.${number}`;
  weighings: number[];
  onChange(weighings: number[]): void;
}

function EarlierTrays({ control, line, weighings, onChange }: EarlierTraysProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const weightG = useWatch({ control, name: `${line}.weightG` });
  return (
    <Row wrap>
      {weighings.map((grams, position) => (
        <Touchable
          key={position}
          aria-label={t('cutEditor.removeWeighing', { weight: formats.weight(grams) })}
          onPress={() => onChange(weighings.filter((_, other) => other !== position))}
          style={styles.weighing}
        >
          <AppText size="small">{formats.weight(grams)}</AppText>
          <Icon name="close" size={size.smallIcon} />
        </Touchable>
      ))}
      <AppText bold size="small">
        {t('cutEditor.inAll', { weight: formats.weight(lineWeightG({ weighings, weightG })) })}
      </AppText>
    </Row>
  );
}

/** A scale holds one tray at a time. The plus button keeps what is typed and clears the field for the next. */
export function Weighings({ name, ...place }: LinePlace & { name: string }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, setFocus, focusLine, list, index } = place;
  const line = `${list}.${index}` as const;
  const weighings = useWatch({ control, name: `${line}.weighings` });
  const [refused, setRefused] = useState<string>();
  const setWeighings = (grams: number[]): void => setValue(`${line}.weighings`, grams, { shouldDirty: true });

  function keepWeighing(): void {
    const typed = getValues(`${line}.weightG`);
    const [grams, fault] = [gramsSoFar(typed), weighingFault(typed)];
    setRefused(fault);
    if (grams > 0 && !fault) {
      setWeighings([...weighings, grams]);
      setValue(`${line}.weightG`, '', { shouldDirty: true });
    }
    setFocus(`${line}.weightG`);
  }

  return (
    <View style={styles.weighings}>
      <Row style={styles.inputs}>
        <NumberField
          grow
          hideLabel
          control={control}
          name={`${line}.weightG`}
          label={t('cutEditor.weightOf', { name })}
          suffix={t('units.short.kg')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusLine(list, index + 1)}
          onChange={refused ? () => setRefused(undefined) : undefined}
          error={refused}
        />
        <IconAction icon="plus-circle-outline" label={t('cutEditor.addWeighing', { name })} onPress={keepWeighing} />
      </Row>
      {weighings.length > 0 && <EarlierTrays {...{ control, line, weighings }} onChange={setWeighings} />}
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
