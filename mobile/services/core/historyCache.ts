import { QueryClient } from '@tanstack/react-query';

/** What was read from the server's history. A failure shows at once, with a button to try again. */
export const historyCache = new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });
