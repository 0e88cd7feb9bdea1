import { endpoints, type SmartFlow } from '@live-chat-crm/contract';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useAttempt } from '../../hooks/useAttempt';
import { returnToContact } from '../../navigation/returnToContact';
import type { ScreenProps } from '../../navigation/routes';
import { call, useContact, useFlows, useMe } from '../../store';
import { Badge, EmptyView, FormScroll, Header, Screen, toast } from '../../ui';
import { FlowCard } from './FlowCard';

export function FlowPickerScreen({ navigation, route }: ScreenProps<'FlowPicker'>): ReactElement {
  const { contactId } = route.params;
  const { contact, subscriptions } = useContact(contactId);
  const flows = useFlows().filter(({ active }) => active);
  const isAdmin = useMe().role === 'admin';
  const { attempt } = useAttempt();

  async function start({ id: flowId, name }: SmartFlow, again: boolean): Promise<void> {
    if (again) await call(endpoints.restartSubscription, { params: { id: contactId, flowId } });
    else await call(endpoints.subscribe, { params: { id: contactId }, body: { flowId } });
    toast.success(`Subscribed to ${name}`);
    returnToContact(navigation, contactId);
  }

  function cardOf(flow: SmartFlow): ReactElement {
    const state = subscriptions?.find(({ flowId }) => flowId === flow.id)?.state;
    const finished = state === 'finished';
    return state && !finished ? (
      <FlowCard
        key={flow.id}
        flow={flow}
        label={`${flow.name}, subscribed`}
        badge={<Badge tone="success" icon={Check} title="Subscribed" />}
        onPress={() => toast.info(`Already subscribed to ${flow.name}`)}
      />
    ) : (
      <FlowCard
        key={flow.id}
        flow={flow}
        label={`${finished ? 'Restart' : 'Subscribe to'} ${flow.name}`}
        badge={finished && <Badge icon={RotateCcw} title="Run again" />}
        onPress={() => attempt(() => start(flow, finished))}
      />
    );
  }

  return (
    <Screen>
      <Header title="Choose a Smart Flow" subtitle={contact && `Starts now for ${contact.name}`} />
      <OfflineBanner />
      <FormScroll>
        {flows.map(cardOf)}
        {flows.length === 0 && (
          <EmptyView
            icon={Workflow}
            title="No active flows"
            message={
              isAdmin ? 'Create a flow, or switch one on.' : 'Ask an admin to create a flow, or to switch one on.'
            }
            action={isAdmin ? { title: 'Manage Smart Flows', onPress: () => navigation.navigate('Flows') } : undefined}
          />
        )}
      </FormScroll>
    </Screen>
  );
}
