import type { PlatformViews, SharedViews } from './layoutTypes';
import type { Colors } from '../ui/theme/colors';

export function createSharedViews(views: PlatformViews, colors: Colors, catImageName: string): SharedViews {
  'widget';
  const { Stack, SpaceBetween, Label, Picture, chipFontSize } = views;

  function Cat({ size }: { size: number }) {
    return <Picture imageName={catImageName} size={size} />;
  }

  return {
    Cat,

    Header({ title, detail }) {
      return (
        <Stack width="fill" paddingX={4}>
          <SpaceBetween direction="row">
            <Label text={title} size={14} weight="bold" color={colors.text} />
            {detail && <Label text={detail} size={11} color={colors.secondaryText} />}
          </SpaceBetween>
        </Stack>
      );
    },

    Divider: () => <Stack width="fill" height={1} fill={colors.border} />,

    EmptyState({ text }) {
      return (
        <Stack width="fill" height="fill" alignX="center" alignY="center" gap={4}>
          <Cat size={44} />
          <Label text={text} size={12} color={colors.secondaryText} overflow="wrap" />
        </Stack>
      );
    },

    DayNumber({ day, diameter, fontSize, hiddenCount }) {
      const kindColors = {
        holiday: colors.tones.overdue.text,
        saturday: colors.saturday,
        weekday: colors.text,
      };
      const color = kindColors[day.kind];
      const numberView = (
        <Stack
          width={diameter}
          height={diameter}
          alignX="center"
          alignY="center"
          fill={day.isToday ? color : undefined}
          radius={day.isToday ? Math.ceil(diameter / 2) : undefined}
        >
          <Label
            text={String(day.dayOfMonth)}
            size={fontSize}
            weight="semibold"
            color={day.isToday ? colors.surface : color}
          />
        </Stack>
      );
      if (!hiddenCount) return numberView;
      return (
        <Stack direction="row" alignY="center">
          {numberView}
          <Label text={`+${hiddenCount}`} size={9} color={colors.secondaryText} />
        </Stack>
      );
    },

    Chip({ chip: { title, time, tone }, height, hasTime }) {
      if (tone === 'holiday') {
        return (
          <Stack width="fill" height={height} alignX="center" alignY="center">
            <Label text={title} size={chipFontSize - 1} weight="semibold" color={colors.tones.overdue.text} />
          </Stack>
        );
      }
      const { text: color, fill } = colors.tones[tone];
      return (
        <Stack width="fill" height={height} alignX="center" alignY="center" fill={fill} radius={4}>
          {hasTime && time && <Label text={time} size={9} color={color} />}
          <Label
            text={title}
            size={height < 15 ? 9 : chipFontSize}
            weight="semibold"
            color={color}
            overflow="shrink"
          />
        </Stack>
      );
    },
  };
}
