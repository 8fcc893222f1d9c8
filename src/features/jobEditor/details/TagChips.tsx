import { partition } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';

interface TagChipsProps {
  tagId: string | null;
  onChange: (tagId: string | null) => void;
  onCreate: () => void;
}

/** The job's own tag and newly created ones come first, where they are in view. A tap never reorders the chips. */
export function TagChips({ tagId, onChange, onCreate }: TagChipsProps) {
  const { t } = useLocalization();
  const { tags } = useStoreState();
  const [otherTagIds] = useState(() => tags.map(({ id }) => id).filter((id) => id !== tagId));
  const [otherTags, leadingTags] = partition(tags, ({ id }) => otherTagIds.includes(id));

  return (
    // A new `key` scrolls the row back to its start.
    <ChipRow key={tags.length}>
      {[...leadingTags, ...otherTags].map(({ id, name, color }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          tone={color}
          icon={id === tagId ? Check : undefined}
          isSelected={id === tagId}
          onPress={() => onChange(id === tagId ? null : id)}
        />
      ))}
      <Chip label={t('jobEditor.newTag')} icon={Plus} onPress={onCreate} />
    </ChipRow>
  );
}
