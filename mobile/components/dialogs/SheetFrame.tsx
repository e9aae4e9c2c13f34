import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { noteUse } from '@/services/core/idleLock';
import { color, radius, size, space } from '@/styles/tokens';
import { InputKind } from '../form/TextBox';
import { AppText, direction } from '../ui/AppText';
import { Overlay } from './Overlay';
import type { PopupProps } from './Popup';

// The sheet's own input throws on blur in a browser.
const SheetInput = (process.env.EXPO_OS === 'web' ? TextInput : BottomSheetTextInput) as ComponentProps<
  typeof InputKind
>['value'];

// The library's own handle and ground announce themselves, in English, as sliders.
function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

function Ground({ style }: ViewProps): ReactElement {
  return <View style={[style, styles.ground]} />;
}

/** A `Popup` that rises from the bottom. The modal around it takes Android's back button, Escape and the focus. */
export default function SheetFrame({ title, onClose, keepOpen, footer, children }: PopupProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim} onStartShouldSetResponderCapture={noteUse} {...direction()}>
        <GestureHandlerRootView>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={Handle}
            backgroundComponent={Ground}
            topInset={top + space.lg}
            enablePanDownToClose={!keepOpen}
            enableContentPanningGesture={false}
            keyboardBlurBehavior="restore"
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: bottom + space.lg }]}>
                <AppText role="heading" aria-level={2} size="section" bold>
                  {title}
                </AppText>
                <InputKind value={SheetInput}>{children}</InputKind>
                {footer}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  ground: { borderTopStartRadius: space.lg, borderTopEndRadius: space.lg, backgroundColor: color.surface },
  handle: {
    alignSelf: 'center',
    width: size.target,
    height: space.xs,
    marginVertical: space.md,
    borderRadius: radius.full,
    backgroundColor: color.outline,
  },
  content: { alignSelf: 'center', width: '100%', maxWidth: size.page, gap: space.md, paddingHorizontal: space.lg },
});
