import { expectedCash, isCounted, type Shift, type Write } from '@butcher/domain';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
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

export function CloseShiftScreen({ shift, lookedUp }: { shift: Shift; lookedUp?: Write[] }): ReactElement {
  const { formats } = useShop();
  const closing = useShiftClose(shift, lookedUp);
  const [question, setQuestion] = useState<string | null>(null);
  const { draft, count, concealed, varianceMinor, noteReason, noteError } = closing;
  const causes = useLikelyCauses(shift, varianceMinor ?? 0);
  // The figures stay in view under a long list of notes and coins, unless large text makes them fill the screen.
  const pinned = !useIsCramped(2);
  const noteBox = useRef<TextInput>(null);
  const title = t(shift.status === 'open' ? 'closing.close' : 'closing.countNow');
  const showShift = (): void => router.dismissTo(`/shifts/${shift.id}`);

  // The books show the close before the server answers, and its refusal must still find the dialog.
  if (isCounted(shift) && !question)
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
    if (!closing.validate()) return count.error ? undefined : noteBox.current?.focus();
    const amount = formats.money(count.countedCashMinor ?? 0);
    if (varianceMinor === null) return setQuestion(t('closing.sealQuestion', { amount }));
    const verdict = varianceVerdict(varianceMinor, formats).label;
    // Under a long list of notes and coins the causes may never have been on the screen.
    setQuestion([t('closing.closeQuestion', { amount, verdict }), ...causes.map(({ label }) => label)].join('\n\n'));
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
          {!!varianceMinor && <LikelyCauses causes={causes} short={varianceMinor < 0} />}
          <ShiftLines shiftId={shift.id} section={drawerSection(shift, formats)} />
        </>
      )}
      {question && (
        <ConfirmDialog
          icon="lock-outline"
          message={question}
          confirmLabel={action}
          onConfirm={async () =>
            concealed ? closing.seal() : closing.save().then((result) => (result.ok ? showShift() : result))
          }
          onClose={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}
