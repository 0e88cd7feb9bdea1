import type { Contact } from '@live-chat-crm/contract';
import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { space } from '../../theme';
import { Avatar, Card, Chip, Text, toast } from '../../ui';

function Reach({
  icon,
  verb,
  address,
  url,
}: {
  icon: LucideIcon;
  verb: string;
  address: string;
  url: string;
}): ReactElement {
  const open = (): void => void Linking.openURL(url).catch(() => toast.error('No app on this device can open it'));
  return <Chip icon={icon} title={address} label={`${verb} ${address}`} onPress={open} />;
}

export function ContactSummary({ contact: { name, company, phone, email } }: { contact: Contact }): ReactElement {
  return (
    <Card style={styles.card}>
      <Avatar name={name} size={72} />
      <Text variant="title" centered selectable style={styles.text}>
        {name}
      </Text>
      {company ? (
        <Text color="secondText" centered style={[styles.text, styles.company]}>
          {company}
        </Text>
      ) : null}
      {phone || email ? (
        <ChipRow style={styles.reach}>
          {phone ? <Reach icon={Phone} verb="Call" address={phone} url={`tel:${phone}`} /> : null}
          {email ? (
            <Reach
              icon={Mail}
              verb="Write to"
              address={email}
              url={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}
            />
          ) : null}
        </ChipRow>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm },
  text: { alignSelf: 'stretch' },
  company: { marginTop: -space.xs },
  reach: { alignSelf: 'stretch', justifyContent: 'center' },
});
