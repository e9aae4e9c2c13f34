import type { ImportAction, ImportedRow, ImportPreview, ImportProblem } from '@butcher/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { wordImportedRow, wordImportProblem } from '@/utils/importWording';
import { CardList } from '../data/CardList';
import { RecordCard } from '../data/RecordCard';
import { AppText } from '../ui/AppText';
import { Chips } from '../ui/Chips';

type Group = 'problems' | 'notes' | ImportAction;

function RowCard({ row }: { row: ImportedRow }): ReactElement {
  const { t } = useTranslation();
  const { figure, facts } = wordImportedRow(row, useShop().formats);
  return (
    <RecordCard
      title={row.name}
      figure={figure}
      facts={[
        { icon: 'table-row', text: t('imports.row', { row: row.row }) },
        ...facts.map((text) => ({ icon: 'information-outline' as const, text })),
      ]}
    >
      {row.notes.map((note) => (
        <AppText key={note} size="small" tone="warning">
          {t(`imports.notes.${note}`)}
        </AppText>
      ))}
    </RecordCard>
  );
}

function ProblemCard({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  const row = t('imports.row', { row: problem.row });
  return (
    <RecordCard title={problem.name || row} facts={[!!problem.name && { icon: 'table-row', text: row }]}>
      <AppText size="small" tone="danger">
        {wordImportProblem(problem)}
      </AppText>
    </RecordCard>
  );
}

/** A file's rows by what will become of them, starting with those that need a look. */
export function ImportRows({
  rows,
  problems,
  header,
}: Pick<ImportPreview, 'rows' | 'problems'> & { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Group | null>(null);
  const withAction = (action: ImportAction): ImportedRow[] => rows.filter((row) => row.action === action);
  const groups: Record<Group, (ImportedRow | ImportProblem)[]> = {
    // The header asks for a missing column once.
    problems: problems.filter(({ code }) => code !== 'noColumn'),
    add: withAction('add'),
    change: withAction('change'),
    same: withAction('same'),
    notes: rows.filter(({ notes }) => notes.length > 0),
  };
  const filled = (Object.keys(groups) as Group[]).filter((group) => groups[group].length > 0);
  const shown = filled.find((group) => group === chosen) ?? filled[0] ?? 'add';

  return (
    <CardList
      items={groups[shown]}
      keyOf={({ row }) => String(row)}
      header={
        <>
          {header}
          {filled.length > 0 && (
            <Chips
              choices={filled.map((value) => ({
                value,
                label: t(`imports.groups.${value}`, { total: groups[value].length }),
              }))}
              selected={shown}
              onPress={setChosen}
            />
          )}
        </>
      }
      renderCard={(item) => ('code' in item ? <ProblemCard problem={item} /> : <RowCard row={item} />)}
      empty={{ icon: 'file-table-outline', message: t('imports.noRows') }}
    />
  );
}
