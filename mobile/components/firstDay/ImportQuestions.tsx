import { importTotalMinor, missingColumns, westernDigits, type ImportKind, type ImportPreview } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { Importing } from '@/hooks/firstDay/useImport';
import { isolate, leftToRight } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { SelectBox } from '../form/SelectBox';
import { SideBySide } from '../layout/SideBySide';
import { AppText } from '../ui/AppText';
import type { Choice } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import { ColumnsDialog } from './ColumnsDialog';

interface ImportQuestionsProps {
  kind: ImportKind;
  preview: ImportPreview;
  importing: Importing;
}

const asChoices = (names: string[]): Choice<string>[] => names.map((name) => ({ value: name, label: name }));

function DecimalQuestion({ preview, importing }: Omit<ImportQuestionsProps, 'kind'>): ReactElement | null {
  const { t } = useTranslation();
  const problem = preview.problems.find(({ code }) => code === 'ambiguous');
  const [written, whole, mark, rest] = /(\d+)([.,،])(\d+)/.exec(westernDigits(problem?.text ?? '')) ?? [];
  if (!problem || !written) return null;
  const [same, other] = mark === '.' ? (['.', ','] as const) : ([',', '.'] as const);
  return (
    <>
      <Notice tone="warning" message={t('imports.twoWays', { row: problem.row, text: leftToRight(written) })} />
      <SideBySide>
        <ActionButton
          kind="secondary"
          grow={1}
          label={t('imports.asThousands', { value: `${whole}${rest}` })}
          onPress={() => importing.answer({ decimalMark: other })}
        />
        <ActionButton
          kind="secondary"
          grow={1}
          label={t('imports.asFraction', { value: Number(`${whole}.${rest}`) })}
          onPress={() => importing.answer({ decimalMark: same })}
        />
      </SideBySide>
    </>
  );
}

/** What was understood of the file, and whatever only the owner can say about it. */
export function ImportQuestions({ kind, preview, importing }: ImportQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const [picking, setPicking] = useState(false);
  const { columns, headings, sheets, stores, rows } = preview;
  const used = Object.values(columns);
  const unread = headings.flatMap(({ title, sample }, column) =>
    sample && !used.includes(column) ? [isolate(title || sample)] : [],
  );
  const totalMinor = importTotalMinor(rows);

  return (
    <>
      <AppText bold typed>
        {importing.file?.name}
      </AppText>
      {sheets.length > 1 && (
        <SelectBox
          label={t('imports.sheet')}
          options={asChoices(sheets)}
          value={preview.sheet}
          onChange={(sheet) => importing.answer({ sheet, columns: undefined })}
        />
      )}
      {stores.length > 1 && (
        <SelectBox
          label={t('imports.store')}
          hint={t('imports.storeHint')}
          options={asChoices(stores)}
          value={preview.store ?? null}
          onChange={(store) => importing.answer({ store, columns: undefined })}
        />
      )}
      <Notice tone="warning" message={missingColumns(kind, columns).length > 0 && t('imports.unrecognised')} />
      <DecimalQuestion preview={preview} importing={importing} />
      {unread.length > 0 && (
        <AppText size="small" tone="neutral" numberOfLines={2}>
          {t('imports.unread', { columns: unread.join(' | ') })}
        </AppText>
      )}
      <ActionButton
        kind="secondary"
        icon="table-column"
        label={t('imports.pickColumns')}
        onPress={() => setPicking(true)}
      />
      <Fact
        bold
        label={t(`imports.${kind}.total`, { branch: isolate(branch.name) })}
        value={totalMinor === 0 ? null : formats.money(totalMinor)}
      />
      <Notice
        tone="success"
        message={rows.length > 0 && rows.every(({ action }) => action === 'same') && t('imports.nothingNew')}
      />
      {picking && (
        <ColumnsDialog
          kind={kind}
          preview={preview}
          onPick={(picked) => importing.answer({ columns: picked })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
