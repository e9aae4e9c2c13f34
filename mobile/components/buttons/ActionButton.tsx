import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, IconButton } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { color, radius, size, space, tones } from '@/styles/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: color.brand, ink: color.surface },
  secondary: { ground: color.brandTint, ink: color.brandDark },
  quiet: { ground: tones.neutral.tint, ink: color.text },
  danger: { ground: tones.danger.tint, ink: tones.danger.ink },
};

export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
}

export interface ActionButtonProps extends Action {
  kind?: keyof typeof KINDS;
  busy?: boolean;
  disabled?: boolean;
  /** Its share of a row's width. */
  grow?: number;
  /** Its height is fixed, so its label ignores the system's text size. */
  fixedText?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Most saves end sooner, and a spinner would only flicker. */
const SPINNER_AFTER_MS = 200;

function useIsSlow(busy: boolean | undefined): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!busy) return;
    const timer = setTimeout(setSlow, SPINNER_AFTER_MS, true);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [busy]);
  return slow;
}

/** Paper's own Button cuts its label off after one line, which long Arabic and large text overrun. */
export function ActionButton({
  label,
  onPress,
  icon,
  kind = 'primary',
  busy,
  disabled,
  grow,
  fixedText,
  style,
}: ActionButtonProps): ReactElement {
  const { ground, ink } = KINDS[kind];
  const slow = useIsSlow(busy);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: ground, flex: grow }, style]}
    >
      {slow ? (
        <ActivityIndicator size={size.smallIcon} color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <AppText bold centred allowFontScaling={!fixedText} style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const StableIconButton = memo(IconButton);

/** An icon alone. The label is for screen readers. */
export function IconAction({ label, onPress, icon, tint }: Required<Action> & { tint?: string }): ReactElement {
  const press = useLatestCallback(() => onPress());
  return (
    <StableIconButton
      icon={icon}
      iconColor={tint ?? color.brand}
      accessibilityLabel={label}
      hitSlop={0}
      onPress={press}
      style={styles.iconOnly}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  iconOnly: { width: size.target, height: size.target, margin: 0, borderRadius: size.target / 2 },
});
