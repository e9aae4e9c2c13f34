import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { size } from '@/styles/tokens';

export interface TouchableProps extends ViewProps {
  onPress?(): void;
  disabled?: boolean;
  children: ReactNode;
}

/** Anything that can be tapped: large enough for a wet thumb, and it shows the press as its platform does. */
export function Touchable({ style, children, ...props }: TouchableProps): ReactElement {
  const look = [styles.target, style, props.disabled && styles.dimmed];
  // A phone ripples off our thread. In a browser Paper's ripple would add a fifth to the wait for a sale.
  return process.env.EXPO_OS === 'web' ? (
    <Pressable role="button" {...props} style={({ pressed }) => [look, pressed && styles.dimmed]}>
      {children}
    </Pressable>
  ) : (
    <TouchableRipple role="button" {...props} style={[look, styles.clipped]}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center' },
  clipped: { overflow: 'hidden' },
  dimmed: { opacity: 0.6 },
});
