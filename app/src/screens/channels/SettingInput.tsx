import type { SettingField } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { ErrorText, FormField, SegmentedTabs, SwitchRow, Text } from '../../ui';
import type { ChannelControl } from './channelForm';

interface Props {
  control: ChannelControl;
  setting: SettingField;
  keepsSecrets: boolean;
}

const KEYPADS = { text: 'text', secret: 'text', url: 'url', number: 'numeric', list: 'url' } as const;

/** One input of a transport's form, as the server describes it. */
export function SettingInput({ control, setting, keepsSecrets }: Props): ReactElement {
  const { key, label, kind, hint, optional, choices = [] } = setting;
  const name = `settings.${key}` as const;

  if (kind === 'switch') {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <SwitchRow
            title={label}
            hint={hint}
            value={field.value === true}
            onChange={field.onChange}
            style={styles.flush}
          />
        )}
      />
    );
  }
  if (kind === 'choice') {
    const segments = choices.map(({ value, label: title }) => ({ value, title }));
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <View style={styles.choice}>
            <Text variant="label" color="secondText" aria-hidden>
              {label}
            </Text>
            <SegmentedTabs
              role="radio"
              label={label}
              segments={segments}
              value={String(field.value)}
              onChange={field.onChange}
            />
            <ErrorText>{fieldState.error?.message}</ErrorText>
            {hint ? (
              <Text variant="hint" color="faintText">
                {hint}
              </Text>
            ) : null}
          </View>
        )}
      />
    );
  }
  const isKept = kind === 'secret' && keepsSecrets;
  return (
    <FormField
      control={control}
      name={name}
      label={label}
      hint={hint}
      placeholder={isKept ? 'Leave blank to keep it' : optional ? 'Optional' : undefined}
      inputMode={KEYPADS[kind]}
      multiline={kind === 'list'}
      secureTextEntry={kind === 'secret'}
      // Plain "off" lets a browser fill in the admin's own password.
      autoComplete={kind === 'secret' ? 'one-time-code' : 'off'}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0, paddingVertical: space.xxs },
  choice: { gap: space.xs },
});
