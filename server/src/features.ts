import { authFeature } from './auth/authFeature';
import { channelsFeature } from './channels/channelsFeature';
import { contactsFeature } from './contacts/contactsFeature';
import { housekeepingFeature } from './housekeeping';
import { inboxFeature } from './inbox/inboxFeature';
import { mediaFeature } from './media/mediaFeature';
import type { Feature, Services } from './services';
import { teamFeature } from './team/teamFeature';

export const FEATURES: ((services: Services) => Feature)[] = [
  authFeature,
  teamFeature,
  inboxFeature,
  contactsFeature,
  mediaFeature,
  channelsFeature,
  housekeepingFeature,
];
