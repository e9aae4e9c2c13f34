import { IMPORT_LIMITS, type ImportKind, type ImportResult } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImport } from '@/hooks/firstDay/useImport';
import { isolate } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { goBack, Screen } from '../layout/Screen';
import { SideBySide } from '../layout/SideBySide';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { announce, Notice } from '../ui/Notice';
import { ImportQuestions } from './ImportQuestions';
import { ImportRows } from './ImportRows';

/** Pick a file, see what it would do, and confirm. */
export function ImportScreen({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const [leftOut, setLeftOut] = useState<ImportResult | null>(null);
  const importing = useImport(kind, (result) => {
    announce(t('imports.imported', { added: result.added, changed: result.changed }));
    // The owner has seen the other problems in the preview.
    if (result.problems.some(({ code }) => code === 'refused')) setLeftOut(result);
    else goBack();
  });
  const { file, preview, busy, error, pickFile } = importing;
  const title = t(`imports.${kind}.title`);

  if (leftOut)
    return (
      <Screen fixed title={title} footer={<ActionButton label={t('common.done')} onPress={goBack} />}>
        <ImportRows
          rows={[]}
          problems={leftOut.problems}
          header={<Notice tone="warning" message={t('imports.someRefused')} />}
        />
      </Screen>
    );

  if (!preview)
    return (
      <Screen
        title={title}
        footer={
          <>
            <Notice message={error} />
            <ActionButton icon="file-import-outline" label={t('imports.pick')} busy={busy} onPress={pickFile} />
          </>
        }
      >
        <EmptyState icon="file-table-outline" message={file && busy ? isolate(file.name) : t(`imports.${kind}.hint`)} />
        <AppText size="small" tone="neutral" centred>
          {t('imports.limits', IMPORT_LIMITS)}
        </AppText>
      </Screen>
    );

  const total = preview.rows.filter(({ action }) => action !== 'same').length;
  const isAsking = preview.problems.some(({ code }) => code === 'ambiguous');
  const footer = (
    <>
      <Notice message={error} />
      <SideBySide>
        <ActionButton kind="quiet" grow={1} label={t('imports.pickAnother')} onPress={pickFile} />
        <ActionButton
          grow={1}
          label={t('imports.confirm', { total })}
          busy={busy}
          disabled={total === 0 || isAsking}
          onPress={importing.confirm}
        />
      </SideBySide>
    </>
  );
  return (
    <Screen fixed title={title} footer={footer}>
      <ImportRows
        rows={preview.rows}
        problems={preview.problems}
        header={<ImportQuestions kind={kind} preview={preview} importing={importing} />}
      />
    </Screen>
  );
}
