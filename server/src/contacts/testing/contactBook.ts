import { endpoints, type BodyInput, type Contact, type QueryInput } from '@live-chat-crm/contract';
import type { ApiClient } from '../../testing/apiClient';

type Fields = Partial<BodyInput<typeof endpoints.createContact>>;

/** The workspace's contacts and tags, as one member works them. */
export function contactBook(client: ApiClient) {
  const read = (id: string) => client.call(endpoints.getContact, { params: { id } });
  return {
    read,
    create: (name: string, fields: Fields = {}) => client.call(endpoints.createContact, { body: { name, ...fields } }),
    /** Saves from a form that was opened on this copy. */
    trySave: ({ id, updatedAt }: Contact, fields: Fields) =>
      client.attempt(endpoints.updateContact, { params: { id }, body: { updatedAt, ...fields } }),
    edit: async (id: string, fields: Fields) =>
      client.call(endpoints.updateContact, {
        params: { id },
        body: { updatedAt: (await read(id)).updatedAt, ...fields },
      }),
    /** The names on every page. */
    async names(query: QueryInput<typeof endpoints.listContacts> = {}) {
      const names: string[] = [];
      let cursor: string | undefined;
      do {
        const page = await client.call(endpoints.listContacts, { query: { ...query, cursor } });
        names.push(...page.items.map(({ name }) => name));
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return names;
    },
    fieldNames: async () => (await client.call(endpoints.listFieldNames)).items,
    createTag: (name: string) => client.call(endpoints.createTag, { body: { name } }),
    tag: (id: string, tagId: string) => client.call(endpoints.tagContact, { params: { id }, body: { tagId } }),
    tagCounts: async () =>
      Object.fromEntries((await client.call(endpoints.listTags)).items.map((tag) => [tag.name, tag.contactCount])),
    merge: (id: string, sourceId: string) =>
      client.call(endpoints.mergeContacts, { params: { id }, body: { sourceId } }),
  };
}
