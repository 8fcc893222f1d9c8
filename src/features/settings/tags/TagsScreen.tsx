import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { StoredTagPanel } from './StoredTagPanel';
import type { Tag } from '../../../domain/tag';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { StackScreen } from '../../../ui/screen/StackScreen';
import { Sheet } from '../../../ui/sheet/Sheet';
import { TagPanel } from '../../tags/TagPanel';
import { ListHint } from '../ListHint';

export function TagsScreen() {
  const { t } = useLocalization();
  const { tags } = useStoreState();
  const [editedTag, setEditedTag] = useState<Tag | 'new' | null>(null);
  const closeSheet = () => setEditedTag(null);
  const addAction = { label: t('settings.tags.add'), icon: Plus, onPress: () => setEditedTag('new') };

  return (
    <>
      <StackScreen title={t('settings.tags.title')} footer={tags.length > 0 && <Button {...addAction} />}>
        {tags.length === 0 ? (
          <EmptyState title={t('settings.tags.empty')} action={addAction} />
        ) : (
          <>
            <ListHint text={t('settings.tags.hint')} />
            <ListCard>
              {tags.map((tag) => (
                <ListRow
                  key={tag.id}
                  title={tag.name}
                  leading={<Avatar content={tag.name} tone={tag.color} size={36} />}
                  onPress={() => setEditedTag(tag)}
                />
              ))}
            </ListCard>
          </>
        )}
      </StackScreen>
      <Sheet onClose={closeSheet}>
        {editedTag === 'new' ? (
          <TagPanel onSaved={closeSheet} />
        ) : (
          editedTag && <StoredTagPanel tag={editedTag} onClose={closeSheet} />
        )}
      </Sheet>
    </>
  );
}
