import { StyleSheet } from 'react-native';

import type { DepositForm } from './useDepositForm';
import { useLocalization } from '../../i18n/useLocalization';
import { AmountInput } from '../../ui/form/AmountInput';
import { TextField } from '../../ui/form/TextField';
import { Text } from '../../ui/Text';
import { AmountCard } from '../payments/AmountCard';
import { ReceiptDateRow } from '../payments/ReceiptDateRow';

export function DepositFields({ form, onPressDate }: { form: DepositForm; onPressDate: () => void }) {
  const { t } = useLocalization();
  const { amountText, senderName, messageText, messageError } = form;
  return (
    <>
      <AmountCard
        label={t('deposits.amount')}
        footer={
          <ReceiptDateRow label={t('payments.form.receipt.date')} date={form.date} onPress={onPressDate} />
        }
      >
        <AmountInput
          label={t('deposits.amount')}
          value={amountText}
          error={form.amountError}
          onChangeText={form.setAmountText}
        />
        {senderName !== null && (
          <Text color="secondary" numberOfLines={2}>
            {t('deposits.sender', { senderName })}
          </Text>
        )}
      </AmountCard>
      {(amountText === '' || messageText !== '') && (
        <TextField
          multiline
          autoCorrect={false}
          label={t('deposits.message')}
          placeholder={t('deposits.messagePlaceholder')}
          value={messageText}
          error={messageError && t(`deposits.errors.${messageError}`)}
          style={styles.messageInput}
          onChangeText={form.setMessageText}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messageInput: { maxHeight: 160 },
});
