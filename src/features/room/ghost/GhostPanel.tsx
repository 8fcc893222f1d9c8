import CalendarDays from 'lucide-react-native/icons/calendar-days';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { StyleSheet, View } from 'react-native';

import { useGhostStatusText } from './useGhostStatusText';
import { DAILY_JELLY_CAP } from '../../../domain/jelly';
import { GHOST_REWARD, MAX_GHOST_APPEARANCES, type GhostStatus } from '../../../domain/room/ghostEvent';
import { useLocalization } from '../../../i18n/useLocalization';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { Text } from '../../../ui/Text';
import { getGhostFrames } from '../sprites/sprites';
import { SpriteThumbnail } from '../SpriteThumbnail';

export function GhostPanel({ status, onClose }: { status: GhostStatus; onClose: () => void }) {
  const { t } = useLocalization();
  const [sprite] = getGhostFrames(status.kind === 'allCaught' ? 'caught' : 'float');
  return (
    <SheetPanel
      title={t('room.ghost.title')}
      footer={<Button label={t('common.close')} variant="secondary" onPress={onClose} />}
    >
      <View style={styles.summary}>
        <SpriteThumbnail sprite={sprite} width={90} height={76} maxScale={5} />
        <Text variant="subheading" align="center">
          {t(`room.ghost.summaries.${status.kind}`)}
        </Text>
        <Badge label={useGhostStatusText(status)} tone="violet" />
      </View>
      <Notice icon={CalendarDays} tone="neutral" message={t('room.ghost.schedule')} />
      <Notice
        icon={PawPrint}
        tone="jelly"
        message={t('room.ghost.reward', {
          limit: MAX_GHOST_APPEARANCES,
          amount: GHOST_REWARD,
          cap: DAILY_JELLY_CAP,
        })}
      />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 8, paddingBottom: 8 },
});
