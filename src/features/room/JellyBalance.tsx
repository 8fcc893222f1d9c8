import { View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { JellyIcon } from '../../ui/JellyIcon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII } from '../../ui/theme/tokens';

export function JellyBalance({ balance }: { balance: number }) {
  const styles = useStyles();
  const { formatNumber } = useLocalization();
  return (
    <View style={styles.pill}>
      <JellyIcon />
      <Text weight="bold" color="jelly" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatNumber(balance)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 11,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.jelly.fill,
  },
}));
