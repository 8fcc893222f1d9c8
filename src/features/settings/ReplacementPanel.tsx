import TagIcon from 'lucide-react-native/icons/tag';
import { useState } from 'react';

import type { PaletteColor } from '../../domain/paletteColor';
import { useLocalization } from '../../i18n/useLocalization';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { RadioRow } from '../../ui/RadioRow';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

interface Replacement {
  /** `null` stands for no replacement, which has no `color`. */
  id: string | null;
  name: string;
  color?: PaletteColor;
}

interface ReplacementPanelProps {
  title: string;
  subtitle: string;
  replacements: readonly Replacement[];
  onConfirm: (replacementId: string | null) => void;
  onBack: () => void;
}

/** Asks which tag or type replaces one that is in use. Nothing is preselected, because the move has no undo. */
export function ReplacementPanel({ replacements, onConfirm, ...panelProps }: ReplacementPanelProps) {
  const { t } = useLocalization();
  const [selectedId, setSelectedId] = useState<string | null>();

  return (
    <SheetPanel
      {...panelProps}
      footer={
        <Button
          label={t('settings.moveAndDelete')}
          variant="destructive"
          isDisabled={selectedId === undefined}
          onPress={() => onConfirm(selectedId ?? null)}
        />
      }
    >
      <ListCard>
        {replacements.map(({ id, name, color }) => (
          <RadioRow
            key={id ?? ''}
            title={name}
            leading={<Avatar content={color ? name : TagIcon} tone={color ?? 'neutral'} size={32} />}
            isSelected={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ListCard>
    </SheetPanel>
  );
}
