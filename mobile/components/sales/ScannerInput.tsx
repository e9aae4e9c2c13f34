import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

export interface ScannerInputProps {
  onScan(code: string): void;
}

/** A scanner is a keyboard, and a phone gives its keys only to a focused field. This one is unseen. */
export function ScannerInput({ onScan }: ScannerInputProps): ReactElement | null {
  const input = useRef<TextInput>(null);
  return (
    <TextInput
      ref={input}
      autoFocus
      aria-hidden
      caretHidden
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        input.current?.clear();
        if (text) onScan(text);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
