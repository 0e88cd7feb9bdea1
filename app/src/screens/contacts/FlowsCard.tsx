import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { OpenContact } from '../../store';
import { Button, Card, Skeleton, Text } from '../../ui';
import { SubscriptionItem } from './SubscriptionItem';

type Props = Pick<OpenContact, 'subscriptions' | 'loading'> & { contactId: string };

export function FlowsCard({ contactId, subscriptions, loading }: Props): ReactElement {
  const { navigate } = useNavigation();
  const subscribe = (): void => navigate('FlowPicker', { contactId });
  return (
    <Card
      title="Smart Flows"
      action={<Button title="Subscribe" icon={Plus} variant="soft" size="small" onPress={subscribe} />}
    >
      {subscriptions?.map((one) => (
        <SubscriptionItem key={one.id} subscription={one} />
      ))}
      {subscriptions?.length === 0 && <Text color="faintText">Not in any flow. Subscribe to start a follow-up.</Text>}
      {!subscriptions &&
        (loading ? <Skeleton height={20} /> : <Text color="faintText">Couldn’t load their flows.</Text>)}
    </Card>
  );
}
