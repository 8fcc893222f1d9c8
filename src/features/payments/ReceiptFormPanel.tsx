import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { DifferenceOptions } from './DifferenceOptions';
import { MarkReceivedButton } from './MarkReceivedButton';
import { ReceiptDatePanel } from './ReceiptDatePanel';
import { ReceiptFields } from './ReceiptFields';
import { useReceiptForm, type ReceiptFormOptions } from './useReceiptForm';
import { useLocalization } from '../../i18n/useLocalization';
import { FormActions } from '../../ui/form/FormActions';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

interface ReceiptFormPanelProps extends ReceiptFormOptions {
  title: string;
  subtitle: string;
  /** Shown after the amount's label. */
  badge?: ReactNode;
  onRemove?: () => void;
  onBack?: () => void;
}

/**
 * The amount and date of a receipt or refund. `children` follow the fields, except while a difference is
 * shown: their actions ignore the typed amount, and Write off would be taken for an answer.
 */
export function ReceiptFormPanel({
  title,
  subtitle,
  badge,
  onRemove,
  onBack,
  children,
  ...formOptions
}: PropsWithChildren<ReceiptFormPanelProps>) {
  const { t } = useLocalization();
  const form = useReceiptForm(formOptions);
  const [isPickingDate, setIsPickingDate] = useState(false);

  if (isPickingDate) {
    return (
      <ReceiptDatePanel
        title={t(`payments.form.${formOptions.kind}.date`)}
        date={form.date}
        onChange={form.setDate}
        onClose={() => setIsPickingDate(false)}
      />
    );
  }

  const isNewReceipt = formOptions.kind === 'receipt' && !formOptions.receipt;
  const footer = isNewReceipt ? (
    <MarkReceivedButton paymentCount={1} onPress={form.submitForm} />
  ) : (
    <FormActions onSave={form.submitForm} onDelete={onRemove} />
  );

  return (
    <SheetPanel title={title} subtitle={subtitle} footer={footer} onBack={onBack}>
      <ReceiptFields
        kind={formOptions.kind}
        form={form}
        badge={badge}
        onPressDate={() => setIsPickingDate(true)}
      />
      {form.difference && form.difference.amount !== 0 ? (
        <DifferenceOptions
          difference={form.difference}
          resolution={form.resolution}
          onChange={form.setResolution}
        />
      ) : (
        children
      )}
    </SheetPanel>
  );
}
