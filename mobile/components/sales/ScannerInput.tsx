import { useEffect, useReducer, useRef, type ReactElement } from 'react';
import { AppState, StyleSheet, TextInput } from 'react-native';
import { noteUse } from '@/services/core/idleLock';

export interface ScannerInputProps {
  onScan(code: string): void;
}

/** Long enough that no scanner is in the middle of a code. */
const IDLE_MS = 2000;

/**
 * A scanner is a keyboard, and a phone gives its keys only to a focused field. This one is unseen. It is never cleared,
 * since React Native drops `clear()` when the last digit and Enter come together: it reads on, and is replaced when idle.
 */
function UnseenField({ onScan, onIdle }: ScannerInputProps & { onIdle(): void }): ReactElement {
  const input = useRef<TextInput>(null);
  const typed = useRef({ text: '', readUpTo: 0 });
  const idle = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(idle.current), []);

  /** Hands over each whole code that has not been read. `ended` says that the text ends with one. */
  function read(text: string, ended: boolean): void {
    const codes = text.slice(typed.current.readUpTo).split(/[\t\r\n]/);
    const unfinished = ended ? '' : (codes.pop() ?? '');
    typed.current = { text, readUpTo: text.length - unfinished.length };
    noteUse();
    clearTimeout(idle.current);
    idle.current = setTimeout(onIdle, IDLE_MS);
    for (const code of codes) if (code) onScan(code);
  }

  return (
    <TextInput
      ref={input}
      autoFocus
      aria-hidden
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={(text) => read(text, false)}
      onSubmitEditing={({ nativeEvent: { text } }) => read(text, true)}
      // On Android a closing Tab moves the focus on, as a stray touch can.
      onBlur={() => {
        if (typed.current.text) read(typed.current.text, true);
        input.current?.focus();
      }}
      style={styles.unseen}
    />
  );
}

export function ScannerInput({ onScan }: ScannerInputProps): ReactElement | null {
  const [field, replaceField] = useReducer((count: number) => count + 1, 0);
  // The focus does not come back with the app.
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => state === 'active' && replaceField());
    return () => watching.remove();
  }, []);
  return <UnseenField key={field} onScan={onScan} onIdle={replaceField} />;
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
