import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

export function MissingPaymentPanel({ onClose }: { onClose: () => void }) {
  const { t } = useLocalization();
  return (
    <SheetPanel
      title={t('payments.missing.title')}
      subtitle={t('payments.missing.message')}
      footer={<Button label={t('common.close')} variant="secondary" onPress={onClose} />}
    />
  );
}
