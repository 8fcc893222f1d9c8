import { GroupPanel } from './year/GroupPanel';
import type { Grouping } from './year/useYearGroups';
import { getYear, type YearMonth } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { MonthPicker } from '../../ui/calendar/MonthPicker';
import { SheetPanel } from '../../ui/sheet/SheetPanel';
import { PaymentPanel } from '../payments/PaymentPanel';

export type IncomePanelState =
  | { kind: 'monthPicker' }
  | { kind: 'payment'; paymentId: string }
  | { kind: 'group'; grouping: Grouping; groupKey: string };

interface IncomePanelProps {
  panel: IncomePanelState;
  selectedMonth: YearMonth;
  onOpenMonth: (yearMonth: YearMonth) => void;
  onClose: () => void;
}

export function IncomePanel({ panel, selectedMonth, onOpenMonth, onClose }: IncomePanelProps) {
  const { t } = useLocalization();
  switch (panel.kind) {
    case 'monthPicker':
      return (
        <SheetPanel title={t('dates.chooseMonth')}>
          <MonthPicker selectedMonth={selectedMonth} onSelect={onOpenMonth} />
        </SheetPanel>
      );
    case 'payment':
      return <PaymentPanel paymentId={panel.paymentId} onClose={onClose} />;
    case 'group':
      return (
        <GroupPanel
          year={getYear(selectedMonth)}
          grouping={panel.grouping}
          groupKey={panel.groupKey}
          onOpenMonth={onOpenMonth}
          onClose={onClose}
        />
      );
  }
}
