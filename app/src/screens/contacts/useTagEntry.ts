import { endpoints, tagBody, tagKey, type Contact, type Tag } from '@live-chat-crm/contract';
import { useRef, useState } from 'react';
import { explain, hasStatus } from '../../api';
import { call, findOrCreateTag, tagNamed, useTags } from '../../store';
import { toast } from '../../ui';

const ALREADY_TAGGED = 'This contact already has this tag';

interface TagEntry {
  text: string;
  setText: (text: string) => void;
  problem: string | undefined;
  /** Whether the tag of this name is on its way on or off. */
  isPending: (name: string) => boolean;
  /** Adds the tag that the text names, which is created in `color` if the workspace has none. */
  addTyped: (color: string) => void;
  add: (tag: Tag) => void;
  remove: (tag: Tag) => void;
}

/** Adds and removes a contact's tags. What was typed stays until it has been added. */
export function useTagEntry(contact: Contact): TagEntry {
  const tags = useTags();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string>();
  const [pending, setPending] = useState<string[]>([]);
  const underWay = useRef(new Set<string>());
  const name = text.trim();
  const isPending = (one: string): boolean => pending.includes(tagKey(one));
  const isOnContact = contact.tagIds.includes(tagNamed(tags, name)?.id ?? '');

  function change(tagName: string, work: () => Promise<unknown>, fail: (reason: string) => void): void {
    const key = tagKey(tagName);
    if (underWay.current.has(key)) return;
    setFailure(undefined);
    setPending([...underWay.current.add(key)]);
    work()
      .catch((error: unknown) => fail(explain(error)))
      .finally(() => {
        underWay.current.delete(key);
        setPending([...underWay.current]);
      });
  }

  async function attach({ id: tagId }: Tag): Promise<void> {
    const params = { id: contact.id };
    await call(endpoints.tagContact, { params, body: { tagId } }).catch((error: unknown) => {
      // A teammate was quicker, or the reply to an earlier try was lost.
      if (!hasStatus(error, 409)) throw error;
      return call(endpoints.getContact, { params });
    });
  }

  async function attachAndClear(tag: Tag): Promise<void> {
    await attach(tag);
    setText((now) => (now === text ? '' : now));
  }

  function addTyped(color: string): void {
    if (name === '' || isOnContact) return;
    const fault = tagBody.safeParse({ name }).error?.issues[0]?.message;
    if (fault) setFailure(fault);
    else change(name, async () => attachAndClear(await findOrCreateTag(name, color)), setFailure);
  }

  function add(tag: Tag, work: typeof attach): void {
    const fail = (detail: string): void => toast.error(`Couldn't add “${tag.name}”`, { detail });
    change(tag.name, () => work(tag), fail);
  }

  function remove(tag: Tag): void {
    async function detach(): Promise<void> {
      await call(endpoints.untagContact, { params: { id: contact.id, tagId: tag.id } });
      toast.info(`Removed “${tag.name}”`, { action: { title: 'Undo', onPress: () => add(tag, attach) } });
    }
    change(tag.name, detach, (detail) => toast.error(`Couldn't remove “${tag.name}”`, { detail }));
  }

  return {
    text,
    setText: (next) => {
      setText(next);
      setFailure(undefined);
    },
    problem: failure ?? (isOnContact && !isPending(name) ? ALREADY_TAGGED : undefined),
    isPending,
    addTyped,
    add: (tag) => add(tag, attachAndClear),
    remove,
  };
}
