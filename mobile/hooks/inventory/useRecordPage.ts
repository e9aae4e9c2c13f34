import { useQuery } from '@tanstack/react-query';
import { failureOf } from '@/services/core/http';
import { findRecordPage, type RecordPage } from '@/services/entities/recordPages';
import { useFailureText } from '../core/useFailureText';
import type { Loadable } from '../core/useHistory';

export function useRecordPage(id: string): Loadable & { page: RecordPage | undefined } {
  const failureText = useFailureText();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['recordPage', id],
    queryFn: () => findRecordPage(id),
  });
  return {
    page: data,
    loading: isPending,
    error: error && failureText(failureOf(error)),
    reload: () => void refetch(),
  };
}
