import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { getSettingChoices, type ChoiceKey } from './settingChoices';
import { updateSettings } from '../../database/commands/settings';
import { useLocalization } from '../../i18n/useLocalization';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useStoreState } from '../../store/useStore';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import type { ToneName } from '../../ui/theme/colors';

interface RowIconProps {
  icon: LucideIcon;
  tone: ToneName;
}

interface LinkRowProps extends RowIconProps {
  title: string;
  subtitle?: string;
  href: Href;
}

interface ChoiceRowProps extends RowIconProps {
  choiceKey: ChoiceKey;
  onOpen: (choiceKey: ChoiceKey) => void;
}

export function LinkRow({ title, subtitle, href, ...iconProps }: LinkRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<RowIcon {...iconProps} />}
      onPress={() => router.navigate(href)}
    />
  );
}

export function ChoiceRow({ choiceKey, onOpen, ...iconProps }: ChoiceRowProps) {
  const { title, options } = getSettingChoices(useLocalization())[choiceKey];
  const { settings } = useStoreState();
  return (
    <ListRow
      title={title}
      value={options.find(({ value }) => value === settings[choiceKey])?.label}
      leading={<RowIcon {...iconProps} />}
      onPress={() => onOpen(choiceKey)}
    />
  );
}

export function WidgetAmountsRow() {
  const { t } = useLocalization();
  const { settings } = useStoreState();
  const executeCommand = useExecuteCommand();
  return (
    <SwitchRow
      title={t('settings.hideWidgetAmounts.title')}
      subtitle={t('settings.hideWidgetAmounts.subtitle')}
      leading={<RowIcon icon={EyeOff} tone="violet" />}
      isOn={settings.shouldHideWidgetAmounts}
      onChange={(shouldHideWidgetAmounts) => executeCommand(updateSettings, { shouldHideWidgetAmounts })}
    />
  );
}

function RowIcon({ icon, tone }: RowIconProps) {
  return <Avatar content={icon} tone={tone} size={32} />;
}
