import type { CashlessCheck } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { ShiftClose } from '@/hooks/shifts/useShiftClose';
import { varianceVerdict } from '@/utils/shiftWording';
import { TextBox } from '../form/TextBox';

/** The terminal's total and the transfers. What was rung up shows once a figure is typed, so that it is not just copied. */
export function CashlessInputs({
  closing: { cashless, draft, concealed, change },
}: {
  closing: ShiftClose;
}): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [typing, setTyping] = useState<string | null>(null);
  function hintFor({ field, rungMinor, foundMinor }: CashlessCheck): string {
    if (foundMinor === null || concealed || typing === field) return t(`closing.cashlessHints.${field}`);
    const verdict = varianceVerdict(foundMinor - rungMinor, formats).label;
    return t('closing.againstRung', { amount: formats.amount(rungMinor), verdict });
  }
  return (
    <>
      {cashless.map((check) => (
        <TextBox
          key={check.field}
          label={t(`shifts.figures.${check.field}`)}
          hint={hintFor(check)}
          suffix={formats.currency}
          inputMode="decimal"
          autoComplete="off"
          readOnly={draft.sealed}
          value={draft[check.field] ?? ''}
          error={check.error}
          onFocus={() => setTyping(check.field)}
          onBlur={() => setTyping(null)}
          onChangeText={(typed) => change({ [check.field]: typed })}
        />
      ))}
    </>
  );
}
