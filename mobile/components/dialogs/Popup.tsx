import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Dismissal } from '@/hooks/core/useDismissal';
import { noteUse } from '@/services/core/idleLock';
import { color, radius, size, space } from '@/styles/tokens';
import { InputKind } from '../form/TextBox';
import { AboveKeyboard } from '../layout/AboveKeyboard';
import { AppText, direction } from '../ui/AppText';
import { Overlay } from './Overlay';

export interface PopupProps {
  title: string;
  hideTitle?: boolean;
  onClose(): void;
  /** A stray touch outside must not throw away typed text. */
  keepOpen?: boolean;
  /** The children scroll unless they bring their own list. */
  fixed?: boolean;
  dismissal?: Dismissal;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every dialog. It is open for as long as it is rendered. */
export function Popup({
  title,
  hideTitle,
  onClose,
  keepOpen,
  fixed,
  dismissal,
  footer,
  children,
}: PopupProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay {...dismissal} aria-label={title} onRequestClose={onClose}>
      <AboveKeyboard style={styles.scrim} onStartShouldSetResponderCapture={noteUse} {...direction()}>
        <Pressable aria-hidden tabIndex={-1} onPress={keepOpen ? undefined : onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.card, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}>
          {!hideTitle && (
            <AppText role="heading" aria-level={2} size="section" bold>
              {title}
            </AppText>
          )}
          <InputKind value={TextInput}>
            {fixed ? (
              children
            ) : (
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
          </InputKind>
          {footer}
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: color.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.dialog,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  content: { gap: space.md },
});
