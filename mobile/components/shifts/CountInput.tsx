import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { ShiftClose } from '@/hooks/shifts/useShiftClose';
import { ActionButton } from '../buttons/ActionButton';
import { TextBox } from '../form/TextBox';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Chips } from '../ui/Chips';
import { PieceCounter } from './PieceCounter';

const MODES = ['total', 'pieces'] as const;

export function CountInput({ closing, autoFocus }: { closing: ShiftClose; autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { draft, change, countError } = closing;
  if (draft.sealed)
    return (
      <Section>
        <AppText size="small" tone="neutral">
          {t('closing.sealed')}
        </AppText>
        <ActionButton kind="secondary" label={t('closing.recount')} onPress={() => change({ sealed: false })} />
      </Section>
    );

  return (
    <>
      <Chips
        choices={MODES.map((value) => ({ value, label: t(`closing.modes.${value}`) }))}
        selected={draft.mode}
        onPress={(mode) => change({ mode })}
      />
      {draft.mode === 'pieces' ? (
        <PieceCounter closing={closing} />
      ) : (
        <TextBox
          required
          autoFocus={autoFocus}
          label={t('shifts.counted')}
          hint={t('closing.countHint')}
          suffix={formats.currency}
          inputMode="decimal"
          autoComplete="off"
          value={draft.total}
          error={countError}
          onChangeText={(total) => change({ total })}
        />
      )}
    </>
  );
}
