import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { DayAgenda } from './DayAgenda';
import { EndDatePanel } from './EndDatePanel';
import { ItemDetailFields } from './ItemDetailFields';
import { ItemOptionChips } from './ItemOptionChips';
import { useWorkItemForm } from './useWorkItemForm';
import { SERIES_SCOPES } from '../../../domain/series';
import { moveWorkItem, suggestItemDate, type WorkItem } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { BusyDatePicker } from '../BusyDatePicker';
import { PanelActions } from '../PanelActions';
import { PanelHeaderButton } from '../PanelHeaderButton';
import { RepeatPanel } from '../repeat/RepeatPanel';
import { useSeriesForm } from '../repeat/useSeriesForm';
import type { ItemPanelProps } from '../schedule/itemPanelProps';
import { TypeChips } from '../schedule/TypeChips';

type ItemStep = 'date' | 'details' | 'endDate' | 'repeat';

interface WorkItemPanelProps extends ItemPanelProps {
  /** The item to change. Without it, the panel adds one. */
  item?: WorkItem;
}

export function WorkItemPanel({
  draft,
  item,
  typeId = 'deadline',
  date,
  onChangeKind,
  onClose,
}: WorkItemPanelProps) {
  const { t, formatDate } = useLocalization();
  const { currentDate } = useStoreState();
  const { job } = draft;
  const form = useWorkItemForm(draft, item, {
    typeId,
    date: date ?? suggestItemDate(job.workItems, currentDate),
  });
  const seriesForm = useSeriesForm(draft, form.nextItem);
  const [step, setStep] = useState<ItemStep>('date');
  const { values } = form;
  const isValid = !form.locationError && !form.timeError;
  const showDateStep = () => setStep('date');

  function confirmItem() {
    if (!isValid) return setStep('details');
    form.applyItem();
    onClose();
  }

  async function deleteItem(deletedItem: WorkItem) {
    onClose();
    await form.removeItem(deletedItem);
  }

  const footer = (
    <>
      {form.hasFollowingItems && (
        <SegmentedControl
          label={t('jobEditor.item.scope')}
          options={SERIES_SCOPES.map((value) => ({ value, label: t(`jobEditor.item.scopes.${value}`) }))}
          value={form.scope}
          onChange={form.setScope}
        />
      )}
      <PanelActions
        confirmLabel={
          item
            ? t('common.done')
            : t('jobEditor.item.add', { date: formatDate(values.startDate, currentDate) })
        }
        onConfirm={confirmItem}
        onDelete={item && (() => deleteItem(item))}
      />
    </>
  );

  switch (step) {
    case 'repeat':
      return <RepeatPanel job={job} form={seriesForm} onBack={showDateStep} onClose={onClose} />;
    case 'endDate':
      return <EndDatePanel job={job} form={form} onBack={showDateStep} />;
    case 'details':
      return (
        <SheetPanel key={step} title={t('jobEditor.item.detailsTitle')} footer={footer} onBack={showDateStep}>
          <ItemDetailFields form={form} />
          <DayAgenda job={job} item={values} />
        </SheetPanel>
      );
    case 'date':
      return (
        <SheetPanel
          key={step}
          title={t('jobEditor.item.title')}
          accessory={
            values.seriesId === null && (
              <PanelHeaderButton
                label={t('jobEditor.repeat.title')}
                icon={Repeat}
                onPress={() => setStep(isValid ? 'repeat' : 'details')}
              />
            )
          }
          footer={footer}
        >
          <TypeChips
            typeId={values.typeId}
            onChange={(id) => form.setFields({ typeId: id })}
            onChangeKind={onChangeKind}
          />
          <BusyDatePicker
            job={job}
            selectedDate={values.startDate}
            onSelect={(startDate) => form.setFields(moveWorkItem(values, startDate))}
          />
          <ItemOptionChips item={values} onOpenStep={setStep} />
          <DayAgenda job={job} item={values} />
        </SheetPanel>
      );
  }
}
