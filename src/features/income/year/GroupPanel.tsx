import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ClientStatus } from './ClientStatus';
import { TaxTable } from './TaxTable';
import { useYearGroups, type Grouping } from './useYearGroups';
import type { YearMonth } from '../../../domain/dates';
import { useLocalization } from '../../../i18n/useLocalization';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Section } from '../../../ui/Section';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { PaymentPanel } from '../../payments/PaymentPanel';

interface GroupPanelProps {
  year: number;
  grouping: Grouping;
  groupKey: string;
  onOpenMonth: (yearMonth: YearMonth) => void;
  onClose: () => void;
}

/** The tax amounts of one month, tag or client. */
export function GroupPanel({ year, grouping, groupKey, onOpenMonth, onClose }: GroupPanelProps) {
  const { t, formatYearMonth } = useLocalization();
  const [paymentId, setPaymentId] = useState<string | null>(null);
  const group = useYearGroups(year, grouping).find(({ income }) => income.key === groupKey);
  const isMonth = grouping === 'months';
  const period = isMonth ? formatYearMonth(groupKey) : t('dates.year', { year });

  if (paymentId) {
    return <PaymentPanel paymentId={paymentId} onClose={onClose} onBack={() => setPaymentId(null)} />;
  }
  // A client leaves the list when its only payment is written off.
  if (!group) {
    return (
      <SheetPanel title={period}>
        <EmptyState title={t('income.client.nothingLeft')} />
      </SheetPanel>
    );
  }
  return (
    <SheetPanel
      title={group.name}
      footer={isMonth && <Button label={t('income.year.openMonth')} onPress={() => onOpenMonth(groupKey)} />}
    >
      {group.grouping === 'clients' && <ClientStatus client={group.income} onOpenPayment={setPaymentId} />}
      <Section title={t('income.receivedIn', { period })}>
        <Card style={styles.card}>
          <TaxTable amounts={group.income} />
        </Card>
      </Section>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
});
