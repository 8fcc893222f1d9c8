import type { LayoutContext } from './layoutTypes';
import type { WidgetDay } from '../services/widgetSnapshot';

export function renderMonth({ content, family, colors, views }: LayoutContext<'MonthWidget'>) {
  'widget';
  const { Root, Stack, Label, Marker, Header, Divider, DayNumber, Chip, getEqualLength } = views;
  const { weeks, weekdayNames } = content;
  const isLarge = family === 'systemLarge';
  const columnWidth = getEqualLength(40);
  const rowHeight = getEqualLength(Math.floor(276 / weeks.length));
  const hasSixWeeks = weeks.length === 6;

  function renderDayWithDots(day: WidgetDay) {
    const tones = day.chips.map((chip) => chip.tone).filter((tone) => tone !== 'holiday');
    return (
      <Stack alignX="center">
        <DayNumber day={day} diameter={hasSixWeeks ? 13 : 15} fontSize={9} />
        <Stack direction="row" gap={1}>
          {tones.map((tone, index) => (
            <Marker key={index} width={3} height={3} color={colors.tones[tone].text} />
          ))}
        </Stack>
      </Stack>
    );
  }

  function renderDayWithChips(day: WidgetDay) {
    const chips = day.chips.slice(0, 2);
    const hiddenCount = day.chipCount - chips.length;
    return (
      <Stack width="fill" height="fill" alignX="center" gap={1} paddingX={1} link={day}>
        <DayNumber day={day} diameter={hasSixWeeks ? 16 : 18} fontSize={11} hiddenCount={hiddenCount} />
        {chips.map((chip, index) => (
          <Chip key={index} chip={chip} height={hasSixWeeks ? 13 : 15} />
        ))}
      </Stack>
    );
  }

  function renderWeekRow(days: (WidgetDay | null)[], rowIndex: number) {
    const renderDay = isLarge ? renderDayWithChips : renderDayWithDots;
    return (
      <Stack key={rowIndex} width="fill" height={rowHeight} gap={hasSixWeeks ? 0 : 2}>
        {isLarge && <Divider />}
        <Stack direction="row" width="fill" height="fill" alignX="center">
          {days.map((day, columnIndex) => (
            <Stack key={columnIndex} width={columnWidth} height="fill" alignX="center">
              {day && renderDay(day)}
            </Stack>
          ))}
        </Stack>
      </Stack>
    );
  }

  return (
    <Root url={content.url} fill={colors.surface} inset={isLarge ? 12 : 10}>
      <Stack width="fill" height="fill" gap={isLarge ? 4 : 2}>
        <Header title={content.title} detail={isLarge ? content.emptyText : null} />
        <Stack direction="row" width="fill" alignX="center">
          {weekdayNames.map((name) => (
            <Stack key={name} width={columnWidth} alignX="center">
              <Label
                text={isLarge ? name : name.charAt(0)}
                size={isLarge ? 10 : 8}
                color={colors.secondaryText}
              />
            </Stack>
          ))}
        </Stack>
        <Stack width="fill" height="fill">
          {weeks.map(renderWeekRow)}
        </Stack>
      </Stack>
    </Root>
  );
}
