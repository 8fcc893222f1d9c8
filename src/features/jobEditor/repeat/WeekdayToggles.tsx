import { xor } from 'es-toolkit';

import { listWeekdayIndexes } from '../../../domain/dates';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { TileRow } from '../TileRow';

interface WeekdayTogglesProps {
  weekdayIndexes: number[];
  onChange: (weekdayIndexes: number[]) => void;
}

export function WeekdayToggles({ weekdayIndexes, onChange }: WeekdayTogglesProps) {
  const styles = useStyles();
  const { formatWeekday, formatShortWeekday } = useLocalization();
  const { firstWeekday } = useStoreState().settings;

  return (
    <TileRow>
      {listWeekdayIndexes(firstWeekday).map((weekdayIndex) => {
        const isSelected = weekdayIndexes.includes(weekdayIndex);
        return (
          <Touchable
            key={weekdayIndex}
            role="checkbox"
            label={formatWeekday(weekdayIndex)}
            aria-checked={isSelected}
            hitSlop={3}
            style={[styles.toggle, isSelected && styles.selectedToggle]}
            onPress={() => onChange(xor(weekdayIndexes, [weekdayIndex]))}
          >
            <Text
              variant="caption"
              weight="semibold"
              color={isSelected ? 'inverse' : 'primary'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatShortWeekday(weekdayIndex)}
            </Text>
          </Touchable>
        );
      })}
    </TileRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  selectedToggle: { backgroundColor: colors.text },
}));
