import { Modal, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio/react';

import type { FakeDialogs } from './dialogs';
import { Button } from '../../src/ui/Button';
import { Card } from '../../src/ui/Card';
import { Text } from '../../src/ui/Text';

export const DIALOG_TEST_ID = 'native-dialog';

const BUTTON_VARIANTS = { default: 'primary', cancel: 'secondary', destructive: 'destructive' } as const;

/** Draws the open dialog where a phone shows a native alert. */
export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }) {
  const { openDialog } = useSnapshot(dialogs.state, { sync: true });
  if (!openDialog) return null;
  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <Card role="alertdialog" testID={DIALOG_TEST_ID} style={styles.dialog}>
          <Text role="heading" variant="subheading" weight="bold">
            {openDialog.title}
          </Text>
          {openDialog.message ? <Text color="secondary">{openDialog.message}</Text> : null}
          <View style={styles.buttons}>
            {openDialog.buttons.map(({ id, label, style, onPress }) => (
              <Button
                key={id}
                label={label}
                variant={BUTTON_VARIANTS[style ?? 'default']}
                onPress={onPress}
              />
            ))}
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  dialog: { gap: 6, padding: 20 },
  buttons: { flexDirection: 'column-reverse', gap: 8, marginTop: 12 },
});
