import type { ImportChoices } from '@butcher/domain';

/** The body of `POST /imports/preview` and `POST /imports`. */
export function importForm(file: string | Uint8Array, { columns, ...choices }: ImportChoices): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(choices)) form.append(name, value);
  if (columns) form.append('columns', JSON.stringify(columns));
  form.append('file', new Blob([typeof file === 'string' ? file : new Uint8Array(file)]), 'list');
  return form;
}
