import { worksIn } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRows } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { size } from '@/styles/tokens';
import { DayField, SelectField } from '../form/fields';
import { Labelled } from '../form/Labelled';
import { SideBySide } from '../layout/SideBySide';
import { AppText } from '../ui/AppText';

/** When and where the goods moved. Only a correction may choose its branch. */
export function DayAndBranch<Typed extends { day: string; branchId: string }>({
  control,
  movable,
}: {
  control: Control<Typed>;
  movable?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [day, branchId] = ['day', 'branchId'] as [FieldPath<Typed>, FieldPath<Typed>];
  const chosenId: string = useWatch({ control, name: branchId });
  const { actor } = useShop();
  const branches = useRows('branches').filter(
    ({ id, archived }) => (!archived && worksIn(actor, id)) || id === chosenId,
  );
  return (
    <SideBySide>
      <DayField control={control} name={day} label={t('common.date')} grow required />
      {movable && branches.length > 1 ? (
        <SelectField
          control={control}
          name={branchId}
          label={t('common.branch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          grow
        />
      ) : (
        <Labelled label={t('common.branch')} grow>
          <View style={styles.name}>
            <AppText typed numberOfLines={2}>
              {branches.find(({ id }) => id === chosenId)?.name}
            </AppText>
          </View>
        </Labelled>
      )}
    </SideBySide>
  );
}

const styles = StyleSheet.create({ name: { minHeight: size.target, justifyContent: 'center' } });
