import {
  IMPORT_LIMITS,
  type ImportChoices,
  type ImportKind,
  type ImportPreview,
  type ImportResult,
} from '@butcher/domain';
import { useState } from 'react';
import { hasText, tKey } from '@/locales';
import { pickSpreadsheet, type PickedFile } from '@/services/device/spreadsheetPicker';
import { confirmImport, fetchImportPreview } from '@/services/entities/imports';
import { RequestFailure } from '@/services/sync/surroundings';
import { useSave } from '../core/useSave';
import { useShop } from '../core/useShop';

type Answers = Omit<ImportChoices, 'kind' | 'branchId'>;

export interface Importing extends Shown {
  busy: boolean;
  error: string | null;
  pickFile(): void;
  /** Reads the file again with these answers too. */
  answer(answers: Answers): void;
  confirm(): void;
}

interface Shown {
  file: PickedFile | null;
  answers: Answers;
  preview: ImportPreview | null;
}

export function useImport(kind: ImportKind, onImported: (result: ImportResult) => void): Importing {
  const branchId = useShop().branch.id;
  // They change together, so that what is confirmed is what is on the screen.
  const [shown, setShown] = useState<Shown>({ file: null, answers: {}, preview: null });
  const [fileFault, setFileFault] = useState<string | null>(null);
  const { run, busy, error } = useSave();
  const { file, answers } = shown;

  function send(task: () => Promise<void>): void {
    setFileFault(null);
    void run(() =>
      task().catch((thrown: unknown) => {
        const { reason, row } = (thrown instanceof RequestFailure && thrown.details) || {};
        if (!hasText(`imports.fileFaults.${reason}`)) throw thrown;
        const { rows, columns, fileMb } = IMPORT_LIMITS;
        setFileFault(
          tKey(`imports.fileFaults.${reason}`, {
            row: `${row}`,
            rows: `${rows}`,
            columns: `${columns}`,
            fileMb: `${fileMb}`,
          }),
        );
      }),
    );
  }

  async function read(picked: PickedFile, given: Answers): Promise<void> {
    setShown({ file: picked, answers: given, preview: await fetchImportPreview(picked, { kind, branchId, ...given }) });
  }

  // Outside `send`, since some browsers never say that their picker was closed.
  async function pickFile(): Promise<void> {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    send(() => {
      setShown({ file: picked, answers: {}, preview: null });
      return read(picked, {});
    });
  }

  return {
    ...shown,
    busy,
    error: fileFault ?? error,
    pickFile: () => void pickFile(),
    answer: (more) => file && send(() => read(file, { ...answers, ...more })),
    confirm: () => file && send(async () => onImported(await confirmImport(file, { kind, branchId, ...answers }))),
  };
}
