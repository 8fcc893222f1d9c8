import { useState } from 'react';

import { deleteTag } from '../../../database/commands/tags';
import { countJobsWithTag } from '../../../database/queries/tags';
import type { Tag } from '../../../domain/tag';
import { useLocalization } from '../../../i18n/useLocalization';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';
import { useDestructiveConfirmation } from '../../../ui/useDestructiveConfirmation';
import { TagPanel } from '../../tags/TagPanel';
import { ReplacementPanel } from '../ReplacementPanel';

/** Edits or deletes `tag`. */
export function StoredTagPanel({ tag, onClose }: { tag: Tag; onClose: () => void }) {
  const { t } = useLocalization();
  const { tags } = useStoreState();
  const jobCount = useQuery(countJobsWithTag, tag.id);
  const executeCommand = useExecuteCommand();
  const confirmDeletion = useDestructiveConfirmation();
  const [isChoosingReplacement, setIsChoosingReplacement] = useState(false);
  const deleteTitle = t('settings.tags.deleteTitle', { name: tag.name });

  function commitDeletion(replacementTagId: string | null) {
    const toast = { message: t('settings.tags.deleted') };
    if (executeCommand(deleteTag, { tagId: tag.id, replacementTagId }, toast).isCommitted) onClose();
  }

  async function requestDeletion() {
    const dialog = {
      title: deleteTitle,
      message: t('settings.tags.unused'),
      actionLabel: t('common.delete'),
    };
    if (jobCount > 0) setIsChoosingReplacement(true);
    else if (await confirmDeletion(dialog)) commitDeletion(null);
  }

  if (!isChoosingReplacement) return <TagPanel tag={tag} onSaved={onClose} onDelete={requestDeletion} />;
  return (
    <ReplacementPanel
      title={deleteTitle}
      subtitle={t('settings.tags.usage', { count: jobCount })}
      replacements={[{ id: null, name: t('settings.tags.none') }, ...tags.filter(({ id }) => id !== tag.id)]}
      onConfirm={commitDeletion}
      onBack={() => setIsChoosingReplacement(false)}
    />
  );
}
