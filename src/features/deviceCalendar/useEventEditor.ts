import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { recordSavedEvent, setEventDone } from '../../database/commands/personalEvents';
import type { IsoDate } from '../../domain/dates';
import type { DeviceEvent, EventCalendar, EventDetails } from '../../domain/deviceEvent';
import { convertDetailsToDraft, createEventDraft, eventDraftSchema } from '../../domain/eventDraft';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useDiscardConfirmation } from '../../ui/screen/useDiscardConfirmation';
import { showToast } from '../../ui/toast/showToast';
import { useDestructiveConfirmation } from '../../ui/useDestructiveConfirmation';

export interface EventEditorProps {
  /** The date of a new event. */
  date: IsoDate;
  calendar: EventCalendar;
  /** `undefined` for a new event. */
  event: DeviceEvent | undefined;
}

export function useEventEditor({ date, calendar, event }: EventEditorProps) {
  const { clock, deviceCalendar, haptics } = useServices();
  const { t } = useLocalization();
  const executeCommand = useExecuteCommand();
  const confirmAction = useDestructiveConfirmation();
  const [defaultValues] = useState(() =>
    event ? convertDetailsToDraft(event) : createEventDraft(date, clock.getNow()),
  );
  const form = useForm({ resolver: zodResolver(eventDraftSchema), defaultValues });
  const closeWithoutConfirmation = useDiscardConfirmation(form.formState.isDirty);

  function showFailure(message: string) {
    haptics.playError();
    showToast({ message, tone: 'error' });
  }

  async function saveEvent(details: EventDetails) {
    try {
      const savedEvent = event
        ? await deviceCalendar.updateEvent(event, details)
        : await deviceCalendar.createEvent(calendar, details);
      const successToast = { message: t('deviceCalendar.editor.saved') };
      // The event is saved even when this command fails, so the editor closes in both cases.
      executeCommand(recordSavedEvent, { savedEvent, previousKey: event?.key ?? null }, successToast);
      closeWithoutConfirmation();
    } catch {
      showFailure(t('deviceCalendar.editor.saveFailed'));
    }
  }

  async function deleteEvent(storedEvent: DeviceEvent) {
    const isConfirmed = await confirmAction({
      title: t('deviceCalendar.editor.deleteTitle'),
      message: t(
        `deviceCalendar.editor.${storedEvent.isRecurring ? 'deleteInstanceMessage' : 'deleteMessage'}`,
      ),
      actionLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    try {
      await deviceCalendar.deleteEvent(storedEvent);
      const successToast = { message: t('deviceCalendar.editor.deleted') };
      executeCommand(setEventDone, { eventKey: storedEvent.key, isDone: false }, successToast);
      closeWithoutConfirmation();
    } catch {
      showFailure(t('deviceCalendar.editor.deleteFailed'));
    }
  }

  return { form, submitForm: form.handleSubmit(saveEvent), deleteEvent };
}
