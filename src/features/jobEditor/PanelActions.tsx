import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';

interface PanelActionsProps {
  confirmLabel: string;
  onConfirm: () => void;
  onDelete?: () => void;
}

/** The footer of a panel that changes the draft. It does not say Save, because nothing is stored yet. */
export function PanelActions({ confirmLabel, onConfirm, onDelete }: PanelActionsProps) {
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      {onDelete && (
        <Button label={t('common.delete')} variant="destructive" style={styles.delete} onPress={onDelete} />
      )}
      <Button label={confirmLabel} style={styles.confirm} onPress={onConfirm} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  delete: { paddingHorizontal: 22 },
  confirm: { flex: 1 },
});
