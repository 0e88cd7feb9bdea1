import { recordFrames } from '../realtime/frameSource';
import type { Feature, Services } from '../services';
import { toContacts } from './contacts';

export function contactsFeature({ database: { read } }: Services): Feature {
  return {
    frames: [
      recordFrames(
        'contact.updated',
        async (ids) => toContacts(read, await read.selectFrom('contacts').selectAll().where('id', 'in', ids).execute()),
        (contact, seq) => ({ type: 'contact.updated', seq, contact }),
      ),
    ],
  };
}
