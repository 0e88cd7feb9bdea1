import { spacedPhone, type Contact } from '@live-chat-crm/contract';
import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TagLine } from '../../components/TagChip';
import { useTagsById } from '../../store';
import { radii, space, themedStyles } from '../../theme';
import { Avatar, Icon, Tappable, Text } from '../../ui';

function Fact({ icon, text }: { icon: LucideIcon; text: string | null }): ReactElement | null {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={13} color="faintText" />
      <Text variant="hint" color="secondText" numberOfLines={1} style={styles.grow}>
        {text}
      </Text>
    </View>
  );
}

interface Props {
  contact: Contact;
  onPress: (contact: Contact) => void;
}

export const ContactRow = memo(function ContactRow({ contact, onPress }: Props): ReactElement {
  const { name, company, email } = contact;
  const phone = contact.phone && spacedPhone(contact.phone);
  const styles = useStyles();
  const tags = useTagsById(contact.tagIds);
  const tagged = tags.length > 0 && `tagged ${tags.map((tag) => tag.name).join(', ')}`;
  return (
    <Tappable
      testID="contact-row"
      label={[name, company, phone, email, tagged].filter(Boolean).join(', ')}
      onPress={() => onPress(contact)}
      style={styles.card}
    >
      <Avatar name={name} />
      <View style={[styles.grow, styles.texts]}>
        <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
          {name}
          {company ? <Text variant="preview" color="faintText">{` · ${company}`}</Text> : null}
        </Text>
        <Fact icon={Phone} text={phone} />
        <Fact icon={Mail} text={email} />
        <TagLine tags={tags} />
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: 10,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  grow: { flex: 1 },
  // A right-to-left name stays beside its avatar.
  name: { textAlign: 'left' },
  texts: { gap: space.xxs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
