import { denominationValues, fields, LIMITS } from '@butcher/domain';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useDraft } from '@/hooks/core/useDraft';
import { useSavingForm } from '@/hooks/core/useSavingForm';
import { useShop } from '@/hooks/core/useShop';
import type { ShiftClose } from '@/hooks/shifts/useShiftClose';
import { typedNumber } from '@/utils/formFields';
import { ActionButton } from '../buttons/ActionButton';
import { FormDialog } from '../dialogs/FormDialog';
import { NumberField } from '../form/fields';
import { TextBox } from '../form/TextBox';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { useIsCramped } from '../layout/SideBySide';
import { AppText } from '../ui/AppText';

function AddValueDialog({ onAdd, onClose }: { onAdd(valueMinor: number): void; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const form = useSavingForm({
    schema: z.object({ valueMinor: typedNumber(formats.decimals, fields.positiveMoney) }),
    defaults: { valueMinor: '' },
    save: async ({ valueMinor }) => onAdd(valueMinor),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('closing.addValue')} saveLabel={t('common.add')} onClose={onClose}>
      <NumberField
        control={form.control}
        name="valueMinor"
        label={t('closing.faceValue')}
        suffix={formats.currency}
        required
        autoFocus
      />
    </FormDialog>
  );
}

interface PieceRowProps {
  valueMinor: number;
  typed: string;
  /** What `typed` reads as. */
  pieces: number | undefined;
  error: string | undefined;
  onType: ShiftClose['typePieces'];
}

const PieceRow = memo(function PieceRow({ valueMinor, typed, pieces, error, onType }: PieceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const showSum = !useIsCramped(3);
  return (
    <Row>
      <AppText bold style={styles.side}>
        {formats.amount(valueMinor)}
      </AppText>
      <AppText tone="neutral">×</AppText>
      <TextBox
        grow
        hideLabel
        label={t('closing.howMany', { value: formats.amount(valueMinor) })}
        inputMode="numeric"
        autoComplete="off"
        value={typed}
        error={error}
        onChangeText={(text) => onType(valueMinor, text)}
      />
      {showSum && (
        <AppText tone="brand" style={[styles.side, styles.sum]}>
          {pieces ? formats.amount(pieces * valueMinor) : ''}
        </AppText>
      )}
    </Row>
  );
});

/** A row for each note and coin. Values that were added stay for the next count. */
export function PieceCounter({ closing: { draft, typePieces, count } }: { closing: ShiftClose }): ReactElement {
  const { t } = useTranslation();
  const { business } = useShop();
  const [added, setAdded] = useDraft<number[]>('addedDenominations');
  const [adding, setAdding] = useState(false);

  const values = denominationValues(business.currency, added ?? []);

  return (
    <Section>
      {values.length === 0 && <AppText tone="neutral">{t('closing.noValues')}</AppText>}
      {values.map((valueMinor) => (
        <PieceRow
          key={valueMinor}
          valueMinor={valueMinor}
          typed={draft.pieces[valueMinor] ?? ''}
          pieces={count.denominations.find((row) => row.valueMinor === valueMinor)?.count}
          error={count.pieceErrors[valueMinor]}
          onType={typePieces}
        />
      ))}
      {values.length < LIMITS.lines && (
        <ActionButton kind="secondary" icon="plus" label={t('closing.addValue')} onPress={() => setAdding(true)} />
      )}
      {adding && (
        <AddValueDialog onAdd={(value) => setAdded([...(added ?? []), value])} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ side: { flex: 1 }, sum: { textAlign: 'right' } });
