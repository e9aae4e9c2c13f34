import type { Shift } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { size, space } from '@/styles/tokens';
import type { ShiftSection } from '@/utils/shiftWording';
import { Fact } from '../data/Fact';
import { Section } from '../layout/Section';

export function ShiftLines({ shift, section }: { shift: Shift; section: ShiftSection }): ReactElement {
  const { actor, can } = useShop();
  // A manager sees a colleague's totals, and not the sales behind them.
  const seesRecords = shift.cashierId === actor.userId || can('seeEverything');
  const hasLinks = seesRecords && section.lines.some(({ term }) => term);
  return (
    <Section card title={section.title}>
      <View>
        {section.lines.map(({ term, ...line }) =>
          term && hasLinks ? (
            <Fact
              key={line.label}
              {...line}
              onPress={() => router.navigate(`/shifts/entries/${shift.id}?term=${term}`)}
            />
          ) : (
            <View key={line.label} style={[styles.plain, hasLinks && styles.besideLinks]}>
              <Fact {...line} />
            </View>
          ),
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  plain: { paddingVertical: space.xs },
  // Leaves the room of a chevron, so that the figures stand in one column like a sum on paper.
  besideLinks: { paddingVertical: space.sm, paddingEnd: size.icon + space.sm },
});
