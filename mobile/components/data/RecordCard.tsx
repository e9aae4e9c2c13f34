import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, type Tone } from '@/styles/tokens';
import type { IconName } from '@/utils/screenParts';
import { Touchable } from '../buttons/Touchable';
import { OutlinedCard } from '../layout/OutlinedCard';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Pill, type PillProps } from '../ui/Pill';

type Maybe<Item> = Item | false | null | undefined;

interface RecordCardProps {
  title: string;
  /** The card's main figure, at the end of the title's line. */
  figure?: string;
  figureTone?: Tone;
  /** What the figure is to be read against. */
  figureNote?: Maybe<string>;
  pills?: Maybe<PillProps>[];
  facts?: Maybe<{ icon: IconName; text: string }>[];
  onPress?(): void;
  children?: ReactNode;
}

export function RecordCard({
  title,
  figure,
  figureTone = 'brand',
  figureNote,
  pills = [],
  facts = [],
  onPress,
  children,
}: RecordCardProps): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <OutlinedCard>
      <Frame onPress={onPress} style={styles.content}>
        <Row wrap style={styles.line}>
          <AppText bold typed numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {figureNote && (
            <AppText size="small" tone="neutral">
              {figureNote}
            </AppText>
          )}
          {figure !== undefined && (
            <AppText bold tone={figureTone} style={styles.figure}>
              {figure}
            </AppText>
          )}
        </Row>
        <Row wrap style={styles.line}>
          <Row wrap style={styles.facts}>
            {facts.map(
              (fact) =>
                fact && (
                  <Row key={fact.icon + fact.text} style={styles.fact}>
                    <Icon name={fact.icon} size={size.smallIcon} />
                    <AppText size="small" tone="neutral" numberOfLines={2} style={styles.factText}>
                      {fact.text}
                    </AppText>
                  </Row>
                ),
            )}
          </Row>
          {pills.map((pill) => pill && <Pill key={pill.label} {...pill} />)}
        </Row>
        {children}
      </Frame>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.card },
  // A figure or pill that would squeeze the words beside it moves under them.
  line: { justifyContent: 'flex-end', rowGap: 0 },
  title: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
  figure: { maxWidth: '100%' },
  facts: { flexGrow: 1, flexBasis: '60%', rowGap: 0, columnGap: space.md },
  fact: { gap: space.xs, maxWidth: '100%' },
  factText: { flexShrink: 1, minWidth: 0 },
});
