import type { IsoDate } from '../../domain/dates';
import { useStoreState } from '../../store/useStore';
import { DatePicker } from '../../ui/calendar/DatePicker';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

interface ReceiptDatePanelProps {
  title: string;
  date: IsoDate;
  onChange: (date: IsoDate) => void;
  /** Called by the back button, and after `onChange`. */
  onClose: () => void;
}

/** Picks today or an earlier date. */
export function ReceiptDatePanel({ title, date, onChange, onClose }: ReceiptDatePanelProps) {
  const { currentDate, settings } = useStoreState();

  function selectDate(selectedDate: IsoDate) {
    onChange(selectedDate);
    onClose();
  }

  return (
    <SheetPanel title={title} onBack={onClose}>
      <DatePicker
        selectedDate={date}
        currentDate={currentDate}
        firstWeekday={settings.firstWeekday}
        maxDate={currentDate}
        onSelect={selectDate}
      />
    </SheetPanel>
  );
}
