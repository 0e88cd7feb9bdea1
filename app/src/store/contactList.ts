import { endpoints, foldForSearch, matchesSearch, type Contact, type Page } from '@live-chat-crm/contract';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDebounced } from '../hooks/useDebounced';
import { useCachedContacts } from './contacts';
import { call, onFrame } from './session';
import { useFetched } from './useFetched';
import type { Load } from './useLoad';
import { usePager, type Pager } from './usePager';
import { useIsOffline } from './useSynced';

const SEARCH_DELAY_MS = 100;

interface ContactList extends Load {
  rows: Contact[];
  hasMore: boolean;
  more: Pager;
}

/** Contacts that changed while the list was open, by id. */
function useChangedContacts(): Record<string, Contact> {
  const [changed, setChanged] = useState<Record<string, Contact>>({});
  useEffect(
    () =>
      onFrame((frame) => {
        if (frame.type === 'contact.updated') setChanged((held) => ({ ...held, [frame.contact.id]: frame.contact }));
        else if (frame.type === 'reset') setChanged({});
      }),
    [],
  );
  return changed;
}

/** Lays newer copies over the server's rows. One that sorts past the last row waits for its page. */
function withNewer(listed: Page<Contact>, copies: Contact[], belongs: (contact: Contact) => boolean): Contact[] {
  const newest = new Map(listed.items.map((contact) => [contact.id, contact]));
  for (const copy of copies) if (copy.revision > (newest.get(copy.id)?.revision ?? -1)) newest.set(copy.id, copy);
  const fromServer = new Set(listed.items);
  const end = listed.nextCursor === null ? null : foldForSearch(listed.items.at(-1)?.name ?? '');
  return [...newest.values()]
    .map((contact) => ({ contact, key: foldForSearch(contact.name) }))
    .filter(({ contact, key }) => fromServer.has(contact) || (belongs(contact) && (end === null || key <= end)))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ contact }) => contact);
}

/** Contacts by name, a page at a time and live. Until the server answers, it lists those on this device. */
export function useContactList(search: string, tagId?: string): ContactList {
  const typed = search.trim();
  const q = useDebounced(typed, typed === '' ? 0 : SEARCH_DELAY_MS);
  const readPage = useCallback(
    (cursor?: string) => call(endpoints.listContacts, { query: { q: q || undefined, tagId, cursor } }),
    [q, tagId],
  );
  const { data: first, ...load } = useFetched(readPage);
  const [grown, setGrown] = useState<{ first: unknown; listed: Page<Contact> }>();
  const listed = grown && grown.first === first ? grown.listed : first;

  const more = usePager(
    useCallback(async () => {
      if (!listed?.nextCursor) return;
      const page = await readPage(listed.nextCursor);
      setGrown({ first, listed: { ...page, items: [...listed.items, ...page.items] } });
    }, [first, listed, readPage]),
  );

  const offline = useIsOffline();
  const cached = useCachedContacts();
  const changed = useChangedContacts();
  const rows = useMemo(() => {
    const belongs = ({ name, phone, email, company, tagIds, mergedIntoId }: Contact): boolean =>
      mergedIntoId === null &&
      (tagId === undefined || tagIds.includes(tagId)) &&
      matchesSearch(q, [name, phone ?? '', email ?? '', company ?? '']);
    const page = { items: listed?.items ?? [], nextCursor: offline ? null : (listed?.nextCursor ?? null) };
    return withNewer(page, [...cached, ...Object.values(changed)], belongs);
  }, [listed, offline, cached, changed, q, tagId]);

  return { ...load, rows, more, hasMore: !offline && Boolean(listed?.nextCursor) };
}
