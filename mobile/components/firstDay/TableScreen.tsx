import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { TypedTable } from '@/hooks/firstDay/useTypedTable';
import { isolate } from '@/utils/format';
import { CardList } from '../data/CardList';
import { useLeaving } from '../dialogs/useLeaving';
import { FormActions } from '../form/FormActions';
import { goBack, Screen } from '../layout/Screen';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { TableHeadings, TableRow, type TableInputs, type TableRowContent } from './TableRow';

interface TableScreenProps<Item> {
  title: string;
  table: TypedTable;
  items: Item[];
  rowOf(item: Item): TableRowContent;
  /** The headings of the columns that are typed in. */
  columns: string[];
  header: ReactNode;
  /** Stays in view over the buttons. */
  status?: ReactNode;
  empty: EmptyStateProps;
}

/** Rows further down than this are not drawn yet. */
const ROWS_AHEAD = 20;

/** Rows to type down and save once. Going back keeps what was typed, and only Cancel throws it away. */
export function TableScreen<Item>({
  title,
  table,
  items,
  rowOf,
  columns,
  header,
  status,
  empty,
}: TableScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [inputs] = useState<TableInputs>(() => new Map());
  const { leave, question } = useLeaving(table.isDirty, () => {
    table.discard();
    goBack();
  });

  /** Along the row, then down to the next one that is typed in. */
  function focusAfter(item: Item, key: string): void {
    const index = items.indexOf(item);
    const keys = items.slice(index, index + ROWS_AHEAD).flatMap((other) => rowOf(other).cells.map((cell) => cell.key));
    const next = inputs.get(keys[keys.indexOf(key) + 1] ?? '');
    if (next) next.focus();
    else Keyboard.dismiss();
  }

  /** The row at fault may be far down the table. */
  function firstFault(): string | undefined {
    for (const { name, cells } of Object.keys(table.errors).length > 0 ? items.map(rowOf) : []) {
      const error = cells.map(({ key }) => table.errors[key]).find(Boolean);
      if (error) return `${isolate(name)}: ${error}`;
    }
  }

  const footer = (
    <>
      {status}
      <FormActions form={{ ...table, error: firstFault() ?? table.error }} onCancel={leave} />
    </>
  );
  return (
    <Screen fixed title={title} footer={footer}>
      <CardList
        items={items}
        keyOf={(item) => rowOf(item).key}
        header={
          <>
            <Notice tone="info" message={table.resumed && t('common.draftResumed')} />
            {header}
            {items.length > 0 && <TableHeadings columns={columns} />}
          </>
        }
        renderCard={(item) => (
          <TableRow
            content={rowOf(item)}
            columns={columns}
            table={table}
            inputs={inputs}
            onNext={(key) => focusAfter(item, key)}
          />
        )}
        empty={empty}
      />
      {question}
    </Screen>
  );
}
