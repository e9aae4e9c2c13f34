import type { ApiUser } from './apiUser';

/** Every row of a list route, page by page. */
export async function wholeList<Row>(client: ApiUser, path: string): Promise<Row[]> {
  const rows: Row[] = [];
  for (let after: string | null = ''; after !== null;) {
    const query: string = after ? `&after=${encodeURIComponent(after)}` : '';
    const { body } = await client.get<{ data: Row[]; next: string | null }>(`${path}?limit=500${query}`);
    rows.push(...body.data);
    after = body.next;
  }
  return rows;
}
