import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, type Channel, type ChannelType, type TransportInfo } from '@live-chat-crm/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { SaveBar } from '../../components/SaveBar';
import { useFinish } from '../../hooks/useFinish';
import { useSharedEdit } from '../../hooks/useSharedEdit';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { call } from '../../store';
import { Card, ChoiceRow, FormField, FormScroll, RowGroup, toast } from '../../ui';
import { changesIn, channelFormSchema, channelValues, sharedFields } from './channelForm';
import { announceStatus } from './ChannelStatus';
import { SettingInput } from './SettingInput';

interface Props {
  type: ChannelType;
  /** More than one are offered as a choice. */
  transports: [TransportInfo, ...TransportInfo[]];
  /** Left out, the form connects a new one. */
  channel?: Channel;
  above?: ReactNode;
  below?: ReactNode;
}

export function ChannelForm({ type, transports, channel, above, below }: Props): ReactElement {
  const navigation = useNavigation<ScreenProps<'ChannelEditor'>['navigation']>();
  const [transport, setTransport] = useState(transports[0]);
  const fields = transport.fields.filter(({ onlyFor }) => onlyFor?.includes(type) ?? true);
  const isLive = channel?.disconnected === false;
  const form = useForm({
    resolver: zodResolver(channelFormSchema(fields, isLive)),
    // Every transport's values are held, so that looking at another loses nothing.
    defaultValues: channelValues(
      type,
      transports.flatMap((one) => one.fields),
      channel,
    ),
  });
  const { isDirty } = form.formState;
  const finish = useFinish(isDirty);
  const changesToSave = useSharedEdit(form, {
    // A disconnection erases the settings, which the form keeps for connecting again.
    find: ({ channels }) => channels.find(({ id, disconnected }) => id === channel?.id && !disconnected),
    valuesOf: (stored) => channelValues(type, fields, stored),
    fields: sharedFields(fields),
  });

  const submission = useSubmit(form, async ({ label, settings }) => {
    if (!channel) {
      const created = await call(endpoints.createChannel, {
        body: { type, transport: transport.name, label, settings },
      });
      // A failed check heads the page that opens next.
      if (created.lastError === null) toast.success('Channel connected');
      return finish(() => navigation.replace('ChannelEditor', { channelId: created.id }));
    }
    const changed = await changesToSave();
    if (!changed) return;
    const body = { ...changesIn({ label, settings }, changed), ...(!isLive && { settings }) };
    const saved = await call(endpoints.updateChannel, { params: { id: channel.id }, body });
    form.reset(channelValues(type, fields, saved));
    announceStatus(saved, isLive ? 'Channel saved' : 'Channel connected');
  });

  return (
    <>
      <FormScroll>
        {above}
        {transports.length > 1 && (
          <RowGroup title="Connect through">
            {transports.map((one) => (
              <ChoiceRow
                key={one.name}
                title={one.label}
                hint={one.description}
                chosen={one.name === transport.name}
                onPress={() => setTransport(one)}
              />
            ))}
          </RowGroup>
        )}
        <Card title="Settings">
          <FormField control={form.control} name="label" label="Name" hint="What your team sees" autoComplete="off" />
          {fields.map((setting) => (
            <SettingInput key={setting.key} control={form.control} setting={setting} keepsSecrets={isLive} />
          ))}
        </Card>
        {below}
      </FormScroll>
      {(isDirty || !isLive) && (
        <SaveBar
          {...submission}
          saveTitle={isLive ? 'Save' : channel ? 'Reconnect' : 'Connect'}
          onCancel={() => (isLive ? form.reset() : navigation.goBack())}
        />
      )}
    </>
  );
}
