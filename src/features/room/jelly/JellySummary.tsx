import { StyleSheet, View } from 'react-native';

import { JellyProgress } from './JellyProgress';
import { JellyRow } from './JellyRow';
import { CAPPED_JELLY_REASONS, DAILY_JELLY_CAP, JELLY_REWARDS } from '../../../domain/jelly';
import { GHOST_REWARD } from '../../../domain/room/ghostEvent';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Card } from '../../../ui/Card';
import { JellyIcon } from '../../../ui/JellyIcon';
import { ListCard } from '../../../ui/ListCard';
import { Section, SectionHeader } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

/** Everything above the history: the balance, today's progress and the ways to earn. */
export function JellySummary() {
  const { t, formatNumber } = useLocalization();
  const { balance, earnedToday } = useStoreState().jelly;
  const remainingAmount = DAILY_JELLY_CAP - earnedToday;
  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <View>
          <Text color="secondary">{t('room.jelly.balance')}</Text>
          <View style={styles.balance}>
            <JellyIcon size={33} />
            <Text variant="display" isTabular>
              {formatNumber(balance)}
            </Text>
          </View>
        </View>
        <JellyProgress />
        <Text variant="caption" color="secondary">
          {remainingAmount > 0
            ? t('room.jelly.remaining', { amount: remainingAmount })
            : t('room.jelly.capReached')}
        </Text>
      </Card>
      <Section title={t('room.jelly.howToEarn')}>
        <ListCard>
          {CAPPED_JELLY_REASONS.map((reason) => (
            <JellyRow
              key={reason}
              reason={reason}
              detail={t(`room.jelly.rules.${reason}`)}
              amount={JELLY_REWARDS[reason]}
            />
          ))}
          <JellyRow
            reason="ghost"
            detail={t('room.jelly.rules.ghost', { cap: DAILY_JELLY_CAP })}
            amount={GHOST_REWARD}
          />
        </ListCard>
      </Section>
      <SectionHeader title={t('room.jelly.history')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, paddingBottom: 8 },
  card: { gap: 8 },
  balance: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
