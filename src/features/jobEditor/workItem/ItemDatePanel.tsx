import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { DayAgenda } from './DayAgenda';
import { ItemOptionChips, type OptionStep } from './ItemOptionChips';
import type { WorkItemForm } from './useWorkItemForm';
import type { Job } from '../../../domain/job';
import { moveWorkItem } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { Section } from '../../../ui/Section';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { BusyDatePicker } from '../BusyDatePicker';
import { PanelHeaderButton } from '../PanelHeaderButton';
import type { ItemPanelProps } from '../schedule/itemPanelProps';
import { TypeChips } from '../schedule/TypeChips';
import { useScheduleTypeLookup } from '../useScheduleTypeLookup';

interface ItemDatePanelProps extends Pick<ItemPanelProps, 'onChangeKind'> {
  job: Job;
  form: WorkItemForm;
  isNewItem: boolean;
  footer: ReactNode;
  onOpenStep: (step: OptionStep | 'repeat') => void;
}

/** The types come first only when the user has not chosen one, so that the options stay in view on a small phone. */
export function ItemDatePanel({
  job,
  form,
  isNewItem,
  footer,
  onOpenStep,
  onChangeKind,
}: ItemDatePanelProps) {
  const { t } = useLocalization();
  const getScheduleType = useScheduleTypeLookup();
  const { values } = form;
  const typeChips = (
    <TypeChips
      typeId={values.typeId}
      onChange={(typeId) => form.setFields({ typeId })}
      onChangeKind={onChangeKind}
    />
  );

  return (
    <SheetPanel
      title={t('jobEditor.item.title', { type: getScheduleType(values.typeId).name })}
      accessory={
        values.seriesId === null && (
          <PanelHeaderButton
            label={t('jobEditor.repeat.title')}
            icon={Repeat}
            onPress={() => onOpenStep('repeat')}
          />
        )
      }
      footer={footer}
    >
      {onChangeKind && typeChips}
      <BusyDatePicker
        job={job}
        selectedDate={values.startDate}
        onSelect={(startDate) => form.setFields(moveWorkItem(values, startDate))}
      />
      <ItemOptionChips item={form.nextItem} onOpenStep={onOpenStep} />
      <DayAgenda job={job} item={values} />
      {!isNewItem && <Section title={t('jobEditor.item.type')}>{typeChips}</Section>}
    </SheetPanel>
  );
}
