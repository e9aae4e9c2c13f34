import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/styles/tokens';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Pill, type PillProps } from '../ui/Pill';

interface HeadlineProps {
  label?: string;
  value: string;
  tone?: Tone;
  pills?: (PillProps | false | null | undefined)[];
}

/** It is large already, and any larger a sum would break across lines. */
const FIGURE_GROWTH = 1.25;

/** The one large figure at the top of a detail page. */
export function Headline({ label, value, tone = 'brand', pills = [] }: HeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      {label && (
        <AppText tone="neutral" centred>
          {label}
        </AppText>
      )}
      <AppText size="display" bold centred tone={tone} maxFontSizeMultiplier={FIGURE_GROWTH}>
        {value}
      </AppText>
      <Row wrap style={styles.pills}>
        {pills.map((pill) => pill && <Pill key={pill.label} {...pill} />)}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: space.xs }, pills: { justifyContent: 'center' } });
