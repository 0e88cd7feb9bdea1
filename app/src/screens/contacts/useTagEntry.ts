import { endpoints, tagBody, type Contact } from '@live-chat-crm/contract';
import { useRef, useState } from 'react';
import { explain, hasStatus } from '../../api';
import { call, findOrCreateTag, tagNamed, useTags } from '../../store';

const ALREADY_TAGGED = 'This contact already has this tag';

export interface TagEntry {
  text: string;
  setText: (text: string) => void;
  problem: string | undefined;
  busy: boolean;
  /** Adds the tag of this name, which is created in `color` if the workspace has none. */
  add: (name: string, color: string) => void;
}

/** The one field that picks or creates a contact's tag. What was typed stays until it has been added. */
export function useTagEntry(contact: Contact): TagEntry {
  const tags = useTags();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string>();
  const [adding, setAdding] = useState(0);
  const underWay = useRef(new Set<string>());
  const hasTag = (name: string): boolean => contact.tagIds.includes(tagNamed(tags, name)?.id ?? '');

  async function send(name: string, color: string): Promise<void> {
    try {
      const tag = await findOrCreateTag(name, color);
      await call(endpoints.tagContact, { params: { id: contact.id }, body: { tagId: tag.id } });
      setText((now) => (now === text ? '' : now));
    } catch (error) {
      setFailure(hasStatus(error, 409) ? ALREADY_TAGGED : explain(error));
    }
  }

  function add(name: string, color: string): void {
    if (name.trim() === '' || hasTag(name) || underWay.current.has(name)) return;
    const fault = tagBody.safeParse({ name }).error?.issues[0]?.message;
    setFailure(fault);
    if (fault) return;
    underWay.current.add(name);
    setAdding(underWay.current.size);
    void send(name, color).finally(() => {
      underWay.current.delete(name);
      setAdding(underWay.current.size);
    });
  }

  return {
    text,
    setText: (next) => {
      setText(next);
      setFailure(undefined);
    },
    problem: failure ?? (adding === 0 && hasTag(text) ? ALREADY_TAGGED : undefined),
    busy: adding > 0,
    add,
  };
}
