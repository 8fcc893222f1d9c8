import type { LayoutContext } from './layoutTypes';
import type { WidgetDay } from '../services/widgetSnapshot';

export function renderWeek({ content, family, colors, views }: LayoutContext<'WeekWidget'>) {
  'widget';
  const { Root, Stack, Label, Header, DayNumber, Chip, EmptyState, getEqualLength } = views;
  const { days, weekdayNames, emptyText } = content;
  const isLarge = family === 'systemLarge';
  const slotCount = isLarge ? 5 : 4;

  function renderDay(day: WidgetDay, columnIndex: number) {
    const chips = day.chips.slice(0, day.chipCount > slotCount ? slotCount - 1 : slotCount);
    const hiddenCount = day.chipCount - chips.length;
    return (
      <Stack
        key={columnIndex}
        width={getEqualLength(40)}
        height={emptyText ? undefined : 'fill'}
        alignX="center"
        gap={2}
        paddingX={1}
        paddingY={isLarge ? 6 : 0}
        fill={isLarge && day.isToday ? colors.background : undefined}
        radius={isLarge ? 10 : undefined}
        link={day}
      >
        <Label text={weekdayNames[columnIndex] ?? ''} size={10} color={colors.secondaryText} />
        <DayNumber day={day} diameter={22} fontSize={13} />
        <Stack width="fill" alignX="center" gap={2} paddingY={isLarge ? 4 : 0}>
          {chips.map((chip, index) => (
            <Chip key={index} chip={chip} height={getChipHeight(chip.time)} hasTime={isLarge} />
          ))}
          {hiddenCount > 0 && <Label text={`+${hiddenCount}`} size={10} color={colors.secondaryText} />}
        </Stack>
      </Stack>
    );
  }

  function getChipHeight(time: string | null): number {
    if (!isLarge) return 15;
    return time ? 42 : 22;
  }

  return (
    <Root url={content.url} fill={colors.surface} inset={12}>
      <Stack width="fill" height="fill" gap={6}>
        <Header title={content.title} detail={content.subtitle} />
        <Stack direction="row" width="fill" height={emptyText ? undefined : 'fill'} alignX="center">
          {days.map(renderDay)}
        </Stack>
        {emptyText && <EmptyState text={emptyText} />}
      </Stack>
    </Root>
  );
}
