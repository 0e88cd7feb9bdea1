import { LIMITS, type Page, type PageQuery } from '@live-chat-crm/contract';

/** Reads a list to its end: `readAllPages((query) => call(endpoints.listTags, { query }))`. */
export async function readAllPages<Item>(readPage: (query: PageQuery) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ cursor, limit: LIMITS.pageMax });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
