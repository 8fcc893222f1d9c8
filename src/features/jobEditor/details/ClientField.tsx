import { union } from 'es-toolkit';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { listClientNamesByPrefix, listRecentClientNames } from '../../../database/queries/jobSuggestions';
import type { JobText } from '../../../domain/job';
import { matchesSearch } from '../../../domain/searchText';
import { useLocalization } from '../../../i18n/useLocalization';
import { useQuery } from '../../../store/useQuery';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';
import { TextField } from '../../../ui/form/TextField';

const MAX_SUGGESTION_COUNT = 8;

export function ClientField({ control }: { control: Control<JobText> }) {
  const { t } = useLocalization();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'clientName' });
  const query = value.trim();
  const recentNames = useQuery(listRecentClientNames).filter((name) => matchesSearch(name, query));
  const names = union(recentNames, useQuery(listClientNamesByPrefix, query)).filter((name) => name !== query);

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={t('jobEditor.details.client')}
        placeholder={t('jobEditor.details.clientPlaceholder')}
        returnKeyType="done"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
      {names.length > 0 && (
        <ChipRow>
          {names.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
            <Chip
              key={name}
              label={name}
              accessibilityLabel={t('jobEditor.details.suggestedClient', { name })}
              onPress={() => onChange(name)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
