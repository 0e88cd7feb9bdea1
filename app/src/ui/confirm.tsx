import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useId, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { radii, space, themedStyles } from '../theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  destructive?: boolean;
  icon?: LucideIcon;
}

interface Dialogs {
  /** iOS shows a modal over another only when it is that one's child, so each open sheet adds a host. */
  hosts: string[];
  open?: { question: Question; host?: string; resolve: (confirmed: boolean) => void };
}

const useDialogs = create<Dialogs>(() => ({ hosts: [] }));

function answer(confirmed: boolean): void {
  useDialogs.getState().open?.resolve(confirmed);
  useDialogs.setState({ open: undefined });
}

/** Asks a yes-or-no question. Resolves to false when it is dismissed or another question replaces it. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => {
    useDialogs.setState(({ hosts }) => ({ open: { question, resolve, host: hosts.at(-1) } }));
  });
}

export function useIsConfirming(): boolean {
  return useDialogs((state) => state.open !== undefined);
}

export function ConfirmHost(): ReactElement | null {
  const styles = useStyles();
  const id = useId();
  const question = useDialogs(({ open }) => (open?.host === id ? open.question : undefined));

  useEffect(() => {
    useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => {
      if (useDialogs.getState().open?.host === id) answer(false);
      useDialogs.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
    };
  }, [id]);

  if (!question) return null;
  const { title, message, confirmTitle, cancelTitle = 'Cancel', destructive, icon = TriangleAlert } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.middle}>
        <View style={styles.dialog}>
          <IconDisc icon={icon} size={56} tone={destructive ? 'danger' : 'accent'} />
          <Text variant="title" role="heading" centered style={styles.text}>
            {title}
          </Text>
          <Text color="secondText" centered style={styles.text}>
            {message}
          </Text>
          <View style={styles.buttons}>
            <Button title={cancelTitle} variant="secondary" pill style={styles.button} onPress={() => answer(false)} />
            <Button
              title={confirmTitle}
              variant={destructive ? 'danger' : 'primary'}
              pill
              style={styles.button}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    alignItems: 'center',
    gap: space.md,
    padding: 22,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  text: { alignSelf: 'stretch' },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: space.xs },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
