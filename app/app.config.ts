import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Live Chat CRM',
  slug: 'live-chat-crm',
  scheme: 'livechatcrm',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
