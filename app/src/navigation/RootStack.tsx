import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ChannelEditorScreen } from '../screens/channels/ChannelEditorScreen';
import { ChannelListScreen } from '../screens/channels/ChannelListScreen';
import { ContactScreen } from '../screens/contacts/ContactScreen';
import { MergeContactScreen } from '../screens/contacts/MergeContactScreen';
import { NewContactScreen } from '../screens/contacts/NewContactScreen';
import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import { FlowEditorScreen } from '../screens/flows/FlowEditorScreen';
import { FlowPickerScreen } from '../screens/flows/FlowPickerScreen';
import { FlowsScreen } from '../screens/flows/FlowsScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { WorkspaceScreen } from '../screens/settings/WorkspaceScreen';
import { InviteScreen } from '../screens/signIn/InviteScreen';
import { ResetPasswordScreen } from '../screens/signIn/ResetPasswordScreen';
import { SetupScreen } from '../screens/signIn/SetupScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { TagsScreen } from '../screens/tags/TagsScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { useSession } from '../store';
import { hideWhenCovered } from './coveredScreens';
import type { Routes } from './routes';
import { TabsNavigator } from './TabsNavigator';
import { useSignedInRole } from './useSignedInRole';

const Stack = createNativeStackNavigator<Routes>();

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On the web a covered screen is otherwise `display: none`, and a list with no height renders every row.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

/** A screen that the user may no longer see is dropped from the stack. A link opened before sign-in opens after it. */
export function RootStack(): ReactElement {
  const role = useSignedInRole();
  const sessionKey = useSession(({ status, client }) => `${status} ${client?.replica.state.me.id}`);
  return (
    <Stack.Navigator
      screenOptions={OPTIONS}
      screenLayout={hideWhenCovered}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {role === null && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {role !== null && (
        <Stack.Group navigationKey={sessionKey}>
          <Stack.Screen name="Tabs" component={TabsNavigator} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="Contact" component={ContactScreen} />
          <Stack.Screen name="NewContact" component={NewContactScreen} />
          <Stack.Screen name="FlowPicker" component={FlowPickerScreen} />
          <Stack.Screen name="Tags" component={TagsScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
        </Stack.Group>
      )}
      {role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="MergeContact" component={MergeContactScreen} />
          <Stack.Screen name="Channels" component={ChannelListScreen} />
          <Stack.Screen name="ChannelEditor" component={ChannelEditorScreen} />
          <Stack.Screen name="Flows" component={FlowsScreen} />
          <Stack.Screen name="FlowEditor" component={FlowEditorScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="Workspace" component={WorkspaceScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={sessionKey}>
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
