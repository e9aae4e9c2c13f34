import { expectedCash, isCounted, settledVariance, type Shift, type Write } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingIds } from '@/hooks/core/useBooks';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import { useShiftSections } from '@/hooks/shifts/useShiftSections';
import { printDocument, shareDocument } from '@/services/device/documents';
import { signed } from '@/utils/format';
import { shiftReport } from '@/utils/shiftReport';
import { cashlessPill, shiftVerdict } from '@/utils/shiftWording';
import { ActionButton } from '../buttons/ActionButton';
import { MenuRow } from '../buttons/MenuRow';
import { Headline } from '../data/Headline';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { pendingPill } from '../ui/Pill';
import { DrawerActions } from './DrawerActions';
import { ShiftAmendments } from './ShiftAmendments';
import { ShiftLines } from './ShiftLines';

function ShiftHeadline({ shift, blind }: { shift: Shift; blind: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const verdict = shiftVerdict(shift, formats);
  const pending = usePendingIds().has(shift.id);
  const pills = [verdict, cashlessPill(shift, formats), pending && pendingPill()];
  if (shift.varianceMinor !== null) {
    const value = signed(settledVariance(shift), formats.amount);
    return (
      <Headline
        label={t(settledVariance(shift) === shift.varianceMinor ? 'shifts.variance' : 'shifts.varianceNow')}
        value={value}
        tone={verdict.tone}
        pills={pills}
      />
    );
  }
  const [label, minor] = blind
    ? [t('shifts.float'), shift.openingFloatMinor]
    : [t('shifts.expected'), expectedCash(shift)];
  return <Headline label={label} value={formats.money(minor)} pills={pills} />;
}

/** One shift, open or closed, with whatever this user can still do to it. */
export function ShiftScreen({ shift, lookedUp }: { shift: Shift; lookedUp?: Write[] }): ReactElement {
  const { t } = useTranslation();
  const { actor, business, can } = useShop();
  const { details, figures, blind } = useShiftSections(shift);
  const output = useSave();
  const open = shift.status === 'open';
  const send = (deliver: typeof printDocument) => () =>
    void output.run(() => deliver(shiftReport(business.name, [details, ...figures], shift.closeNote)));
  const closeButton = (
    <ActionButton
      icon="lock-outline"
      label={t(open ? 'closing.start' : 'closing.countNow')}
      onPress={() => router.navigate(`/shifts/close/${shift.id}`)}
    />
  );
  const drawerActions = <DrawerActions shift={shift} lookedUp={lookedUp} />;

  return (
    <Screen
      title={t('menu.shift')}
      actions={
        blind
          ? []
          : [
              { icon: 'printer-outline', label: t('common.print'), onPress: send(printDocument) },
              { icon: 'share-variant-outline', label: t('common.share'), onPress: send(shareDocument) },
            ]
      }
      footer={!isCounted(shift) && closeButton}
    >
      <ShiftHeadline shift={shift} blind={blind} />
      <Notice message={output.error} />
      <Notice tone="warning" message={!open && !isCounted(shift) && t('shifts.uncountedWhy')} />
      <Notice
        tone="warning"
        message={isCounted(shift) && settledVariance(shift) !== shift.varianceMinor && t('shifts.lateCashWhy')}
      />
      <Notice tone="info" message={blind && t('shifts.blindWhy')} />
      {open && (shift.cashierId === actor.userId || can('useAnyDrawer')) && drawerActions}
      {open && blind && (
        <MenuRow icon="receipt-text-outline" label={t('menu.sales')} onPress={() => router.navigate('/sales')} />
      )}
      {shift.closeNote && (
        <Section card title={t('common.note')}>
          <AppText>{shift.closeNote}</AppText>
        </Section>
      )}
      {[...figures, details].map((section) => (
        <ShiftLines key={section.title} shift={shift} section={section} />
      ))}
      <ShiftAmendments shift={shift} />
      {!open && can('useAnyDrawer') && (
        <Section title={t('shifts.forgotten')}>
          <AppText size="small" tone="neutral">
            {t('shifts.forgottenHint')}
          </AppText>
          {drawerActions}
        </Section>
      )}
    </Screen>
  );
}
