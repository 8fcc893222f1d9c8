import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../Button';

interface FormActionsProps {
  /** Replaces the label Save. */
  saveLabel?: string;
  onSave: () => void;
  /** Adds a Delete button before Save. */
  onDelete?: () => void;
}

export function FormActions({ saveLabel, onSave, onDelete }: FormActionsProps) {
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      {onDelete && (
        <Button
          label={t('common.delete')}
          variant="destructive"
          style={styles.deleteButton}
          onPress={onDelete}
        />
      )}
      <Button label={saveLabel ?? t('common.save')} style={styles.saveButton} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  deleteButton: { flex: 1 },
  saveButton: { flex: 2 },
});
