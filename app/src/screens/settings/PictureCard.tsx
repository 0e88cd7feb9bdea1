import { endpoints } from '@live-chat-crm/contract';
import ImageUp from 'lucide-react-native/icons/image-up';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseImage } from '../../components/chooseImage';
import { UserAvatar } from '../../components/UserAvatar';
import { useAttempt } from '../../hooks/useAttempt';
import type { PickedImage } from '../../native/images';
import { asUploadFile } from '../../native/uploadFile';
import { call, useMe } from '../../store';
import { space } from '../../theme';
import { Button, Card, Text } from '../../ui';

async function savePicture(image: PickedImage | null): Promise<void> {
  const upload = image && (await call(endpoints.uploadImage, { file: await asUploadFile(image) }));
  await call(endpoints.updateMe, { body: { avatarId: upload?.id ?? null } });
}

export function PictureCard(): ReactElement {
  const me = useMe();
  const { attempt, busy } = useAttempt();

  async function choose(): Promise<void> {
    const image = await chooseImage('library', { square: true, longestSide: 1024 });
    if (image) attempt(() => savePicture(image));
  }

  return (
    <Card style={styles.card}>
      <UserAvatar user={me} size={72} />
      <View style={styles.texts}>
        <Text variant="title" centered>
          {me.displayName}
        </Text>
        <Text color="secondText" centered>
          {me.email}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          title={me.avatarUrl ? 'Change picture' : 'Add a picture'}
          icon={ImageUp}
          variant="soft"
          size="small"
          busy={busy}
          onPress={() => void choose()}
        />
        {me.avatarUrl ? (
          <Button
            title="Remove picture"
            variant="plain"
            size="small"
            disabled={busy}
            onPress={() => attempt(() => savePicture(null))}
          />
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm },
  texts: { alignSelf: 'stretch' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
});
