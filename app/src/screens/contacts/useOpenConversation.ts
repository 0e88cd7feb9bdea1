import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../navigation/routes';

/** Goes back to the conversation that the contact was opened from, rather than piling up a second copy of it. */
export function useOpenConversation(): (conversationId: string) => void {
  const navigation = useNavigation<ScreenProps<'Contact'>['navigation']>();
  return (conversationId) => {
    const under = navigation.getState().routes.at(-2)?.params;
    if (under && 'conversationId' in under && under.conversationId === conversationId) navigation.goBack();
    else navigation.push('Conversation', { conversationId });
  };
}
