import { findRecordPage, type RecordPage } from '@/services/entities/recordPages';
import type { Loadable } from '../core/useHistory';
import { useServerAnswer } from '../core/useServerAnswer';

export function useRecordPage(id: string): Loadable & { answer: RecordPage | undefined } {
  return useServerAnswer({ queryKey: ['recordPage', id], queryFn: () => findRecordPage(id) });
}
