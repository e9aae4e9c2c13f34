import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ShiftSection } from '@/utils/shiftWording';
import { Fact } from '../data/Fact';
import { Section } from '../layout/Section';

export function ShiftLines({ shiftId, section }: { shiftId: string; section: ShiftSection }): ReactElement {
  return (
    <Section card title={section.title}>
      {section.lines.map(({ term, ...line }) => (
        <Fact
          key={line.label}
          {...line}
          onPress={term ? () => router.push(`/shifts/entries/${shiftId}?term=${term}`) : undefined}
        />
      ))}
    </Section>
  );
}
