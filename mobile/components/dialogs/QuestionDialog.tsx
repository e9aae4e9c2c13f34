import type { ReactElement } from 'react';
import { useDismissal } from '@/hooks/core/useDismissal';
import type { OpenQuestion } from '@/hooks/core/useQuestion';
import { i18n } from '@/locales';
import { ActionButton } from '../buttons/ActionButton';
import { CentredMessage } from './CentredMessage';
import { Popup } from './Popup';

export function QuestionDialog({
  title,
  message,
  answers,
  settle,
  leaveLabel = i18n.t('common.keepEditing'),
}: OpenQuestion & { leaveLabel?: string }): ReactElement {
  const { dismissal, dismiss } = useDismissal();
  const answerWith = (answer: { value: unknown } | null) => () => void dismiss().then(() => settle(answer));
  const buttons = (
    <>
      {answers.map((answer) => (
        <ActionButton
          key={answer.label}
          kind={answers.length > 1 ? 'secondary' : 'primary'}
          label={answer.label}
          onPress={answerWith(answer)}
        />
      ))}
      <ActionButton kind="quiet" label={leaveLabel} onPress={answerWith(null)} />
    </>
  );
  return (
    <Popup title={title} hideTitle dismissal={dismissal} onClose={answerWith(null)} footer={buttons}>
      <CentredMessage message={message} />
    </Popup>
  );
}
