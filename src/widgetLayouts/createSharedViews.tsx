import type { PlatformViews, SharedViews } from './layoutTypes';
import type { Colors } from '../ui/theme/colors';

export function createSharedViews(views: PlatformViews, colors: Colors, catImageName: string): SharedViews {
  'widget';
  const { Stack, SpaceBetween, Label, Picture } = views;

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

    EmptyState({ text }) {
      return (
        <Stack width="fill" height="fill" alignX="center" alignY="center" gap={4}>
          <Cat size={44} />
          <Label text={text} size={12} color={colors.secondaryText} overflow="wrap" />
        </Stack>
      );
    },

    DayNumber({ day, diameter, fontSize }) {
      const kindColors = {
        holiday: colors.tones.overdue.text,
        saturday: colors.saturday,
        weekday: colors.text,
      };
      const color = kindColors[day.kind];
      return (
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
    },

    Chip({ chip, height, hasTime }) {
      const holidayTone = { text: colors.tones.overdue.text, fill: undefined };
      const tone = chip.tone === 'holiday' ? holidayTone : colors.tones[chip.tone];
      return (
        <Stack width="fill" height={height} alignY="center" paddingX={3} fill={tone.fill} radius={4}>
          {hasTime && chip.time && <Label text={chip.time} size={10} color={tone.text} overflow="clip" />}
          <Label
            text={chip.title}
            size={height < 15 ? 9 : 10}
            weight="semibold"
            color={tone.text}
            overflow="clip"
            isStruckThrough={chip.isDone}
          />
        </Stack>
      );
    },
  };
}
