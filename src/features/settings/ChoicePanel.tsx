import { getSettingChoices, type ChoiceKey } from './settingChoices';
import { updateSettings } from '../../database/commands/settings';
import { useLocalization } from '../../i18n/useLocalization';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useStoreState } from '../../store/useStore';
import { ListCard } from '../../ui/ListCard';
import { RadioRow } from '../../ui/RadioRow';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

export function ChoicePanel({ choiceKey, onClose }: { choiceKey: ChoiceKey; onClose: () => void }) {
  const { title, subtitle, options } = getSettingChoices(useLocalization())[choiceKey];
  const { settings } = useStoreState();
  const executeCommand = useExecuteCommand();

  function selectValue(value: string) {
    if (executeCommand(updateSettings, { [choiceKey]: value }).isCommitted) onClose();
  }

  return (
    <SheetPanel title={title} subtitle={subtitle}>
      <ListCard>
        {options.map(({ value, label, description }) => (
          <RadioRow
            key={value}
            title={label}
            subtitle={description}
            isSelected={value === settings[choiceKey]}
            onPress={() => selectValue(value)}
          />
        ))}
      </ListCard>
    </SheetPanel>
  );
}
