import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '@/styles/tokens';
import { AppText } from '../ui/AppText';
import { OutlinedCard } from './OutlinedCard';

/** A headed group. As a `card` it has a border. */
export function Section({
  title,
  card,
  children,
}: {
  title?: string;
  card?: boolean;
  children?: ReactNode;
}): ReactElement {
  const section = (
    <View style={[styles.section, card && styles.card]}>
      {title && (
        <AppText role="heading" aria-level={2} size={card ? 'large' : 'section'} bold style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
  return card ? <OutlinedCard>{section}</OutlinedCard> : section;
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { padding: space.md },
  title: { paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: color.border },
});
