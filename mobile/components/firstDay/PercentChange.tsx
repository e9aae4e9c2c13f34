import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isolate, leftToRight } from '@/utils/format';
import { blankOr, typedPercent } from '@/utils/formFields';
import { ActionButton } from '../buttons/ActionButton';
import { TextBox } from '../form/TextBox';
import { SideBySide } from '../layout/SideBySide';

/** Offers "Lamb +5%" and "Lamb −5%" once a percentage is typed. */
export function PercentChange({ group, onChange }: { group: string; onChange(pct: number): void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { data: pct, error } = blankOr(typedPercent()).safeParse(typed);
  return (
    <>
      <TextBox
        label={t('priceList.percent')}
        suffix="%"
        inputMode="decimal"
        autoComplete="off"
        value={typed}
        error={error?.issues[0]?.message}
        onChangeText={setTyped}
      />
      {!!pct && (
        <SideBySide>
          {[pct, -pct].map((change) => (
            <ActionButton
              key={change}
              kind="secondary"
              grow={1}
              label={`${isolate(group)} ${leftToRight(`${change > 0 ? '+' : '−'}${pct}%`)}`}
              onPress={() => {
                Keyboard.dismiss();
                onChange(change);
              }}
            />
          ))}
        </SideBySide>
      )}
    </>
  );
}
