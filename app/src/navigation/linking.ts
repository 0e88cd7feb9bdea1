import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from './routes';

export const linking: LinkingOptions<Routes> = {
  prefixes: ['livechatcrm://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Inbox: 'inbox', Contacts: 'contacts', Settings: 'settings' } },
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
};
