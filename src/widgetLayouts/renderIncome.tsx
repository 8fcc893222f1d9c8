import type { LayoutContext } from './layoutTypes';
import type { WidgetAmount } from '../services/widgetSnapshot';
import type { Tone } from '../ui/theme/colors';

export function renderIncome({ content, family, colors, views }: LayoutContext<'IncomeWidget'>) {
  'widget';
  const { Root, Stack, SpaceBetween, Label, Marker, ProgressBar, Cat, EmptyState } = views;
  const { received, expected, nextMonth, overdue, receivedFraction, emptyText } = content;

  function renderAmount(text: string, size: number, color: string) {
    return <Label text={text} size={size} weight="bold" color={color} overflow="shrink" isPrivacySensitive />;
  }

  function renderTile({ label, text, url }: WidgetAmount & { url: string }, tone: Tone) {
    return (
      <Stack
        width="fill"
        height="fill"
        alignY="center"
        gap={2}
        paddingX={12}
        fill={tone.fill}
        radius={12}
        link={{ url }}
      >
        <Label text={label} size={11} color={tone.text} />
        {renderAmount(text, 17, tone.text)}
      </Stack>
    );
  }

  if (emptyText) {
    return (
      <Root url={content.url} fill={colors.surface} inset={14}>
        <EmptyState text={emptyText} />
      </Root>
    );
  }

  const monthColumn = (
    <Stack width="fill" height="fill">
      <SpaceBetween direction="column">
        <Stack width="fill" gap={2}>
          <SpaceBetween direction="row">
            <Label text={received.label} size={12} color={colors.secondaryText} />
            <Cat size={24} />
          </SpaceBetween>
          {renderAmount(received.text, 22, colors.text)}
        </Stack>
        <Stack width="fill" gap={10}>
          <ProgressBar
            fraction={receivedFraction ?? 0}
            color={colors.receivedBar}
            trackColor={receivedFraction === null ? colors.fill : colors.expectedBar}
          />
          <Stack width="fill" gap={1}>
            <Stack direction="row" alignY="center" gap={4}>
              <Marker width={6} height={6} color={colors.expectedBar} />
              <Label text={expected.label} size={11} color={colors.secondaryText} />
            </Stack>
            {renderAmount(expected.text, 15, colors.text)}
          </Stack>
        </Stack>
      </SpaceBetween>
    </Stack>
  );

  return (
    <Root url={content.url} fill={colors.surface} inset={14}>
      <Stack direction="row" width="fill" height="fill" gap={16}>
        {monthColumn}
        {family === 'systemMedium' && (
          <Stack width="fill" height="fill" gap={6}>
            {overdue && renderTile(overdue, colors.tones.overdue)}
            {renderTile(nextMonth, colors.tones.expected)}
          </Stack>
        )}
      </Stack>
    </Root>
  );
}
