import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DifferenceOptions } from './DifferenceOptions';
import { ReceiptDatePanel } from './ReceiptDatePanel';
import { ReceiptFields } from './ReceiptFields';
import { useReceiptForm, type ReceiptFormOptions } from './useReceiptForm';
import { useLocalization } from '../../i18n/useLocalization';
import { Button, type ButtonProps } from '../../ui/Button';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

interface ReceiptFormPanelProps extends ReceiptFormOptions {
  title: string;
  subtitle: string;
  submitButton: Pick<ButtonProps, 'label' | 'icon'>;
  /** Shown after the amount's label. */
  badge?: ReactNode;
  onRemove?: () => void;
  onBack?: () => void;
}

/** The amount and date of a receipt or refund. `children` follow the fields. */
export function ReceiptFormPanel({
  title,
  subtitle,
  submitButton,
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

  const footer = (
    <View style={styles.footer}>
      {onRemove && (
        <Button
          label={t('payments.form.remove')}
          variant="destructive"
          style={styles.button}
          onPress={onRemove}
        />
      )}
      <Button {...submitButton} style={styles.button} onPress={form.submitForm} />
    </View>
  );

  return (
    <SheetPanel title={title} subtitle={subtitle} footer={footer} onBack={onBack}>
      <ReceiptFields
        kind={formOptions.kind}
        form={form}
        badge={badge}
        onPressDate={() => setIsPickingDate(true)}
      />
      {form.difference && (
        <DifferenceOptions
          difference={form.difference}
          resolution={form.resolution}
          onChange={form.setResolution}
        />
      )}
      {children}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
