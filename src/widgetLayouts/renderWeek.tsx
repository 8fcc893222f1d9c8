import type { ReactNode } from 'react';

import type { LayoutContext } from './layoutTypes';
import type { DayPeriod, WidgetChip, WidgetDay } from '../services/widgetSnapshot';

/** The medium size lists each day's items. The large size is a timetable with one row per period of the day. */
export function renderWeek({ content, family, colors, views }: LayoutContext<'WeekWidget'>) {
  'widget';
  const { Root, Stack, Label, Header, Divider, DayNumber, Chip, EmptyState, getEqualLength } = views;
  const { days, weekdayNames, periodNames, emptyText } = content;
  const isTimetable = family === 'systemLarge';
  const TIMED_PERIODS = ['morning', 'afternoon', 'evening'] as const;

  function listPeriodChips(day: WidgetDay, period: DayPeriod): WidgetChip[] {
    return day.chips.filter((chip) => chip.period === period).slice(0, 2);
  }

  function listVisibleChips(day: WidgetDay): WidgetChip[] {
    if (!isTimetable) return day.chips.slice(0, 4);
    return listPeriodChips(day, 'allDay').concat(
      TIMED_PERIODS.flatMap((period) => listPeriodChips(day, period)),
    );
  }

  function renderRow(renderCell: (day: WidgetDay, columnIndex: number) => ReactNode) {
    return (
      <Stack direction="row" width="fill" alignX="center">
        {days.map((day, columnIndex) => (
          <Stack key={columnIndex} width={getEqualLength(40)} paddingX={1}>
            {renderCell(day, columnIndex)}
          </Stack>
        ))}
      </Stack>
    );
  }

  function renderDate(day: WidgetDay, columnIndex: number) {
    return (
      <Stack width="fill" alignX="center" gap={2} link={day}>
        <Label text={weekdayNames[columnIndex] ?? ''} size={10} color={colors.secondaryText} />
        <DayNumber
          day={day}
          diameter={22}
          fontSize={13}
          hiddenCount={day.chipCount - listVisibleChips(day).length}
        />
      </Stack>
    );
  }

  function renderChips({ url }: WidgetDay, chips: WidgetChip[], hasTime = false) {
    if (chips.length === 0) return null;
    const accessibilityLabel = chips
      .map((chip) => `${chip.time ?? ''} ${chip.accessibilityLabel}`)
      .join(', ');
    return (
      <Stack width="fill" gap={2} link={{ url, accessibilityLabel }}>
        {chips.map((chip, index) => (
          <Chip key={index} chip={chip} height={hasTime ? 28 : 15} hasTime={hasTime} />
        ))}
      </Stack>
    );
  }

  function renderPeriod(period: (typeof TIMED_PERIODS)[number]) {
    return (
      <Stack key={period} width="fill" height={getEqualLength(70)}>
        <Stack direction="row" width="fill" alignY="center" gap={6} paddingX={4}>
          <Label text={periodNames[period]} size={9} weight="semibold" color={colors.secondaryText} />
          <Divider />
        </Stack>
        {renderRow((day) => renderChips(day, listPeriodChips(day, period), true))}
      </Stack>
    );
  }

  function renderItems() {
    if (emptyText) return <EmptyState text={emptyText} />;
    if (!isTimetable) return renderRow((day) => renderChips(day, listVisibleChips(day)));
    return (
      <Stack width="fill" height="fill" gap={3}>
        {renderRow((day) => renderChips(day, listPeriodChips(day, 'allDay')))}
        {TIMED_PERIODS.map(renderPeriod)}
      </Stack>
    );
  }

  return (
    <Root url={content.url} fill={colors.surface} inset={12}>
      <Stack width="fill" height="fill" gap={4}>
        <Header title={content.title} detail={content.subtitle} />
        {renderRow(renderDate)}
        {renderItems()}
      </Stack>
    </Root>
  );
}
