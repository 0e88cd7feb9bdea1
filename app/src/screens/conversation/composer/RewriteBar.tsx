import { LANGUAGE_NAMES } from '@live-chat-crm/contract';
import Languages from 'lucide-react-native/icons/languages';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Text } from '../../../ui';
import { Pill } from '../Pill';
import { DownloadProgress } from '../translation/DownloadProgress';
import { useReadingLanguage } from '../translation/useReadingLanguage';
import type { Rewrites } from './useRewrites';

interface Props {
  rewrites: Rewrites;
  contactLanguage: string | null;
}

/** The language worth offering: the customer's, or the agent's own for an AI draft, which comes in the customer's. */
function offeredLanguage({ rewrites: { latest }, contactLanguage }: Props, ownLanguage: string): string | undefined {
  if (!contactLanguage || contactLanguage === ownLanguage || latest?.translatedTo === contactLanguage) return undefined;
  return latest && !latest.translatedTo ? ownLanguage : contactLanguage;
}

/** Sits over a reply that has text: it offers a translation, and undoes the last rewrite. */
export function RewriteBar(props: Props): ReactElement | null {
  const { task, download, latest, translateTo, cancel, undo } = props.rewrites;
  const offered = offeredLanguage(props, useReadingLanguage());
  const offeredName = offered && LANGUAGE_NAMES[offered];
  if (!offeredName && !latest) return null;

  const translating = task === 'translating';
  const title = `Translate to ${offeredName}`;
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        {offeredName ? (
          <Pill
            title={title}
            label={translating ? 'Stop translating' : title}
            icon={Languages}
            tone="accent"
            busy={translating}
            onPress={translating ? cancel : () => translateTo(offered)}
          />
        ) : (
          <Text variant="hint" color="secondText" role="status" style={styles.status}>
            {latest?.translatedTo
              ? `Translated to ${LANGUAGE_NAMES[latest.translatedTo]}`
              : 'AI draft: check it before you send'}
          </Text>
        )}
        {latest && <Pill title="Undo" label="Undo" icon={Undo} onPress={undo} />}
      </View>
      {download !== undefined && <DownloadProgress share={download} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 10, paddingTop: space.xxs, marginBottom: -space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  status: { flex: 1, paddingStart: space.xxs },
});
