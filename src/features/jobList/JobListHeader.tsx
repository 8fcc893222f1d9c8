import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from './FilterChips';
import type { JobListCriteria } from './useJobListCriteria';
import { useLocalization } from '../../i18n/useLocalization';
import { Chip } from '../../ui/Chip';
import { SearchField } from '../../ui/form/SearchField';
import { TabHeader } from '../../ui/screen/TabHeader';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';

export function JobListHeader({
  criteria,
  onPressTag,
}: {
  criteria: JobListCriteria;
  onPressTag: () => void;
}) {
  const { t } = useLocalization();
  return (
    <>
      <TabHeader
        title={t('shell.tabs.jobs')}
        accessory={
          <Chip
            label={t('jobList.matchDeposit')}
            icon={MessageSquareText}
            onPress={() => router.navigate('/deposit')}
          />
        }
      />
      <View style={styles.criteria}>
        <SearchField
          label={t('jobList.search')}
          value={criteria.typedText}
          onChangeText={criteria.setTypedText}
        />
        <FilterChips criteria={criteria} onPressTag={onPressTag} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  criteria: { gap: 6, paddingBottom: 4, paddingHorizontal: SCREEN_MARGIN },
});
