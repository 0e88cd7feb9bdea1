import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchableList } from '../../components/SearchableList';
import type { ScreenProps } from '../../navigation/routes';
import { useFlows } from '../../store';
import { Badge, EmptyView, FormScroll, Header, IconButton, Screen } from '../../ui';
import { SuspendedFlowsNotice } from '../settings/SuspendedFlowsNotice';
import { FlowCard } from './FlowCard';

export function FlowsScreen({ navigation }: ScreenProps<'Flows'>): ReactElement {
  const flows = useFlows();
  const create = (): void => navigation.navigate('FlowEditor');
  const empty = (
    <EmptyView
      icon={Workflow}
      title="No flows yet"
      message="A flow sends messages, waits and adds tags by itself."
      action={{ title: 'Create a flow', onPress: create }}
    />
  );
  return (
    <Screen>
      <Header
        title="Smart Flows"
        actions={<IconButton icon={Plus} label="New flow" fill="accent" onPress={create} />}
      />
      <OfflineBanner />
      <FormScroll>
        <SuspendedFlowsNotice />
        <SearchableList items={flows} noun="flow" empty={empty}>
          {(shown) =>
            shown.map((flow) => (
              <FlowCard
                key={flow.id}
                flow={flow}
                label={`${flow.name}, ${flow.active ? 'active' : 'off'}`}
                badge={flow.active ? <Badge tone="success" title="Active" /> : <Badge title="Off" />}
                onPress={() => navigation.navigate('FlowEditor', { flowId: flow.id })}
              />
            ))
          }
        </SearchableList>
      </FormScroll>
    </Screen>
  );
}
