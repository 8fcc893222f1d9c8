import Tags from 'lucide-react-native/icons/tags';

import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Avatar } from '../../ui/Avatar';
import { ListCard } from '../../ui/ListCard';
import { RadioRow } from '../../ui/RadioRow';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

const AVATAR_SIZE = 32;

interface TagFilterPanelProps {
  selectedTagId: string | null;
  onSelect: (tagId: string | null) => void;
}

export function TagFilterPanel({ selectedTagId, onSelect }: TagFilterPanelProps) {
  const { t } = useLocalization();
  const { tags } = useStoreState();
  return (
    <SheetPanel title={t('jobList.tagFilter.title')}>
      <ListCard>
        <RadioRow
          title={t('jobList.tagFilter.all')}
          leading={<Avatar content={Tags} tone="neutral" size={AVATAR_SIZE} />}
          isSelected={selectedTagId === null}
          onPress={() => onSelect(null)}
        />
        {tags.map((tag) => (
          <RadioRow
            key={tag.id}
            title={tag.name}
            leading={<Avatar content={tag.name} tone={tag.color} size={AVATAR_SIZE} />}
            isSelected={tag.id === selectedTagId}
            onPress={() => onSelect(tag.id)}
          />
        ))}
      </ListCard>
    </SheetPanel>
  );
}
