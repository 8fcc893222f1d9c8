import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { Icon } from './Icon';
import { Text } from './Text';
import type { ToneName } from './theme/colors';
import { useColors } from './theme/useColors';

interface AvatarProps {
  /** An icon, or a name whose first character is shown. */
  content: LucideIcon | string;
  tone: ToneName;
  size?: number;
}

export function Avatar({ content, tone, size = 40 }: AvatarProps) {
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size * 0.35, backgroundColor }]}
    >
      {typeof content === 'string' ? (
        <Text weight="bold" color={tone} allowFontScaling={false}>
          {getInitial(content)}
        </Text>
      ) : (
        <Icon icon={content} size={size * 0.55} color={tone} />
      )}
    </View>
  );
}

function getInitial(name: string): string {
  const [firstCharacter = ''] = splitGraphemes(name);
  return firstCharacter.toUpperCase();
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
