import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, type ViewProps } from 'react-native';

/**
 * Keeps its children above the keyboard, which Android, drawing edge to edge, no longer does by itself.
 * Its parent must start at the top of the window, since it takes its place in the parent for its place on screen.
 */
export function AboveKeyboard(props: ViewProps): ReactElement {
  // Android reports a closed keyboard as ending above the window's edge, which would leave a gap behind.
  const [closed, setClosed] = useState(false);
  useEffect(() => {
    const listeners = (['keyboardWillShow', 'keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
      Keyboard.addListener(event, () => setClosed(event === 'keyboardDidHide')),
    );
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={!closed} />;
}
