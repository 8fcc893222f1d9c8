import type { LayoutContext } from './layoutTypes';
import type { WidgetRow } from '../services/widgetSnapshot';

export function renderToday({ content, family, colors, views }: LayoutContext<'TodayWidget'>) {
  'widget';
  const { Root, Stack, SpaceBetween, Label, Marker, EmptyState } = views;
  const { rows, hiddenRowCount, upcoming } = content;

  function renderRow({ title, detail, tone, isDone, url }: WidgetRow, index: number) {
    return (
      <Stack key={index} direction="row" width="fill" alignY="center" gap={7} link={{ url }}>
        <Marker width={3} height={28} color={isDone ? colors.disabledText : colors.tones[tone].text} />
        <Stack width="fill">
          <Label
            text={title}
            size={13}
            weight="semibold"
            color={isDone ? colors.secondaryText : colors.text}
            isStruckThrough={isDone}
          />
          <Label text={detail} size={11} color={colors.secondaryText} />
        </Stack>
      </Stack>
    );
  }

  const todayColumn = (
    <Stack width="fill" height="fill" gap={6}>
      <SpaceBetween direction="row">
        <Label text={content.title} size={13} weight="bold" color={colors.text} />
        {hiddenRowCount > 0 && (
          <Label text={`+${hiddenRowCount}`} size={11} weight="semibold" color={colors.secondaryText} />
        )}
      </SpaceBetween>
      {rows.length > 0 ? rows.map(renderRow) : <EmptyState text={content.emptyText} />}
    </Stack>
  );

  const upcomingColumn = (
    <Stack width="fill" height="fill" gap={6}>
      <Label text={upcoming.title} size={13} weight="semibold" color={colors.secondaryText} />
      {upcoming.rows.map(renderRow)}
      {upcoming.rows.length === 0 && (
        <Stack width="fill" height="fill" alignX="center" alignY="center" fill={colors.fill} radius={12}>
          <Label text={upcoming.emptyText} size={12} color={colors.secondaryText} overflow="wrap" />
        </Stack>
      )}
    </Stack>
  );

  return (
    <Root url={content.url} fill={colors.surface} inset={14}>
      <Stack direction="row" width="fill" height="fill" gap={14}>
        {todayColumn}
        {family === 'systemMedium' && upcomingColumn}
      </Stack>
    </Root>
  );
}
