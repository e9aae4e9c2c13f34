import { sumBy } from '@butcher/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { color, fontSize, size, space, type Tone } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { AppText, TEXT_GROWTH } from '../ui/AppText';

export interface FigureRow {
  key: string;
  label: string;
  /** A small line beside the label. */
  note?: { text: string; tone?: Tone };
  cells: { text: string; tone?: Tone }[];
  bold?: boolean;
  selected?: boolean;
  onPress?(): void;
}

interface Column {
  index: number;
  heading: string;
  width: number;
}

/** Of a character, in sizes of its font. */
const CHARACTER_WIDTH = 0.52;
const LABEL_WIDTH = 110;
/** What the screen's and the card's padding take. */
const MARGINS = 2 * (space.lg + space.md + 1);

const textWidth = (text: string, px: number): number => text.replace(/\p{Cf}/gu, '').length * px * CHARACTER_WIDTH;

/** Columns that do not fit beside each other go on in a block below, since a table that scrolls cannot be pictured. */
function inBlocks(columns: Column[], room: number): Column[][] {
  const blocks: Column[][] = [];
  for (const column of columns) {
    const last = blocks.at(-1);
    if (last && sumBy([...last, column], ({ width }) => width) <= room) last.push(column);
    else blocks.push([column]);
  }
  return blocks;
}

function TableRow({ row, columns, inline }: { row: FigureRow; columns: Column[]; inline: boolean }): ReactElement {
  const { label, note, cells, bold, selected, onPress } = row;
  const Frame = onPress ? Touchable : View;
  const spoken = columns.map(({ index, heading }) => `${heading} ${cells[index]?.text}`).join(', ');
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      // A button goes by the words that it shows.
      {...(onPress ? { accessibilityHint: spoken } : { 'aria-label': `${label}: ${spoken}` })}
      onPress={onPress}
      style={[styles.row, inline && styles.inline, selected && styles.selected]}
    >
      <Row wrap style={[styles.label, inline && styles.labelBeside]}>
        <AppText size="small" bold={bold} tone={bold ? undefined : 'neutral'} style={styles.shrinks}>
          {label}
        </AppText>
        {note && (
          <AppText size="caption" tone={note.tone ?? 'neutral'} style={styles.shrinks}>
            {note.text}
          </AppText>
        )}
      </Row>
      <View style={[styles.inline, inline && styles.shares]}>
        {columns.map(({ index, width }) => (
          <AppText
            key={index}
            size="small"
            bold={bold}
            tone={cells[index]?.tone}
            style={[styles.cell, { flex: width }]}
          >
            {cells[index]?.text}
          </AppText>
        ))}
      </View>
    </Frame>
  );
}

/** Figures in columns, inside a card. A row's label stands beside them where there is room, and above them where not. */
export function FigureTable({ headings, rows }: { headings: string[]; rows: FigureRow[] }): ReactElement {
  const window = useWindowDimensions();
  const growth = Math.min(window.fontScale, TEXT_GROWTH);
  const room = (Math.min(window.width, size.page) - MARGINS) / growth;
  const columns = headings.map((heading, index): Column => {
    const words = heading.split(' ').map((word) => textWidth(word, fontSize.caption));
    const figures = rows.map(({ cells }) => textWidth(cells[index]?.text ?? '', fontSize.small));
    return { index, heading, width: space.sm + Math.max(...words, ...figures) };
  });
  const inline = LABEL_WIDTH + sumBy(columns, ({ width }) => width) <= room;
  return (
    <>
      {inBlocks(columns, room).map((block) => (
        <View key={block[0]?.index}>
          <View aria-hidden style={[styles.row, styles.inline]}>
            {inline && <View style={styles.labelBeside} />}
            <View style={[styles.inline, styles.shares]}>
              {block.map(({ index, heading, width }) => (
                <AppText key={index} size="caption" bold tone="brand" style={[styles.cell, { flex: width }]}>
                  {heading}
                </AppText>
              ))}
            </View>
          </View>
          {rows.map((row) => (
            <TableRow key={row.key} row={row} columns={block} inline={inline} />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, borderBottomWidth: 1, borderBottomColor: color.border },
  inline: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: color.brandWash },
  label: { rowGap: 0 },
  labelBeside: { width: '34%' },
  shares: { flex: 1 },
  shrinks: { maxWidth: '100%' },
  cell: { paddingStart: space.sm, textAlign: 'right' },
});
