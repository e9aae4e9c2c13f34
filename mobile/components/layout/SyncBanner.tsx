import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSpoken } from '@/hooks/core/useSpoken';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { radius, space, tones } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export const SyncBanner = memo(function SyncBanner({ overTitle }: { overTitle?: boolean }): ReactElement | null {
  const summary = useSyncSummary();
  if (!summary) return null;
  const { tint, ink } = tones[summary.tone];
  return (
    <Touchable
      aria-live="polite"
      onPress={() => router.navigate('/queue')}
      style={[styles.banner, overTitle && styles.overTitle, { backgroundColor: tint }]}
    >
      <Icon name={summary.icon} color={ink} />
      <AppText
        size={overTitle ? 'caption' : 'small'}
        allowFontScaling={!overTitle}
        bold
        tone={summary.tone}
        style={styles.text}
      >
        {summary.text}
      </AppText>
      {!overTitle && <Icon name="chevron-right" color={ink} />}
    </Touchable>
  );
});

/** iOS has no live regions. Each screen has a banner of its own, so this stands once, above them all. */
export function BannerForVoiceOver(): null {
  const summary = useSyncSummary();
  useSpoken(process.env.EXPO_OS === 'ios' && summary?.text);
  return null;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  overTitle: { ...StyleSheet.absoluteFillObject, paddingHorizontal: space.sm, borderRadius: radius.card },
  text: { flex: 1 },
});
