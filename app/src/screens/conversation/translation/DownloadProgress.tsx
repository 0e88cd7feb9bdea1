import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, space, themedStyles } from '../../../theme';
import { Text } from '../../../ui';

/** The server fetches a language's model the first time that anyone needs it. */
export function DownloadProgress({ share }: { share: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Downloading the language"
      aria-valuenow={percent}
      style={styles.column}
    >
      <Text variant="hint" color="secondText">
        Downloading the language… {percent}%
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { gap: space.xxs, paddingVertical: space.xxs },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
  done: { height: 4, backgroundColor: colors.accentText },
}));
