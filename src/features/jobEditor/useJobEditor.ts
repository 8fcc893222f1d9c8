import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useRef, type ComponentRef } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { describeFeeError } from './fee/describeFeeError';
import { useJobDraft } from './useJobDraft';
import { useSaveJob } from './useSaveJob';
import { hasInvalidLink } from '../../domain/attachment';
import { jobTextSchema, type Job, type JobText } from '../../domain/job';
import type { PrefillPart } from '../../domain/jobPrefill';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useDiscardConfirmation } from '../../ui/screen/useDiscardConfirmation';

/** Joins the text form and the draft. Text stays in the form, so that a change of totals never rewrites it. */
export function useJobEditor(sourceJob: Job, prefillParts: readonly PrefillPart[]) {
  const localization = useLocalization();
  const { haptics } = useServices();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const feeInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(jobTextSchema),
    values: pick(sourceJob, ['title', 'clientName', 'note']),
    resetOptions: { keepDirtyValues: true },
  });
  const draft = useJobDraft(sourceJob, prefillParts, useWatch({ control, name: 'clientName' }));
  const hasTextChanges = Object.keys(formState.dirtyFields).length > 0;
  const hasChanges = hasTextChanges || draft.hasChanges;
  const closeEditor = useDiscardConfirmation(hasChanges);
  const saveJob = useSaveJob(draft.baseJob, closeEditor);
  const feeMessage = describeFeeError(draft, localization);

  /** The form focuses its first invalid field. Scrolling also reveals one that already had the focus. */
  function revealErrors(errors: FieldErrors<JobText>) {
    haptics.playError();
    if (errors.title || !(errors.clientName || errors.note)) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  async function saveValidText(text: JobText) {
    if (feeMessage !== null) {
      feeInputRef.current?.focus();
      revealErrors({});
    } else if (hasInvalidLink(draft.job.attachments)) {
      haptics.playError();
      scrollViewRef.current?.scrollToEnd();
    } else {
      await saveJob({ ...draft.job, ...text });
    }
  }

  return {
    control,
    draft,
    feeMessage,
    hasChanges,
    scrollViewRef,
    feeInputRef,
    closeEditor,
    submitJob: () => handleSubmit(saveValidText, revealErrors)(),
  };
}
