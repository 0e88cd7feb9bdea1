import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BlockedAlertsNotice } from '../components/BlockedAlertsNotice';
import { ContactsTab } from '../screens/contacts/ContactsTab';
import { InboxTab } from '../screens/inbox/InboxTab';
import { SettingsTab } from '../screens/settings/SettingsTab';
import { hideWhenCovered } from './coveredScreens';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabsNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => (
        <>
          <BlockedAlertsNotice />
          <TabBar {...props} />
        </>
      )}
      screenLayout={hideWhenCovered}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Inbox" component={InboxTab} />
      <Tabs.Screen name="Contacts" component={ContactsTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
