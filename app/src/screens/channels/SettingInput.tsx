import type { SettingField } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { space } from '../../theme';
import { Chip, FormField, Labelled, SwitchRow } from '../../ui';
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
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <Labelled label={label} error={fieldState.error?.message} hint={hint}>
            <ChipRow role="radiogroup" aria-label={label}>
              {choices.map(({ value, label: title }) => (
                <Chip
                  key={value}
                  role="radio"
                  title={title}
                  selected={value === field.value}
                  onPress={() => field.onChange(value)}
                />
              ))}
            </ChipRow>
          </Labelled>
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
});
