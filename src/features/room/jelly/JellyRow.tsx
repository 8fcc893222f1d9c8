import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ghost from 'lucide-react-native/icons/ghost';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';

import type { JellyReason } from '../../../domain/jelly';
import { useLocalization } from '../../../i18n/useLocalization';
import { Avatar } from '../../../ui/Avatar';
import { Text } from '../../../ui/Text';
import type { ToneName } from '../../../ui/theme/colors';

const REASON_AVATARS: Record<JellyReason, { content: LucideIcon; tone: ToneName }> = {
  dailyOpen: { content: Sun, tone: 'expected' },
  itemDone: { content: CircleCheck, tone: 'sky' },
  paymentConfirmed: { content: Banknote, tone: 'received' },
  ghost: { content: Ghost, tone: 'violet' },
  purchase: { content: ShoppingBag, tone: 'neutral' },
};

interface JellyRowProps {
  reason: JellyReason;
  detail: string;
  amount: number;
}

export function JellyRow({ reason, detail, amount }: JellyRowProps) {
  const { t, formatNumber } = useLocalization();
  const title = t(`room.jelly.reasons.${reason}`);
  const signedAmount = amount > 0 ? `+${amount}` : formatNumber(amount);
  return (
    <View
      accessible
      aria-label={[title, detail, t('common.jellyAmount', { amount: signedAmount })].join(', ')}
      style={styles.row}
    >
      <Avatar {...REASON_AVATARS[reason]} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
      <Text weight="bold" color={amount > 0 ? 'jelly' : 'primary'} isTabular>
        {signedAmount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1 },
});
