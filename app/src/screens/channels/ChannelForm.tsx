import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, type Channel, type ChannelType, type TransportInfo } from '@live-chat-crm/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { SaveBar } from '../../components/SaveBar';
import { useFinish } from '../../hooks/useFinish';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { call } from '../../store';
import { Card, FormField, FormScroll } from '../../ui';
import { channelFormSchema, channelValues } from './channelForm';
import { announceStatus } from './ChannelStatus';
import { SettingInput } from './SettingInput';

interface Props {
  type: ChannelType;
  transport: TransportInfo;
  /** Left out, the form connects a new one. */
  channel?: Channel;
  above: ReactNode;
  below?: ReactNode;
}

export function ChannelForm({ type, transport, channel, above, below }: Props): ReactElement {
  const navigation = useNavigation<ScreenProps<'ChannelEditor'>['navigation']>();
  const fields = transport.fields.filter(({ onlyFor }) => onlyFor?.includes(type) ?? true);
  const isLive = channel?.disconnected === false;
  const form = useForm({
    resolver: zodResolver(channelFormSchema(fields, isLive)),
    defaultValues: channelValues(type, fields, channel),
  });
  const { isDirty, dirtyFields } = form.formState;
  const finish = useFinish(isDirty);

  const submission = useSubmit(form, async ({ label, settings }) => {
    if (!channel) {
      const created = await call(endpoints.createChannel, {
        body: { type, transport: transport.name, label, settings },
      });
      announceStatus(created, 'Channel connected');
      return finish(() => navigation.replace('ChannelEditor', { channelId: created.id }));
    }
    // Sending settings makes the channel connect again, which a new name does not call for.
    const reconnects = !isLive || Object.values(dirtyFields.settings ?? {}).some(Boolean);
    const body = { label, ...(reconnects && { settings }) };
    const saved = await call(endpoints.updateChannel, { params: { id: channel.id }, body });
    form.reset(channelValues(type, fields, saved));
    announceStatus(saved, isLive ? 'Channel saved' : 'Channel connected');
  });

  return (
    <>
      <FormScroll>
        {above}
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
