import { Keyboard } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { ListRow } from '../../ui/ListRow';

interface ReceiptDateRowProps {
  label: string;
  date: IsoDate;
  onPress: () => void;
}

/** The row that opens `ReceiptDatePanel`. */
export function ReceiptDateRow({ label, date, onPress }: ReceiptDateRowProps) {
  const { t, formatDate, formatDateWithWeekday } = useLocalization();
  const { currentDate } = useStoreState();
  const value =
    date === currentDate
      ? t('payments.form.today', { date: formatDate(date, currentDate) })
      : formatDateWithWeekday(date, currentDate);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return <ListRow title={label} value={value} onPress={openPicker} />;
}
