import {
  missingColumns,
  PARTY_FIELDS,
  PRODUCT_FIELDS,
  type ImportColumns,
  type ImportKind,
  type ImportPreview,
} from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../dialogs/FormDialog';
import { SelectBox } from '../form/SelectBox';

interface ColumnsDialogProps {
  kind: ImportKind;
  preview: ImportPreview;
  onPick(columns: ImportColumns): void;
  onClose(): void;
}

const NO_COLUMN = 'none';

/** The owner says which column holds each field. */
export function ColumnsDialog({ kind, preview, onPick, onClose }: ColumnsDialogProps): ReactElement {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(preview.columns);
  const [tried, setTried] = useState(false);
  const missing = missingColumns(kind, columns);
  const options = [
    { value: NO_COLUMN, label: t('imports.noColumn') },
    ...preview.headings.map(({ title, sample }, column) => ({
      value: String(column),
      label: title || t('imports.column', { number: column + 1 }),
      note: sample,
    })),
  ];

  async function submit(): Promise<void> {
    setTried(true);
    if (missing.length > 0) return;
    onPick(columns);
    onClose();
  }

  return (
    <FormDialog
      title={t('imports.pickColumns')}
      saveLabel={t('common.done')}
      form={{ submit, busy: false, error: null }}
      onClose={onClose}
    >
      {(kind === 'products' ? PRODUCT_FIELDS : PARTY_FIELDS).map((field) => (
        <SelectBox
          key={field}
          label={t(`imports.fields.${field}`)}
          required={missingColumns(kind, {}).includes(field)}
          error={tried && missing.includes(field) ? t('fieldErrors.empty') : undefined}
          options={options}
          value={String(columns[field] ?? NO_COLUMN)}
          onChange={(picked) => setColumns({ ...columns, [field]: picked === NO_COLUMN ? undefined : Number(picked) })}
        />
      ))}
    </FormDialog>
  );
}
