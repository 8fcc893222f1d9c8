import { router, type Href } from 'expo-router';
import { useState } from 'react';

import { DayPanel } from './DayPanel';
import { JobChooserPanel } from './JobChooserPanel';
import { hasAnyJob } from '../../../database/queries/jobs';
import type { IsoDate } from '../../../domain/dates';
import { useQuery } from '../../../store/useQuery';
import type { CalendarAccess } from '../../deviceCalendar/useDeviceCalendar';
import { PaymentPanel } from '../../payments/PaymentPanel';

type Panel = { kind: 'day' } | { kind: 'jobChooser' } | { kind: 'payment'; paymentId: string };

interface DaySheetContentProps {
  date: IsoDate;
  calendarAccess: CalendarAccess;
  onClose: () => void;
}

/** The Day sheet's list, and the panels that it swaps to. */
export function DaySheetContent({ date, calendarAccess, onClose }: DaySheetContentProps) {
  const hasJobs = useQuery(hasAnyJob);
  const [panel, setPanel] = useState<Panel>({ kind: 'day' });
  const showDayPanel = () => setPanel({ kind: 'day' });

  function openRoute(href: Href) {
    onClose();
    router.navigate(href);
  }

  const addItemToJob = (jobId: string) => openRoute(`/job/${jobId}?addItemOn=${date}`);
  const addItemToNewJob = () => openRoute(`/job/new?addItemOn=${date}`);

  switch (panel.kind) {
    case 'payment':
      return <PaymentPanel paymentId={panel.paymentId} onBack={showDayPanel} onClose={onClose} />;
    case 'jobChooser':
      return (
        <JobChooserPanel onSelectJob={addItemToJob} onSelectNewJob={addItemToNewJob} onBack={showDayPanel} />
      );
    case 'day':
      return (
        <DayPanel
          date={date}
          calendarAccess={calendarAccess}
          onAddItem={hasJobs ? () => setPanel({ kind: 'jobChooser' }) : addItemToNewJob}
          onOpenPayment={(paymentId) => setPanel({ kind: 'payment', paymentId })}
          onOpenRoute={openRoute}
        />
      );
  }
}
