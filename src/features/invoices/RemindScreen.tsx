import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AccountRow } from './AccountRow';
import { formatReminderMessage } from './formatReminderMessage';
import { PaymentRequestLoader, type PaymentRequest } from './PaymentRequestLoader';
import { recordReminderMessage } from '../../database/commands/invoices';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useStoreState } from '../../store/useStore';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { ListCard } from '../../ui/ListCard';
import { StackScreen } from '../../ui/screen/StackScreen';
import { useDiscardConfirmation } from '../../ui/screen/useDiscardConfirmation';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast/showToast';

export function RemindScreen() {
  const { t } = useLocalization();
  return <PaymentRequestLoader title={t('invoices.reminder.title')} Editor={ReminderMessageEditor} />;
}

function ReminderMessageEditor({ payment, sender }: PaymentRequest) {
  const localization = useLocalization();
  const { t } = localization;
  const { sharing } = useServices();
  const { currentDate } = useStoreState();
  const executeCommand = useExecuteCommand();
  const [editedMessage, setEditedMessage] = useState<string | null>(null);
  const closeWithoutConfirmation = useDiscardConfirmation(editedMessage !== null);
  const message = editedMessage ?? formatReminderMessage(payment, sender, currentDate, localization);

  function recordMessage(isShared: boolean) {
    if (!isShared) return;
    const { isCommitted } = executeCommand(recordReminderMessage, payment, {
      message: t('invoices.reminder.sent'),
    });
    if (isCommitted) closeWithoutConfirmation();
  }

  function shareMessage() {
    sharing
      .shareText(message)
      .then(recordMessage, () => showToast({ message: t('invoices.shareFailed'), tone: 'error' }));
  }

  return (
    <StackScreen
      title={t('invoices.reminder.title')}
      dismissKind="close"
      footer={
        <Button
          label={t('invoices.reminder.send')}
          icon={Send}
          isDisabled={message.trim() === ''}
          onPress={shareMessage}
        />
      }
    >
      <TextField
        multiline
        label={t('invoices.reminder.message')}
        value={message}
        style={styles.message}
        onChangeText={setEditedMessage}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('invoices.reminder.hint')}
      </Text>
      {/* An edited message no longer follows the stored account. */}
      {editedMessage === null && (
        <ListCard>
          <AccountRow sender={sender} />
        </ListCard>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 280, lineHeight: 24 },
});
