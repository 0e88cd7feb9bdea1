import { endpoints } from '@live-chat-crm/contract';
import ImageUp from 'lucide-react-native/icons/image-up';
import { useTransition, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { explain } from '../../api';
import { chooseImage } from '../../components/chooseImage';
import { UserAvatar } from '../../components/UserAvatar';
import type { PickedImage } from '../../native/images';
import { asUploadFile } from '../../native/uploadFile';
import { call, useMe } from '../../store';
import { space } from '../../theme';
import { Button, Card, Text, toast } from '../../ui';

async function savePicture(image: PickedImage | null): Promise<void> {
  try {
    const upload = image && (await call(endpoints.uploadImage, { file: await asUploadFile(image) }));
    await call(endpoints.updateMe, { body: { avatarId: upload?.id ?? null } });
  } catch (error) {
    toast.error(explain(error));
  }
}

export function PictureCard(): ReactElement {
  const me = useMe();
  const [busy, startSaving] = useTransition();

  async function choose(): Promise<void> {
    const image = await chooseImage('library', { square: true, longestSide: 1024 });
    if (image) startSaving(() => savePicture(image));
  }

  return (
    <Card style={styles.card}>
      <UserAvatar user={me} size={72} />
      <View>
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
            onPress={() => startSaving(() => savePicture(null))}
          />
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
});
