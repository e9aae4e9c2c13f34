import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { TypedTable } from '@/hooks/firstDay/useTypedTable';
import { color, space } from '@/styles/tokens';
import { TextBox } from '../form/TextBox';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { useIsCramped } from '../layout/SideBySide';
import { AppText } from '../ui/AppText';

interface CellContent {
  key: string;
  /** For screen readers. It names the row too. */
  label: string;
  suffix?: string;
}

export interface TableRowContent {
  key: string;
  name: string;
  note?: string;
  cells: CellContent[];
}

/** The cells that are drawn, by key. */
export type TableInputs = Map<string, TextInput>;

interface Typing {
  table: TypedTable;
  inputs: TableInputs;
  onNext(key: string): void;
}

const CELL_WIDTH = 112;

/** It has a `heading` of its own only where the cells are stacked. */
function Cell({
  cell,
  heading,
  table,
  inputs,
  onNext,
}: Typing & { cell: CellContent; heading: string | undefined }): ReactElement {
  const { key, label, suffix } = cell;
  const register = useCallback(
    (input: TextInput | null) => void (input ? inputs.set(key, input) : inputs.delete(key)),
    [inputs, key],
  );
  return (
    <View style={!heading && styles.cell}>
      <TextBox
        ref={register}
        label={heading ?? label}
        aria-label={label}
        hideLabel={!heading}
        suffix={suffix}
        inputMode="decimal"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        value={table.cells[key] ?? ''}
        error={table.errors[key]}
        onChangeText={(text) => table.type({ [key]: text })}
        onSubmitEditing={() => onNext(key)}
      />
    </View>
  );
}

export function TableRow({
  content,
  columns,
  ...typing
}: Typing & { content: TableRowContent; columns: string[] }): ReactElement {
  const { name, note, cells } = content;
  const stacked = useIsCramped(3);
  const Frame = stacked ? Section : Row;
  return (
    <Frame>
      <View style={!stacked && styles.name}>
        <AppText typed bold size="small">
          {name}
        </AppText>
        {note && (
          <AppText size="caption" tone="neutral">
            {note}
          </AppText>
        )}
      </View>
      {cells.map((cell, index) => (
        <Cell key={cell.key} cell={cell} heading={stacked ? columns[index] : undefined} {...typing} />
      ))}
    </Frame>
  );
}

export function TableHeadings({ columns }: { columns: string[] }): ReactElement | null {
  if (useIsCramped(3)) return null;
  return (
    <Row style={styles.headings}>
      {columns.map((column) => (
        <AppText key={column} size="caption" bold tone="neutral" style={styles.cell}>
          {column}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  cell: { width: CELL_WIDTH, alignSelf: 'flex-start' },
  headings: { justifyContent: 'flex-end', paddingTop: space.sm, borderTopWidth: 1, borderTopColor: color.border },
});
