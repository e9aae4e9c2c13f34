import { useContext } from 'react';
import type { Failure } from '@/services/sync/syncEngine';
import { useBooksStore } from '@/stores/booksStore';
import { wordFacts, wordFailure } from '@/utils/wording';
import { StageContext } from './useShop';

/** Turns a refusal into a sentence in the user's language, with its product and figures. */
export function useFailureText(): (failure: Failure) => string {
  const formats = useContext(StageContext).shop?.formats;
  return ({ code, details = {} }) => {
    const product = useBooksStore.getState().books?.tables.products.rows.get(String(details.productId));
    return wordFailure(code, formats && wordFacts(details, formats, product), details.reason);
  };
}
