import type { ChannelType } from '@live-chat-crm/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Inbox: undefined;
  Contacts: undefined;
  Settings: undefined;
};

/** `server` is in links that open the phone app, which may not know the address yet. */
export type OneTimeLinkParams = { code: string; server?: string };

/** Every screen but the tabs is pushed over them, so any screen can open any other and the tab bar is covered. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Conversation: { conversationId: string };
  Contact: { contactId: string };
  NewContact: undefined;
  FlowPicker: { contactId: string };
  MergeContact: { contactId: string };
  Tags: undefined;
  Flows: undefined;
  FlowEditor: { flowId?: string } | undefined;
  Channels: undefined;
  ChannelEditor: { channelId?: string; type?: ChannelType } | undefined;
  Profile: undefined;
  Team: undefined;
  Workspace: undefined;
  SignIn: undefined;
  Setup: OneTimeLinkParams;
  Invite: OneTimeLinkParams;
  ResetPassword: OneTimeLinkParams;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
