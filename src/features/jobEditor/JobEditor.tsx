import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { CancelledNotice } from './actions/CancelledNotice';
import { DetailsSection } from './details/DetailsSection';
import { TagChips } from './details/TagChips';
import { TitleField } from './details/TitleField';
import { EditorPanelContent } from './EditorPanelContent';
import { FeeCard } from './fee/FeeCard';
import { OverdueNotice } from './schedule/OverdueNotice';
import { ScheduleCard } from './schedule/ScheduleCard';
import { useEditorPanel } from './useEditorPanel';
import { useJobEditor } from './useJobEditor';
import { isIsoDate } from '../../domain/dates';
import type { Job } from '../../domain/job';
import { PREFILL_PARTS } from '../../domain/jobPrefill';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { StackScreen } from '../../ui/screen/StackScreen';
import { Sheet } from '../../ui/sheet/Sheet';
import { AttachmentSection } from '../attachments/AttachmentSection';

interface JobEditorProps {
  job: Job;
  mode: 'new' | 'copy' | 'stored';
  onDeleted?: () => void;
}

export function JobEditor({ job, mode, onDeleted }: JobEditorProps) {
  const { t } = useLocalization();
  const parameters = useLocalSearchParams();
  const addItemOn = isIsoDate(parameters.addItemOn) ? parameters.addItemOn : undefined;
  const { panel, openPanel, closePanel } = useEditorPanel(addItemOn);
  const { control, draft, feeMessage, hasChanges, scrollViewRef, feeInputRef, closeEditor, submitJob } =
    useJobEditor(job, mode === 'new' ? PREFILL_PARTS : []);
  const { template } = draft.prefillSource;

  function closeDeletedJob() {
    onDeleted?.();
    closeEditor();
  }

  return (
    <>
      <StackScreen
        title={t(mode === 'stored' ? 'jobEditor.editTitle' : 'jobEditor.newTitle')}
        dismissKind="close"
        accessory={
          mode === 'stored' && (
            <IconButton
              label={t('jobEditor.actions.more')}
              icon={Ellipsis}
              onPress={() => openPanel({ kind: 'actions' })}
            />
          )
        }
        footer={<Button label={t('common.save')} onPress={submitJob} />}
        scrollViewRef={scrollViewRef}
      >
        {job.status === 'cancelled' && <CancelledNotice job={job} />}
        <View>
          <TitleField
            control={control}
            autoFocus={mode === 'new' && !addItemOn}
            onSubmitEditing={() => feeInputRef.current?.focus()}
          />
          <TagChips
            tagId={draft.job.tagId}
            onChange={(tagId) => draft.setFields({ tagId })}
            onCreate={() => openPanel({ kind: 'tag' })}
          />
        </View>
        {template && (
          <Notice
            icon={Sparkles}
            tone="neutral"
            message={t('jobEditor.prefilled', { title: template.title })}
          />
        )}
        {mode === 'stored' && (
          <OverdueNotice
            job={draft.job}
            onOpenPayment={(paymentId) => openPanel({ kind: 'receipts', paymentId })}
          />
        )}
        <FeeCard
          draft={draft}
          error={feeMessage}
          inputRef={feeInputRef}
          onChooseEntryMode={() => openPanel({ kind: 'entryMode' })}
        />
        <ScheduleCard draft={draft} onOpenPanel={openPanel} />
        <DetailsSection control={control} draft={draft} onChooseColor={() => openPanel({ kind: 'color' })} />
        <AttachmentSection
          attachments={draft.job.attachments}
          onChange={(attachments) => draft.setFields({ attachments })}
        />
      </StackScreen>
      <Sheet onClose={closePanel}>
        {panel && (
          <EditorPanelContent
            panel={panel}
            draft={draft}
            hasChanges={hasChanges}
            onOpenPanel={openPanel}
            onClose={closePanel}
            onJobDeleted={closeDeletedJob}
          />
        )}
      </Sheet>
    </>
  );
}
