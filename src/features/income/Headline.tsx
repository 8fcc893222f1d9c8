import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, TYPOGRAPHY } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

/** A larger amount does not fit one line of a small phone at the display size. */
const MAX_DISPLAY_SIZE_AMOUNT = 999_999_999;

interface HeadlineProps {
  label: string;
  amount: number;
  caption?: string;
  /** Returns to the current month or year. */
  resetAction: { label: string; onPress: () => void } | null;
}

export function Headline({ label, amount, caption, resetAction }: HeadlineProps) {
  const { formatAmount } = useLocalization();
  return (
    <View style={styles.headline}>
      <View style={styles.labelRow}>
        <Text color="secondary" style={styles.label}>
          {label}
        </Text>
        {resetAction && (
          <Touchable {...resetAction} style={styles.resetButton}>
            <Icon icon={Undo2} size={15} />
            <Text variant="caption" weight="semibold">
              {resetAction.label}
            </Text>
          </Touchable>
        )}
      </View>
      <Text
        role="heading"
        variant={Math.abs(amount) > MAX_DISPLAY_SIZE_AMOUNT ? 'title' : 'display'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.amount}
      >
        {formatAmount(amount)}
      </Text>
      {caption ? (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: 4 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8, zIndex: 1 },
  label: { flex: 1 },
  resetButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginVertical: -11,
  },
  amount: { lineHeight: TYPOGRAPHY.display.lineHeight },
});
