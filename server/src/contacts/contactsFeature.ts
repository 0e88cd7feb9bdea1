import { endpoints, type Contact } from '@live-chat-crm/contract';
import type { Caller } from '../auth/sessions';
import { wholeList } from '../db/paging';
import type { ContactRow } from '../db/tables';
import type { Tx } from '../db/tx';
import { ApiError } from '../http/apiError';
import type { Router } from '../http/router';
import { idFrames, recordFrames } from '../realtime/frameSource';
import type { Feature, Services } from '../services';
import { listContacts } from './contactList';
import { loadContacts, requireContact, requireContactRow, withTags } from './contacts';
import { createContact, saveContact } from './editing';
import { listFieldNames } from './fieldNames';
import { mergeContacts, previewMerge, requirePair } from './merging';
import { addTag, removeTag } from './tagging';
import { changeTag, createTag, deleteTag, listTags, requireTag, toTag } from './tags';

/** Flows and tags may change a contact after its fields are written, so a write's reply is read afresh. */
async function currentContact({ db, workspaceId }: Tx, id: string): Promise<Contact> {
  return withTags(db, await requireContact(db, workspaceId, id));
}

function contactRoutes(router: Router, services: Services): void {
  const { database } = services;
  const { read } = database;

  function change(
    { workspaceId }: Caller,
    id: string,
    work: (tx: Tx, contact: ContactRow) => Promise<unknown>,
  ): Promise<Contact> {
    return database.write(workspaceId, async (tx) => {
      await work(tx, await requireContact(tx.db, workspaceId, id));
      return currentContact(tx, id);
    });
  }

  router.handle(endpoints.listContacts, ({ caller, query }) => listContacts(read, caller.workspaceId, query));
  router.handle(endpoints.listFieldNames, async ({ caller }) =>
    wholeList(await listFieldNames(read, caller.workspaceId)),
  );
  router.handle(endpoints.getContact, async ({ caller, params }) =>
    withTags(read, await requireContactRow(read, caller.workspaceId, params.id)),
  );
  router.handle(endpoints.createContact, ({ caller, body }) =>
    database.write(caller.workspaceId, async (tx) => currentContact(tx, (await createContact(services, tx, body)).id)),
  );
  router.handle(endpoints.updateContact, ({ caller, params, body }) =>
    database.write(caller.workspaceId, async (tx) =>
      withTags(tx.db, await saveContact(tx, await requireContact(tx.db, tx.workspaceId, params.id), body)),
    ),
  );
  router.handle(endpoints.tagContact, ({ caller, params, body }) =>
    change(caller, params.id, async (tx, contact) => {
      const tag = await requireTag(tx, body.tagId);
      if (!(await addTag(tx, contact, tag.id)))
        throw new ApiError('conflict', `This contact already has the tag "${tag.name}"`);
    }),
  );
  router.handle(endpoints.untagContact, ({ caller, params }) =>
    change(caller, params.id, (tx, contact) => removeTag(tx, contact, params.tagId)),
  );
  router.handle(endpoints.previewMerge, async ({ caller, params, query }) =>
    previewMerge(read, await requirePair(read, caller.workspaceId, params.id, query.sourceId)),
  );
  router.handle(endpoints.mergeContacts, ({ caller, params, body }) =>
    database.write(caller.workspaceId, async (tx) => {
      await mergeContacts(services, tx, await requirePair(tx.db, tx.workspaceId, params.id, body.sourceId));
      return currentContact(tx, params.id);
    }),
  );
}

function tagRoutes(router: Router, { database }: Services): void {
  router.handle(endpoints.listTags, ({ caller, query }) => listTags(database.read, caller.workspaceId, query));
  router.handle(endpoints.createTag, ({ caller, body }) =>
    database.write(caller.workspaceId, async (tx) => toTag(await createTag(tx, body))),
  );
  router.handle(endpoints.updateTag, ({ caller, params, body }) =>
    database.write(caller.workspaceId, async (tx) => toTag(await changeTag(tx, await requireTag(tx, params.id), body))),
  );
  router.handle(endpoints.deleteTag, ({ caller, params }) => deleteTag(database, caller.workspaceId, params.id));
}

export function contactsFeature(services: Services): Feature {
  const { read } = services.database;
  return {
    routes(router) {
      contactRoutes(router, services);
      tagRoutes(router, services);
    },
    frames: [
      recordFrames(
        'contact.updated',
        (ids) => loadContacts(read, ids),
        (contact, seq) => ({ type: 'contact.updated', seq, contact }),
      ),
      recordFrames(
        'tag.updated',
        (ids) => read.selectFrom('tags').selectAll().where('id', 'in', ids).execute(),
        (tag, seq) => ({ type: 'tag.updated', seq, tag: toTag(tag) }),
      ),
      idFrames('tag.removed', (tagId, seq) => ({ type: 'tag.removed', seq, tagId })),
    ],
  };
}
