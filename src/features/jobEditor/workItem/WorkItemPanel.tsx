import { useState } from 'react';

import { DayAgenda } from './DayAgenda';
import { EndDatePanel } from './EndDatePanel';
import { ItemDatePanel } from './ItemDatePanel';
import { ItemDetailFields } from './ItemDetailFields';
import type { OptionStep } from './ItemOptionChips';
import { OccurrenceFeeField } from './OccurrenceFeeField';
import { useWorkItemForm, type WorkItemForm } from './useWorkItemForm';
import { SERIES_SCOPES } from '../../../domain/series';
import { DEFAULT_START_TIME, suggestItemDate, type WorkItem } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { FormActions } from '../../../ui/form/FormActions';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { RepeatPanel } from '../repeat/RepeatPanel';
import { useSeriesForm } from '../repeat/useSeriesForm';
import type { ItemPanelProps } from '../schedule/itemPanelProps';
import { useReferenceDate } from '../useReferenceDate';

type ItemStep = 'date' | OptionStep | 'repeat';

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
  const referenceDate = useReferenceDate();
  const { job } = draft;
  const form = useWorkItemForm(draft, item, {
    typeId,
    date: date ?? suggestItemDate(job.workItems, referenceDate),
  });
  const seriesForm = useSeriesForm(draft, form.nextItem);
  const [step, setStep] = useState<ItemStep>('date');
  const { values } = form;
  const invalidStep = findInvalidStep(form);
  const showDateStep = () => setStep('date');

  function openStep(nextStep: ItemStep) {
    if (nextStep === 'time' && values.startTime === null) form.setFields({ startTime: DEFAULT_START_TIME });
    setStep(nextStep);
  }

  function confirmItem() {
    if (invalidStep) return setStep(invalidStep);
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
      <FormActions
        saveLabel={
          item
            ? t('common.done')
            : t('jobEditor.item.add', { date: formatDate(values.startDate, currentDate) })
        }
        onSave={confirmItem}
        onDelete={item && (() => deleteItem(item))}
      />
    </>
  );

  switch (step) {
    case 'repeat':
      return <RepeatPanel job={job} form={seriesForm} onBack={showDateStep} onClose={onClose} />;
    case 'endDate':
      return <EndDatePanel job={job} form={form} onBack={showDateStep} />;
    case 'fee':
      return (
        <SheetPanel
          key={step}
          title={t('jobEditor.repeat.amounts.occurrence')}
          footer={footer}
          onBack={showDateStep}
        >
          <OccurrenceFeeField form={form} />
        </SheetPanel>
      );
    case 'time':
    case 'location':
      return (
        <SheetPanel
          key="details"
          title={t('jobEditor.item.detailsTitle')}
          footer={footer}
          onBack={showDateStep}
        >
          <ItemDetailFields form={form} initialField={step} />
          <DayAgenda job={job} item={values} />
        </SheetPanel>
      );
    case 'date':
      return (
        <ItemDatePanel
          job={job}
          form={form}
          isNewItem={!item}
          footer={footer}
          onOpenStep={openStep}
          onChangeKind={onChangeKind}
        />
      );
  }
}

function findInvalidStep({ timeError, locationError, feeError }: WorkItemForm): ItemStep | null {
  if (timeError) return 'time';
  if (locationError) return 'location';
  return feeError ? 'fee' : null;
}
