import { expectedCash, isCounted, type Shift, type Write } from '@butcher/domain';
import { router } from 'expo-router';
import { memo, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { useLikelyCauses } from '@/hooks/shifts/useLikelyCauses';
import { useShiftClose, type ShiftClose } from '@/hooks/shifts/useShiftClose';
import { t } from '@/locales';
import { signed } from '@/utils/format';
import { drawerSection, varianceVerdict } from '@/utils/shiftWording';
import { UNKNOWN } from '@/utils/unknownFigure';
import { ActionButton } from '../buttons/ActionButton';
import { TotalsStrip, type Total } from '../data/TotalsStrip';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { TextBox } from '../form/TextBox';
import { Screen } from '../layout/Screen';
import { useIsCramped } from '../layout/SideBySide';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { CountInput } from './CountInput';
import { LikelyCauses } from './LikelyCauses';
import { ShiftLines } from './ShiftLines';

function CountStrip({ shift, closing }: { shift: Shift; closing: ShiftClose }): ReactElement {
  const { formats } = useShop();
  const { count, concealed, varianceMinor } = closing;
  const counted: Total = {
    label: t('shifts.counted'),
    value: count.countedCashMinor === null ? UNKNOWN : formats.amount(count.countedCashMinor),
  };
  const expected: Total = { label: t('shifts.expected'), value: formats.amount(expectedCash(shift)) };
  const variance: Total =
    varianceMinor === null
      ? { label: t('shifts.variance'), value: UNKNOWN }
      : { ...varianceVerdict(varianceMinor, formats), value: signed(varianceMinor, formats.amount) };
  return <TotalsStrip totals={concealed ? [counted] : [expected, counted, variance]} />;
}

const DrawerSum = memo(function DrawerSum({ shift }: { shift: Shift }): ReactElement {
  return <ShiftLines shiftId={shift.id} section={drawerSection(shift, useShop().formats)} />;
});

interface CloseQuestionProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'message'> {
  shift: Shift;
  closing: ShiftClose;
}

function CloseQuestion({ shift, closing, ...dialog }: CloseQuestionProps): ReactElement {
  const { formats } = useShop();
  // As they were when it was asked: saving clears the count.
  const [{ count, varianceMinor }] = useState(closing);
  // Under a long list of notes and coins the causes may never have been on the screen.
  const causes = useLikelyCauses(shift, varianceMinor ?? 0).map(({ label }) => label);
  const amount = formats.money(count.countedCashMinor ?? 0);
  const question =
    varianceMinor === null
      ? t('closing.sealQuestion', { amount })
      : t('closing.closeQuestion', { amount, verdict: varianceVerdict(varianceMinor, formats).label });
  return <ConfirmDialog icon="lock-outline" message={[question, ...causes].join('\n\n')} {...dialog} />;
}

export function CloseShiftScreen({ shift, lookedUp }: { shift: Shift; lookedUp?: Write[] }): ReactElement {
  const closing = useShiftClose(shift, lookedUp);
  const [asking, setAsking] = useState(false);
  const { draft, count, concealed, varianceMinor, noteReason, noteError } = closing;

  // The figures stay in view under a long list of notes and coins, unless large text makes them fill the screen.
  const pinned = !useIsCramped(2);
  const noteBox = useRef<TextInput>(null);
  const title = t(shift.status === 'open' ? 'closing.close' : 'closing.countNow');
  const showShift = (): void => router.dismissTo(`/shifts/${shift.id}`);

  // The books show the close before the server answers, and its refusal must still find the dialog.
  if (isCounted(shift) && !asking)
    return (
      <Screen title={t('menu.shift')}>
        <EmptyState
          icon="lock-outline"
          message={t('failures.SHIFT_CLOSED')}
          action={{ label: t('shifts.report'), onPress: showShift }}
        />
      </Screen>
    );

  function ask(): void {
    if (closing.validate()) setAsking(true);
    else if (!count.error) noteBox.current?.focus();
  }
  const action = t(concealed ? 'closing.seal' : 'closing.close');
  const strip = <CountStrip shift={shift} closing={closing} />;
  const footer = (
    <>
      <Notice message={draft.mode === 'pieces' && closing.countError} />
      {pinned && strip}
      <ActionButton icon={concealed ? 'check' : 'lock-outline'} label={action} onPress={ask} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Notice tone="info" message={concealed && t('shifts.blindWhy')} />
      <CountInput closing={closing} />
      {!pinned && strip}
      {!concealed && (
        <>
          <TextBox
            ref={noteBox}
            multiline
            label={t('common.note')}
            required={!!noteReason}
            hint={noteReason}
            error={noteError}
            value={draft.note}
            onChangeText={(note) => closing.change({ note })}
          />
          <LikelyCauses shift={shift} varianceMinor={varianceMinor ?? 0} />
          <DrawerSum shift={shift} />
        </>
      )}
      {asking && (
        <CloseQuestion
          shift={shift}
          closing={closing}
          confirmLabel={action}
          onConfirm={async () =>
            concealed ? closing.seal() : closing.save().then((result) => (result.ok ? showShift() : result))
          }
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
