import { endpoints, type SmartFlow } from '@live-chat-crm/contract';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Workflow from 'lucide-react-native/icons/workflow';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchableList } from '../../components/SearchableList';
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
  const { attempt, busy } = useAttempt();
  const [chosenId, setChosenId] = useState<string>();

  async function start({ id: flowId, name }: SmartFlow, again: boolean): Promise<void> {
    setChosenId(flowId);
    if (again) await call(endpoints.restartSubscription, { params: { id: contactId, flowId } });
    else await call(endpoints.subscribe, { params: { id: contactId }, body: { flowId } });
    toast.success(`Subscribed to ${name}`);
    returnToContact(navigation, contactId);
  }

  function cardOf(flow: SmartFlow): ReactElement {
    const state = subscriptions?.find(({ flowId }) => flowId === flow.id)?.state;
    const finished = state === 'finished';
    if (state && !finished) {
      return (
        <FlowCard
          key={flow.id}
          flow={flow}
          label={`${flow.name}, subscribed`}
          badge={<Badge tone="success" icon={Check} title="Subscribed" />}
          onPress={() => toast.info(`Already subscribed to ${flow.name}`)}
        />
      );
    }
    const offer = finished ? { icon: RotateCcw, title: 'Run again' } : { icon: Plus, title: 'Subscribe' };
    return (
      <FlowCard
        key={flow.id}
        flow={flow}
        label={`${finished ? 'Restart' : 'Subscribe to'} ${flow.name}`}
        badge={<Badge tone="accent" {...(busy && flow.id === chosenId ? { title: 'Starting…' } : offer)} />}
        disabled={busy}
        onPress={() => attempt(() => start(flow, finished))}
      />
    );
  }

  const empty = (
    <EmptyView
      icon={Workflow}
      title="No active flows"
      message={isAdmin ? 'Create a flow, or switch one on.' : 'Ask an admin to create a flow, or to switch one on.'}
      action={isAdmin ? { title: 'Manage Smart Flows', onPress: () => navigation.navigate('Flows') } : undefined}
    />
  );

  return (
    <Screen>
      <Header title="Choose a Smart Flow" subtitle={contact && `Starts now for ${contact.name}`} />
      <OfflineBanner />
      <FormScroll>
        <SearchableList items={flows} noun="flow" empty={empty}>
          {(shown) => shown.map(cardOf)}
        </SearchableList>
      </FormScroll>
    </Screen>
  );
}
