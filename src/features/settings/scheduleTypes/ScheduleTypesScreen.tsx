import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScheduleTypeList } from './ScheduleTypeList';
import { ScheduleTypePanel } from './ScheduleTypePanel';
import { StoredTypePanel } from './StoredTypePanel';
import type { ScheduleType } from '../../../domain/scheduleType';
import { useLocalization } from '../../../i18n/useLocalization';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/screen/Screen';
import { StackHeader } from '../../../ui/screen/StackHeader';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SCREEN_MARGIN } from '../../../ui/theme/tokens';

export function ScheduleTypesScreen() {
  const { t } = useLocalization();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [editedType, setEditedType] = useState<ScheduleType | 'new' | null>(null);
  const closeSheet = () => setEditedType(null);

  return (
    <Screen style={{ paddingBottom }}>
      <StackHeader title={t('settings.scheduleTypes.title')} />
      <ScheduleTypeList onSelect={setEditedType} />
      <Button
        label={t('settings.scheduleTypes.add')}
        icon={Plus}
        style={styles.addButton}
        onPress={() => setEditedType('new')}
      />
      <Sheet onClose={closeSheet}>
        {editedType === 'new' ? (
          <ScheduleTypePanel onSaved={closeSheet} />
        ) : (
          editedType && <StoredTypePanel scheduleType={editedType} onClose={closeSheet} />
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { marginTop: 8, marginBottom: 12, marginHorizontal: SCREEN_MARGIN },
});
