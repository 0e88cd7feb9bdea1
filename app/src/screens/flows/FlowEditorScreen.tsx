import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, type SmartFlow } from '@live-chat-crm/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { MissingRecord } from '../../components/MissingRecord';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SaveBar } from '../../components/SaveBar';
import { useCreateOnce } from '../../hooks/useCreateOnce';
import { useFinish } from '../../hooks/useFinish';
import { useSharedEdit } from '../../hooks/useSharedEdit';
import { useSubmit } from '../../hooks/useSubmit';
import { pick } from '../../lib/changes';
import type { ScreenProps } from '../../navigation/routes';
import { call, useFlows } from '../../store';
import { Card, ChoiceRow, FormField, FormScroll, Header, RowGroup, Screen, SwitchRow, toast } from '../../ui';
import { FLOW_FIELDS, flowFormSchema, flowValues, type FlowControl } from './flowForm';
import { StepsEditor } from './StepsEditor';

const TRIGGERS = [
  { type: 'manual', title: 'By hand only', hint: 'When an agent subscribes a contact' },
  { type: 'newContact', title: 'On a new contact', hint: 'For everyone added from now on' },
  { type: 'keyword', title: 'On a keyword', hint: 'When a customer’s message has one' },
] as const;

function Behaviour({ control }: { control: FlowControl }): ReactElement {
  const active = useController({ control, name: 'active' }).field;
  const stopOnReply = useController({ control, name: 'stopOnReply' }).field;
  const trigger = useController({ control, name: 'trigger' }).field;
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Active"
          hint="When off, its subscribers are held"
          value={active.value}
          onChange={active.onChange}
        />
        <SwitchRow
          title="Stop on reply"
          hint="Ends for a customer who writes back"
          value={stopOnReply.value}
          onChange={stopOnReply.onChange}
        />
      </RowGroup>
      <RowGroup title="Starts">
        {TRIGGERS.map(({ type, ...texts }) => (
          <ChoiceRow key={type} {...texts} chosen={type === trigger.value} onPress={() => trigger.onChange(type)} />
        ))}
      </RowGroup>
      {trigger.value === 'keyword' && (
        <FormField
          control={control}
          name="keywords"
          label="Keywords"
          variant="raised"
          placeholder="price, free trial"
          hint="Separate them with commas. Whole words match, in any case."
          autoCapitalize="none"
        />
      )}
    </>
  );
}

function FlowForm({ flow }: { flow?: SmartFlow }): ReactElement {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(flowFormSchema), defaultValues: flowValues(flow) });
  const { control, formState } = form;
  const finish = useFinish(formState.isDirty);
  const createOnce = useCreateOnce();
  const changesToSave = useSharedEdit(form, {
    find: ({ flows }) => flows.find(({ id }) => id === flow?.id),
    valuesOf: flowValues,
    fields: FLOW_FIELDS,
  });
  const submission = useSubmit(form, async (body) => {
    if (flow) {
      const changed = await changesToSave();
      if (!changed) return;
      await call(endpoints.updateFlow, { params: { id: flow.id }, body: pick(body, changed) });
    } else {
      await createOnce(
        (id) => call(endpoints.createFlow, { body: { ...body, id } }),
        ({ id }) => call(endpoints.updateFlow, { params: { id }, body }),
      );
    }
    toast.success('Flow saved');
    finish(() => navigation.goBack());
  });
  const stepProblem = formState.errors.steps ? 'A step is incomplete. Its card says what it needs' : undefined;

  return (
    <>
      <FormScroll>
        <Card>
          <FormField control={control} name="name" label="Name" autoFocus={!flow} />
          <FormField
            control={control}
            name="description"
            label="Description"
            placeholder="Agents read this when they pick a flow"
            multiline
          />
        </Card>
        <Behaviour control={control} />
        <StepsEditor control={control} getValues={form.getValues} />
      </FormScroll>
      <SaveBar {...submission} problem={submission.problem ?? stepProblem} onCancel={() => navigation.goBack()} />
    </>
  );
}

export function FlowEditorScreen({ route }: ScreenProps<'FlowEditor'>): ReactElement {
  const flowId = route.params?.flowId;
  const flow = useFlows().find(({ id }) => id === flowId);
  return (
    <Screen>
      <Header title={flowId ? 'Edit flow' : 'New flow'} />
      <OfflineBanner />
      {flowId && !flow ? <MissingRecord kind="flow" /> : <FlowForm key={flowId} flow={flow} />}
    </Screen>
  );
}
