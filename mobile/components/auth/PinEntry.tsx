import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePinWait } from '@/hooks/auth/usePinWait';
import type { Person } from '@/stores/sessionStore';
import { isolate } from '@/utils/format';
import { PinPad } from './PinPad';

/** Asks for a person's PIN. `onTry` says whether it was right. */
export function PinEntry({
  person,
  onTry,
}: {
  person: Person;
  onTry(pin: string): boolean | Promise<boolean>;
}): ReactElement {
  const { t } = useTranslation();
  const [wrong, setWrong] = useState(false);
  const seconds = usePinWait(person);
  return (
    <PinPad
      prompt={t('people.enterPin', { name: isolate(person.name) })}
      disabled={seconds > 0}
      error={seconds > 0 ? t('people.wait', { time: clockText(seconds) }) : wrong && t('people.wrongPin')}
      onTyped={async (pin) => setWrong(!(await onTry(pin)))}
    />
  );
}

const clockText = (seconds: number): string => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** A new PIN, typed twice. */
export function PinChoice({ onChosen }: { onChosen(pin: string): void }): ReactElement {
  const { t } = useTranslation();
  const [{ first, differed }, setState] = useState<{ first?: string; differed?: boolean }>({});
  function take(pin: string): void {
    if (!first) setState({ first: pin });
    else if (pin === first) onChosen(pin);
    else setState({ differed: true });
  }
  return (
    <PinPad
      prompt={t(first ? 'people.repeatPin' : 'people.choosePin')}
      error={differed && t('people.pinsDiffer')}
      onTyped={take}
    />
  );
}
