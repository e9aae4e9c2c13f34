import type { Rows } from '@butcher/domain';
import { useBooksStore } from '@/stores/booksStore';
import { fetchRecord } from './history';

const SOURCES = [
  'purchases',
  'batches',
  'conversions',
  'adjustments',
  'lots',
  'takes',
  'vanLoads',
  'orders',
  'sales',
  'returns',
] as const;
type Source = (typeof SOURCES)[number];
const FOLDERS = { takes: 'counts', vanLoads: 'van-loads' } as const;
type Renamed = keyof typeof FOLDERS;
export type RecordPage = `/${Exclude<Source, 'returns' | Renamed> | (typeof FOLDERS)[Renamed]}/${string}`;

/** A return has no page of its own: it shows on its sale's. */
function pageOf(source: Source, row: Rows[Source]): RecordPage {
  if (source === 'returns') return `/sales/${(row as Rows['returns']).saleId}`;
  return `/${source === 'takes' || source === 'vanLoads' ? FOLDERS[source] : source}/${row.id}`;
}

/** A ledger row names its record by id alone, and a "purchase" may be a batch, so the record is looked for. */
export async function findRecordPage(id: string): Promise<RecordPage> {
  for (const source of SOURCES) {
    const row = useBooksStore.getState().books?.tables[source].rows.get(id);
    if (row) return pageOf(source, row);
  }
  const searches = SOURCES.map(async (source) => pageOf(source, await fetchRecord(source, id)));
  // Everyone may read sales, so that search's failure is the one that names the cause.
  return Promise.any(searches).catch(() => searches[SOURCES.indexOf('sales')]!);
}
