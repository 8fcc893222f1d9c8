import type { PaletteColor } from '../../../domain/paletteColor';
import { useLocalization } from '../../../i18n/useLocalization';
import { ColorPicker } from '../../../ui/form/ColorPicker';
import { ListCard } from '../../../ui/ListCard';
import { RadioRow } from '../../../ui/RadioRow';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';

interface ColorPanelProps {
  color: PaletteColor | null;
  onSelect: (color: PaletteColor | null) => void;
}

export function ColorPanel({ color, onSelect }: ColorPanelProps) {
  const { t } = useLocalization();
  return (
    <SheetPanel title={t('common.color')}>
      <ListCard>
        <RadioRow
          title={t('jobEditor.details.automaticColor')}
          subtitle={t('jobEditor.details.automaticColorHint')}
          isSelected={color === null}
          onPress={() => onSelect(null)}
        />
      </ListCard>
      <ColorPicker value={color} onChange={onSelect} />
    </SheetPanel>
  );
}
