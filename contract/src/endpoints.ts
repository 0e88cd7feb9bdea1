import { channelEndpoints } from './channels';
import { contactEndpoints } from './contacts';
import { conversationEndpoints } from './conversations';
import { flowEndpoints } from './flows';
import { languageEndpoints } from './language';
import { messageEndpoints } from './messages';
import { tagEndpoints } from './tags';
import { teamEndpoints } from './team';

export const endpoints = {
  ...teamEndpoints,
  ...channelEndpoints,
  ...conversationEndpoints,
  ...messageEndpoints,
  ...contactEndpoints,
  ...tagEndpoints,
  ...flowEndpoints,
  ...languageEndpoints,
};
