import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { saveInvoiceSender } from '../../database/commands/invoices';
import { findInvoiceSender } from '../../database/queries/invoices';
import { invoiceSenderSchema, type InvoiceSender } from '../../domain/invoiceSender';
import { useLocalization } from '../../i18n/useLocalization';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useQuery } from '../../store/useQuery';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/form/FormTextField';
import { Notice } from '../../ui/Notice';
import { StackScreen } from '../../ui/screen/StackScreen';
import { useDiscardConfirmation } from '../../ui/screen/useDiscardConfirmation';

const EMPTY_SENDER: InvoiceSender = {
  name: '',
  bankName: '',
  accountNumber: '',
  accountHolder: '',
  contact: '',
  businessNumber: '',
};

/** Each platform's keypad that has digits and a hyphen. */
const ACCOUNT_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

interface SenderScreenProps {
  /** `continue` leaves the route open after saving, for the screen that needs the details. */
  afterSave?: 'close' | 'continue';
}

export function SenderScreen({ afterSave = 'close' }: SenderScreenProps) {
  const { t } = useLocalization();
  const storedSender = useQuery(findInvoiceSender);
  const executeCommand = useExecuteCommand();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(invoiceSenderSchema),
    defaultValues: storedSender ?? EMPTY_SENDER,
  });
  const closeWithoutConfirmation = useDiscardConfirmation(formState.isDirty);

  function saveSender(sender: InvoiceSender) {
    const { isCommitted } = executeCommand(saveInvoiceSender, sender, {
      message: t('invoices.sender.saved'),
    });
    if (isCommitted && afterSave === 'close') closeWithoutConfirmation();
  }

  function getNextKeyProps(nextName: keyof InvoiceSender) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    } as const;
  }

  return (
    <StackScreen
      title={t('invoices.sender.title')}
      footer={
        <Button
          label={t(afterSave === 'close' ? 'common.save' : 'invoices.sender.continue')}
          onPress={handleSubmit(saveSender)}
        />
      }
    >
      {afterSave === 'continue' && (
        <Notice icon={Info} tone="sky" message={t('invoices.sender.introduction')} />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('invoices.sender.name')}
        autoComplete="name"
        {...getNextKeyProps('bankName')}
      />
      <FormTextField
        control={control}
        name="bankName"
        label={t('invoices.sender.bankName')}
        {...getNextKeyProps('accountNumber')}
      />
      <FormTextField
        control={control}
        name="accountNumber"
        label={t('invoices.sender.accountNumber')}
        keyboardType={ACCOUNT_KEYBOARD_TYPE}
      />
      <FormTextField
        control={control}
        name="accountHolder"
        label={t('invoices.sender.accountHolder')}
        placeholder={t('invoices.sender.accountHolderPlaceholder')}
      />
      <FormTextField
        control={control}
        name="contact"
        label={t('invoices.sender.contact')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="businessNumber"
        label={t('invoices.sender.businessNumber')}
        placeholder="000-00-00000"
        inputMode="numeric"
      />
    </StackScreen>
  );
}
