import { spacedPhone, type Contact } from '@live-chat-crm/contract';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { openLink } from '../../components/feedback';
import { space } from '../../theme';
import { Avatar, Card, Chip, Text } from '../../ui';

function mailLink(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

interface Props {
  contact: Contact;
  actions: ReactNode;
}

export function ContactSummary({ contact: { name, company, phone, email }, actions }: Props): ReactElement {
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
          {phone ? (
            <Chip
              icon={Phone}
              title={spacedPhone(phone)}
              label={`Call ${spacedPhone(phone)}`}
              onPress={() => openLink(`tel:${phone}`)}
            />
          ) : null}
          {email ? (
            <Chip icon={Mail} title={email} label={`Write to ${email}`} onPress={() => openLink(mailLink(email))} />
          ) : null}
        </ChipRow>
      ) : null}
      <View style={styles.actions}>{actions}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm },
  text: { alignSelf: 'stretch' },
  company: { marginTop: -space.xs },
  actions: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  reach: { alignSelf: 'stretch', justifyContent: 'center', marginHorizontal: -space.sm },
});
