import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import { describeReminderKind } from './describeReminderKind';
import { useReminderSettings } from './useReminderSettings';
import type { ReminderKind, ReminderSetting } from '../../domain/settings';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Avatar } from '../../ui/Avatar';
import { TimeField } from '../../ui/form/TimeField';
import { ListCard } from '../../ui/ListCard';
import { Notice } from '../../ui/Notice';
import { StackScreen } from '../../ui/screen/StackScreen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';

const SECTIONS = [
  { titleKey: 'workSection', kinds: ['deadline', 'visit', 'meeting'] },
  { titleKey: 'moneySection', kinds: ['payday', 'overdue'] },
] as const;

const AVATARS = {
  deadline: { content: Flag, tone: 'sky' },
  visit: { content: MapPin, tone: 'rose' },
  meeting: { content: Users, tone: 'violet' },
  payday: { content: Wallet, tone: 'expected' },
  overdue: { content: CircleAlert, tone: 'overdue' },
} as const;

export function ReminderSettingsScreen() {
  const { t } = useLocalization();
  const { reminders, isBlocked, updateReminder, restorePermission } = useReminderSettings();
  return (
    <StackScreen title={t('reminders.title')}>
      {isBlocked && (
        <Notice
          icon={BellOff}
          tone="overdue"
          message={t('reminders.permissionDenied')}
          value={t('reminders.allow')}
          onPress={restorePermission}
        />
      )}
      {SECTIONS.map(({ titleKey, kinds }) => (
        <Section key={titleKey} title={t(`reminders.${titleKey}`)}>
          {kinds.map((kind) => (
            <ReminderCard
              key={kind}
              kind={kind}
              setting={reminders[kind]}
              onChange={(changes) => updateReminder(kind, changes)}
            />
          ))}
        </Section>
      ))}
      <Notice icon={Lock} tone="neutral" message={t('reminders.privacyNote')} />
    </StackScreen>
  );
}

interface ReminderCardProps {
  kind: ReminderKind;
  setting: ReminderSetting;
  onChange: (changes: Partial<ReminderSetting>) => void;
}

function ReminderCard({ kind, setting, onChange }: ReminderCardProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { name, timing } = describeReminderKind(kind, useStoreState().scheduleTypes, localization);
  return (
    <ListCard>
      <SwitchRow
        title={name}
        subtitle={timing}
        leading={<Avatar {...AVATARS[kind]} size={36} />}
        isOn={setting.isEnabled}
        onChange={(isEnabled) => onChange({ isEnabled })}
      />
      {setting.isEnabled && (
        <TimeField
          label={t('reminders.time')}
          accessibilityLabel={t('reminders.timeLabel', { name })}
          time={setting.time}
          onChange={(time) => onChange({ time })}
        />
      )}
    </ListCard>
  );
}
