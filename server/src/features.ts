import { authFeature } from './auth/authFeature';
import { channelsFeature } from './channels/channelsFeature';
import { webchatFeature } from './channels/webchat/webchatFeature';
import { contactsFeature } from './contacts/contactsFeature';
import { flowsFeature } from './flows/flowsFeature';
import { housekeepingFeature } from './housekeeping';
import { inboxFeature } from './inbox/inboxFeature';
import { languageFeature } from './language/languageFeature';
import { mediaFeature } from './media/mediaFeature';
import type { Feature, Services } from './services';
import { teamFeature } from './team/teamFeature';

export const FEATURES: ((services: Services) => Feature)[] = [
  authFeature,
  teamFeature,
  inboxFeature,
  contactsFeature,
  flowsFeature,
  languageFeature,
  mediaFeature,
  channelsFeature,
  webchatFeature,
  housekeepingFeature,
];
