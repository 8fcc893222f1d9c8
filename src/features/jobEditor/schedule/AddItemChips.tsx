import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import type { ScheduleType } from '../../../domain/scheduleType';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

interface AddItemChipsProps {
  isScheduleEmpty: boolean;
  onAdd: (type: ScheduleType) => void;
}

/** One button per schedule type. They are narrower than `Chip`, so that the five presets fit one line in Korean. */
export function AddItemChips({ isScheduleEmpty, onAdd }: AddItemChipsProps) {
  const styles = useStyles();
  const { t, formatScheduleTypeName } = useLocalization();
  const { scheduleTypes } = useStoreState();

  return (
    <View style={styles.container}>
      {isScheduleEmpty && (
        <Text variant="caption" color="secondary" style={styles.hint}>
          {t('jobEditor.schedule.emptyHint')}
        </Text>
      )}
      {scheduleTypes.map((type) => (
        <Touchable
          key={type.id}
          label={t('jobEditor.schedule.addItem', { type: formatScheduleTypeName(type) })}
          style={styles.touchTarget}
          onPress={() => onAdd(type)}
        >
          <View style={styles.chip}>
            <Icon icon={Plus} size={13} />
            <Text variant="caption" weight="semibold" numberOfLines={1} style={styles.label}>
              {formatScheduleTypeName(type)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, paddingVertical: 7 },
  hint: { width: '100%', paddingVertical: 4 },
  touchTarget: { maxWidth: '100%', paddingVertical: 4 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 7,
    paddingRight: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  label: { flexShrink: 1 },
}));
