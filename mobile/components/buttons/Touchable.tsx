import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { size } from '@/styles/tokens';

export interface TouchableProps extends ViewProps {
  onPress?(): void;
  disabled?: boolean;
  children: ReactNode;
}

/** Anything that can be tapped: large enough for a wet thumb, and it shows the press as its platform does. */
export function Touchable({ style, children, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple role="button" {...props} style={[styles.target, style, props.disabled && styles.dimmed]}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center', overflow: 'hidden' },
  dimmed: { opacity: 0.6 },
});
