import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { EventTimingCard, type DateFieldName } from './EventTimingCard';
import { useEventEditor, type EventEditorProps } from './useEventEditor';
import { useEventTiming } from './useEventTiming';
import { joinDetails } from '../../i18n/joinDetails';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Button } from '../../ui/Button';
import { DatePicker } from '../../ui/calendar/DatePicker';
import { FieldError } from '../../ui/form/FieldError';
import { FormTextField } from '../../ui/form/FormTextField';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { StackScreen } from '../../ui/screen/StackScreen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

export function EventEditor(props: EventEditorProps) {
  const { calendar, event } = props;
  const { t } = useLocalization();
  const { currentDate, settings } = useStoreState();
  const { form, submitForm, deleteEvent } = useEventEditor(props);
  const { timing, changeTiming } = useEventTiming(form);
  const { errors, isSubmitting } = form.formState;
  const [openDateField, setOpenDateField] = useState<DateFieldName | null>(null);

  function openDatePicker(dateField: DateFieldName) {
    Keyboard.dismiss();
    setOpenDateField(dateField);
  }

  return (
    <>
      <StackScreen
        title={t(event ? 'deviceCalendar.personalEvent' : 'deviceCalendar.editor.newTitle')}
        dismissKind="close"
        accessory={
          event && (
            <IconButton
              label={t('deviceCalendar.editor.delete')}
              icon={Trash}
              size={22}
              onPress={() => deleteEvent(event)}
            />
          )
        }
        footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
      >
        <FormTextField
          control={form.control}
          name="title"
          label={t('deviceCalendar.editor.title')}
          placeholder={t('deviceCalendar.editor.titlePlaceholder')}
          variant="subheading"
          autoFocus={!event}
          returnKeyType="done"
        />
        <EventTimingCard timing={timing} onChange={changeTiming} onPressDate={openDatePicker} />
        <FieldError message={errors.endDate && t('deviceCalendar.editor.endBeforeStart')} />
        <Notice
          icon={CalendarDays}
          tone="neutral"
          message={joinDetails(calendar.title, calendar.accountName)}
          value={event ? undefined : t('deviceCalendar.editor.changeCalendar')}
          onPress={event ? undefined : () => router.push('/settings/calendars')}
        />
        {event?.isRecurring && (
          <Notice icon={Repeat} tone="expected" message={t('deviceCalendar.editor.recurring')} />
        )}
      </StackScreen>
      <Sheet onClose={() => setOpenDateField(null)}>
        {openDateField && (
          <SheetPanel title={t(`deviceCalendar.editor.${openDateField}`)}>
            <DatePicker
              selectedDate={timing[openDateField]}
              currentDate={currentDate}
              firstWeekday={settings.firstWeekday}
              minDate={openDateField === 'endDate' ? timing.startDate : undefined}
              onSelect={(date) => {
                changeTiming({ [openDateField]: date });
                setOpenDateField(null);
              }}
            />
          </SheetPanel>
        )}
      </Sheet>
    </>
  );
}
