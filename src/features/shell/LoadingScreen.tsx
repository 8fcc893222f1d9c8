import { View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { CatImage } from '../../ui/CatImage';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';

/** Matches the native splash screen. */
export function LoadingScreen() {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View accessible role="progressbar" aria-label={t('shell.loading')} style={styles.screen}>
      <CatImage scale={5} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
