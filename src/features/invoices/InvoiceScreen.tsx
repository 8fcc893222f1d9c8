import Paperclip from 'lucide-react-native/icons/paperclip';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AccountRow } from './AccountRow';
import { InvoicePaymentsPanel } from './InvoicePaymentsPanel';
import { InvoicePreview } from './InvoicePreview';
import { PaymentRequestLoader, type PaymentRequest } from './PaymentRequestLoader';
import { useInvoiceDraft } from './useInvoiceDraft';
import { useInvoiceSharing } from './useInvoiceSharing';
import type { Invoice } from '../../domain/invoice';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { closeScreen } from '../../ui/screen/closeScreen';
import { StackScreen } from '../../ui/screen/StackScreen';
import { useDiscardConfirmation } from '../../ui/screen/useDiscardConfirmation';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';

export function InvoiceScreen() {
  const { t } = useLocalization();
  return <PaymentRequestLoader title={t('invoices.title')} Editor={InvoiceEditor} />;
}

function InvoiceEditor(request: PaymentRequest) {
  const { t } = useLocalization();
  const draft = useInvoiceDraft(request);
  const { isPrinting, issued, issueInvoice, shareFile } = useInvoiceSharing();
  const [isChoosingPayments, setIsChoosingPayments] = useState(false);
  useDiscardConfirmation(draft.hasEditedRecipient && !issued);

  if (issued) return <IssuedInvoice invoice={issued.invoice} onShare={() => shareFile(issued.file)} />;

  async function shareInvoice() {
    const invoice = draft.validateInvoice();
    if (invoice) await issueInvoice(invoice);
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsChoosingPayments(true);
  }

  const closeSheet = () => setIsChoosingPayments(false);
  return (
    <>
      <StackScreen
        title={t('invoices.title')}
        dismissKind="close"
        footer={
          <Button label={t('invoices.share')} icon={Share} isLoading={isPrinting} onPress={shareInvoice} />
        }
      >
        <TextField
          label={t('invoices.recipient')}
          placeholder={t('invoices.recipientPlaceholder')}
          value={draft.recipientText}
          error={draft.recipientError}
          onChangeText={draft.setRecipientText}
        />
        <ListCard>
          {draft.candidates.length > 1 && (
            <ListRow
              title={t('invoices.includedPayments')}
              value={t('invoices.selectedCount', {
                selected: draft.selectedIds.length,
                total: draft.candidates.length,
              })}
              onPress={openSheet}
            />
          )}
          <AccountRow sender={request.sender} />
        </ListCard>
        <Section title={t('invoices.preview')}>
          <InvoicePreview invoice={draft.invoice} />
        </Section>
      </StackScreen>
      <Sheet onClose={closeSheet}>
        {isChoosingPayments && <InvoicePaymentsPanel draft={draft} onClose={closeSheet} />}
      </Sheet>
    </>
  );
}

function IssuedInvoice({ invoice, onShare }: { invoice: Invoice; onShare: () => void }) {
  const { t } = useLocalization();
  const footer = (
    <>
      <Button label={t('invoices.shareAgain')} icon={Share} variant="secondary" onPress={onShare} />
      <Button label={t('common.done')} onPress={closeScreen} />
    </>
  );
  return (
    <StackScreen title={t('invoices.title')} dismissKind="close" footer={footer}>
      <Notice icon={Paperclip} tone="received" message={t('invoices.attached')} />
      <InvoicePreview invoice={invoice} />
    </StackScreen>
  );
}
