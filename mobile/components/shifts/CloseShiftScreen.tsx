import { expectedCash, isCounted, type Shift, type Write } from '@butcher/domain';
import { router } from 'expo-router';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { useShiftClose, type ShiftClose } from '@/hooks/shifts/useShiftClose';
import { useSuccessors } from '@/hooks/shifts/useSuccessors';
import { signed } from '@/utils/format';
import type { Total } from '@/utils/screenParts';
import { drawerSection, varianceVerdict } from '@/utils/shiftWording';
import { UNKNOWN } from '@/utils/unknownFigure';
import { ActionButton } from '../buttons/ActionButton';
import { TotalsStrip } from '../data/TotalsStrip';
import { TextBox } from '../form/TextBox';
import { BelowTheFold } from '../layout/BelowTheFold';
import { Screen } from '../layout/Screen';
import { SideBySide, useIsCramped } from '../layout/SideBySide';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { CashlessInputs } from './CashlessInputs';
import { CloseQuestion, HandOverQuestion } from './CloseQuestions';
import { CountInput } from './CountInput';
import { LikelyCauses } from './LikelyCauses';
import { ShiftLines } from './ShiftLines';

function CountStrip({ shift, closing }: { shift: Shift; closing: ShiftClose }): ReactElement {
  const { t } = useTranslation();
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
  return <ShiftLines shift={shift} section={drawerSection(shift, useShop().formats)} />;
});

export function CloseShiftScreen({ shift, lookedUp }: { shift: Shift; lookedUp?: Write[] }): ReactElement {
  const { t } = useTranslation();
  const closing = useShiftClose(shift, lookedUp);
  const [asking, setAsking] = useState<'close' | 'handOver' | null>(null);
  const { formats } = useShop();
  const successors = useSuccessors(shift);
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

  function ask(question: typeof asking): void {
    if (closing.validate()) setAsking(question);
    else if (!count.error) noteBox.current?.focus();
  }
  const action = t(concealed ? 'closing.seal' : 'closing.close');
  const mayHandOver = successors.length > 0 && !concealed;
  const strip = <CountStrip shift={shift} closing={closing} />;
  const footer = (
    <>
      <Notice message={draft.mode === 'pieces' && closing.countError} />
      {pinned && strip}
      <SideBySide>
        <ActionButton
          grow={1}
          kind={mayHandOver ? 'secondary' : 'primary'}
          icon={concealed ? 'check' : 'lock-outline'}
          label={action}
          onPress={() => ask('close')}
        />
        {mayHandOver && (
          <ActionButton
            grow={1}
            icon="account-switch-outline"
            label={t('handOver.start')}
            onPress={() => ask('handOver')}
          />
        )}
      </SideBySide>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Notice tone="info" message={concealed && t('shifts.blindWhy')} />
      <CountInput closing={closing} autoFocus={successors.length > 0} />
      {(successors.length > 0 || !!draft.toSafe) && (
        <TextBox
          label={t('handOver.toSafe')}
          hint={
            closing.leftMinor === null ? undefined : t('handOver.left', { amount: formats.amount(closing.leftMinor) })
          }
          suffix={formats.currency}
          inputMode="decimal"
          autoComplete="off"
          value={draft.toSafe ?? ''}
          error={closing.toSafeError}
          onChangeText={(toSafe) => closing.change({ toSafe })}
        />
      )}
      <CashlessInputs closing={closing} />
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
          <BelowTheFold>
            <LikelyCauses shift={shift} varianceMinor={varianceMinor ?? 0} />
            <DrawerSum shift={shift} />
          </BelowTheFold>
        </>
      )}
      {asking === 'handOver' && (
        <HandOverQuestion shift={shift} closing={closing} successors={successors} onClose={() => setAsking(null)} />
      )}
      {asking === 'close' && (
        <CloseQuestion
          shift={shift}
          closing={closing}
          confirmLabel={action}
          onConfirm={async () =>
            concealed ? closing.seal() : closing.save().then((result) => (result.ok ? showShift() : result))
          }
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
