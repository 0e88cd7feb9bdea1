import { CHANNEL_NAMES } from '@live-chat-crm/contract';
import type { Feature, Services } from '../../services';
import { insertChannel } from '../channelRecords';
import { webchatTransport } from './webchatTransport';

export function webchatFeature(services: Services): Feature {
  return {
    hooks: {
      // It needs no account anywhere, so a new workspace can take its first message at once.
      async workspaceCreated(tx) {
        const transport = webchatTransport.name;
        await insertChannel(services, tx, { type: 'webchat', label: CHANNEL_NAMES.webchat, transport, settings: {} });
      },
      // The visitor's other tabs show it too.
      messageArrived(tx, { conversation }) {
        if (conversation.channelType === 'webchat') tx.signal('visitors', conversation.id);
      },
    },
  };
}
