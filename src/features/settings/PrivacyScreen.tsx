import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Avatar } from '../../ui/Avatar';
import { CatImage } from '../../ui/CatImage';
import { ListCard } from '../../ui/ListCard';
import { StackScreen } from '../../ui/screen/StackScreen';
import { Text } from '../../ui/Text';

const TOPICS = [
  { topic: 'storage', icon: Smartphone, tone: 'received' },
  { topic: 'calendar', icon: CalendarDays, tone: 'sky' },
  { topic: 'sharing', icon: Share, tone: 'violet' },
  { topic: 'lockScreen', icon: Eye, tone: 'orange' },
  { topic: 'deviceBackup', icon: CloudUpload, tone: 'cyan' },
] as const;

export function PrivacyScreen() {
  const { t } = useLocalization();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <View style={styles.introduction}>
        <CatImage scale={3} />
        <Text role="heading" variant="heading" align="center">
          {t('settings.privacy.headline')}
        </Text>
      </View>
      <ListCard>
        {TOPICS.map(({ topic, icon, tone }) => (
          <View key={topic} style={styles.topic}>
            <View style={styles.topicHeader}>
              <Avatar content={icon} tone={tone} size={32} />
              <Text role="heading" weight="semibold" style={styles.topicTitle}>
                {t(`settings.privacy.${topic}.title`)}
              </Text>
            </View>
            <Text color="secondary">{t(`settings.privacy.${topic}.body`)}</Text>
          </View>
        ))}
      </ListCard>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 12, paddingVertical: 12 },
  topic: { gap: 8, paddingVertical: 14 },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  topicTitle: { flex: 1 },
});
