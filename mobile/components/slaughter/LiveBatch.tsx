import type { AnimalType, Refusal, SlaughterBatch } from '@butcher/domain';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFailureText } from '@/hooks/core/useFailureText';
import { useShop } from '@/hooks/core/useShop';
import { COST_BASES } from '@/hooks/slaughter/animalBill';
import type { TypedBatch } from '@/hooks/slaughter/batchSchema';
import type { BatchForm } from '@/hooks/slaughter/useBatchForm';
import { useFocusLine } from '@/hooks/slaughter/useFocusLine';
import { useLiveBatch, type LiveBatch } from '@/hooks/slaughter/useLiveFigures';
import { useUsualYields } from '@/hooks/slaughter/useUsualYields';
import { UNKNOWN } from '@/utils/unknownFigure';
import { Fact } from '../data/Fact';
import { TotalsStrip } from '../data/TotalsStrip';
import { SaveFault } from '../form/DraftScreen';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { BillFields } from './BillFields';
import { CuttingFacts } from './CuttingFacts';
import { MarginsContext, ProfitFacts } from './Margins';
import { PenLoss } from './PenLoss';

const LiveBatchContext = createContext<LiveBatch | null>(null);
const useLive = (): LiveBatch => useContext(LiveBatchContext)!;

/** Follows the typing, so that only the figures below it redraw and the inputs do not. */
export function LiveBatchProvider({
  form,
  replaced,
  children,
}: {
  form: BatchForm;
  replaced: SlaughterBatch | undefined;
  children: ReactNode;
}): ReactElement {
  const live = useLiveBatch(form, replaced);
  return (
    <LiveBatchContext value={live}>
      <MarginsContext value={live.margins}>{children}</MarginsContext>
    </LiveBatchContext>
  );
}

/** One way in which the weights cannot be true, with its numbers, beside the fields that cause it. */
export function WeightFault({ code }: { code: Refusal['code'] }): ReactElement {
  const failureText = useFailureText();
  const fault = useLive().faults.find((found) => found.code === code);
  return <Notice message={fault && failureText(fault)} />;
}

export function LiveBill({ form, correcting }: { form: BatchForm; correcting: boolean }): ReactElement {
  const { control } = form;
  const toFirstCut = useFocusLine(form);
  return (
    <BillFields
      {...{ control, correcting }}
      bases={COST_BASES}
      totalMinor={useLive().costMinor}
      onNext={() => toFirstCut('cuts', 0)}
    />
  );
}

export function LiveDressing({ animalType }: { animalType: AnimalType }): ReactElement {
  const usual = useUsualYields(animalType);
  const { t } = useTranslation();
  const { formats } = useShop();
  const { figures, costMinor, lostInPenG } = useLive();
  const { yieldPct, minYieldPct, lowYield } = figures;
  const cost = (minor: number | null): string =>
    costMinor !== null && minor !== null ? formats.amount(minor) : UNKNOWN;
  const limit = formats.percent(minYieldPct);
  return (
    <>
      <TotalsStrip
        totals={[
          {
            label: t('batches.yieldAgainst', { limit }),
            value: yieldPct === null ? UNKNOWN : formats.percent(yieldPct),
            tone: lowYield ? 'danger' : 'brand',
          },
          { label: t('batches.perLiveKg'), value: cost(figures.costPerLiveKgMinor) },
          { label: t('batches.perCarcassKg'), value: cost(figures.costPerCarcassKgMinor) },
        ]}
      />
      <Fact label={t('batches.usualYield')} value={usual && formats.percent(usual.yieldPct)} />
      <PenLoss lostG={lostInPenG} />
      <Notice tone="warning" message={lowYield && t('batches.underLimit', { limit })} />
    </>
  );
}

export function LiveOutcome(): ReactElement | null {
  const { t } = useTranslation();
  const { figures, total, hasCuts } = useLive();
  if (!hasCuts) return null;
  return (
    <Section card title={t('batches.outcome')}>
      <CuttingFacts figures={figures} />
      <ProfitFacts total={total} />
    </Section>
  );
}

/** What the owner watches while weighing, wherever the list is scrolled to. */
export function LiveStatus({ control }: { control: Control<TypedBatch> }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const failureText = useFailureText();
  const { figures, total, faults, hasCuts } = useLive();
  if (faults[0])
    return (
      <AppText size="small" bold tone="danger">
        {failureText(faults[0])}
      </AppText>
    );
  return (
    <>
      <SaveFault control={control} missing={!hasCuts && t('batches.needsCut')} />
      {figures.cutYieldPct !== null && (
        <Row wrap style={styles.status}>
          <AppText size="small" bold>
            {t('batches.unallocatedNow', { weight: formats.weight(figures.unallocatedG) })}
          </AppText>
          {total && (
            <AppText size="small" bold tone={total.profitMinor < 0 ? 'danger' : 'success'}>
              {t('batches.profitNow', { amount: formats.amount(total.profitMinor) })}
            </AppText>
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'space-between', rowGap: 0 } });
