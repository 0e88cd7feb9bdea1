import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { chooseImage } from '../../../components/chooseImage';
import type { PickedImage } from '../../../native/images';
import type { ImageSource } from '../../../native/permissions';
import { space, usePalette } from '../../../theme';
import { IconButton, ListRow, Sheet } from '../../../ui';

const SOURCES = [
  { source: 'library', title: 'Choose from library', icon: Images },
  { source: 'camera', title: 'Take a photo', icon: Camera },
] as const;

interface Props {
  disabled: boolean;
  onPick: (image: PickedImage) => void;
}

export function AttachButton({ disabled, onPick }: Props): ReactElement {
  const colors = usePalette();
  const [open, setOpen] = useState(false);
  const [picking, setPicking] = useState<ImageSource>();

  async function pick(source: ImageSource): Promise<void> {
    setPicking(source);
    const image = await chooseImage(source);
    setPicking(undefined);
    setOpen(false);
    if (image) onPick(image);
  }

  // A browser's own chooser offers the camera where there is one.
  const onPress = (): void => (Platform.OS === 'web' ? void pick('library') : setOpen(true));
  return (
    <>
      <IconButton icon={ImagePlus} label="Attach image" disabled={disabled} onPress={onPress} />
      <Sheet visible={open} title="Attach an image" onClose={() => setOpen(false)}>
        <View>
          {SOURCES.map(({ source, ...row }) => (
            <ListRow
              key={source}
              {...row}
              trailing={picking === source ? <ActivityIndicator color={colors.accentText} /> : null}
              disabled={picking !== undefined}
              onPress={() => pick(source)}
              style={styles.row}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: space.sm } });
