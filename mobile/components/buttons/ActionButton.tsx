import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { color, radius, size, space, tones } from '@/styles/tokens';
import type { Action } from '@/utils/screenParts';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: color.brand, ink: color.surface },
  secondary: { ground: color.brandTint, ink: color.brandDark },
  quiet: { ground: tones.neutral.tint, ink: color.text },
  danger: { ground: tones.danger.tint, ink: tones.danger.ink },
};

export interface ActionButtonProps extends Action {
  kind?: keyof typeof KINDS;
  busy?: boolean;
  disabled?: boolean;
  /** Its share of a row's width. */
  grow?: number;
  /** Its height is fixed, so its label ignores the system's text size. */
  fixedText?: boolean;
  /** Smaller words in the same height, for a crowded row. */
  small?: boolean;
  style?: StyleProp<ViewStyle>;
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
  small,
  style,
}: ActionButtonProps): ReactElement {
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, small && styles.small, { backgroundColor: ground, flex: grow }, style]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <AppText
        size={small ? 'small' : 'body'}
        bold
        centred
        allowFontScaling={!fixedText}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

type IconActionProps = Required<Action> & { tint?: string };

const IconButton = memo(function IconButton({ label, onPress, icon, tint }: IconActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconOnly}>
      <Icon name={icon} color={tint} />
    </Touchable>
  );
});

/** An icon alone. The label is for screen readers. Its handler keeps its identity, so a key beside it does not draw it. */
export function IconAction({ onPress, ...action }: IconActionProps): ReactElement {
  return <IconButton {...action} onPress={useLatestCallback(() => onPress())} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  small: { paddingHorizontal: space.xs + space.xs / 2 },
  label: { flexShrink: 1 },
  iconOnly: { width: size.target, height: size.target, alignItems: 'center', borderRadius: size.target / 2 },
});
