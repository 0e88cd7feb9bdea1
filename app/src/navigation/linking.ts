import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

const WEB_BASE = '/app';

export const linking: LinkingOptions<Routes> = {
  prefixes: ['livechatcrm://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Inbox: '', Contacts: 'contacts', Settings: 'settings' } },
      Conversation: 'conversations/:conversationId',
      NewContact: 'contacts/new',
      Contact: 'contacts/:contactId',
      FlowPicker: 'contacts/:contactId/flows',
      MergeContact: 'contacts/:contactId/merge',
      Tags: 'tags',
      Flows: 'flows',
      FlowEditor: 'flows/edit',
      Channels: 'channels',
      ChannelEditor: 'channels/edit',
      Profile: 'profile',
      Team: 'team',
      Workspace: 'workspace',
      SignIn: 'sign-in',
      Setup: 'setup',
      Invite: 'invite',
      ResetPassword: 'reset',
    },
  },
  getStateFromPath: (path, config) => getStateFromPath(path.replace(new RegExp(`^${WEB_BASE}\\b`), ''), config),
  getPathFromState: (state, config) => WEB_BASE + getPathFromState(state, config),
};
