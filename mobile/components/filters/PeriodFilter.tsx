import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRESETS, type OptionalPeriod, type Period, type Preset } from '@/hooks/core/usePeriod';
import { useShop } from '@/hooks/core/useShop';
import { ActionButton } from '../buttons/ActionButton';
import { Popup } from '../dialogs/Popup';
import { DayBox } from '../form/DayBox';
import { Row } from '../layout/Row';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import { FilterChip } from './FilterLine';

const ANY_DATE = 'anyDate';
type Named = Preset | typeof ANY_DATE;

/** Says which days are shown, and opens the choices. */
export function PeriodFilter({ period }: { period: Period & Partial<OptionalPeriod> }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [picking, setPicking] = useState(false);
  const { range, typed, error, choose, dated, chooseAnyDate } = period;
  const named = dated === false ? ANY_DATE : period.preset;
  const choices: Named[] = chooseAnyDate ? [ANY_DATE, ...PRESETS] : [...PRESETS];

  function chooseNamed(choice: Named): void {
    if (choice === ANY_DATE) chooseAnyDate?.();
    else choose(choice);
    setPicking(false);
  }
  function leave(): void {
    if (error) choose(range);
    setPicking(false);
  }

  return (
    <>
      <FilterChip
        label={t('periods.title')}
        chosen={named ? t(`periods.${named}`) : [...new Set([range.from, range.to])].map(formats.day).join(' – ')}
        narrowing={dated}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Popup
          title={t('periods.title')}
          onClose={leave}
          footer={<ActionButton label={t('common.done')} disabled={!!error} onPress={leave} />}
        >
          <Chips
            choices={choices.map((value) => ({ value, label: t(`periods.${value}`) }))}
            selected={named}
            onPress={chooseNamed}
          />
          <Row>
            <DayBox grow label={t('common.from')} value={typed.from} onChange={(from) => choose({ ...typed, from })} />
            <DayBox grow label={t('common.to')} value={typed.to} onChange={(to) => choose({ ...typed, to })} />
          </Row>
          <Notice message={error} />
        </Popup>
      )}
    </>
  );
}
