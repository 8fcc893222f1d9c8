import type { LayoutContext } from './layoutTypes';

export function renderRoom({ content, family, colors, views }: LayoutContext<'RoomWidget'>) {
  'widget';
  const { Root, Stack, Label, Picture } = views;
  const isLarge = family === 'systemLarge';

  return (
    <Root url={content.url} fill={colors.roomBackground} inset={isLarge ? 14 : 8}>
      <Stack width="fill" height="fill" alignX="center" gap={2}>
        {content.emptyText && (
          <Label
            text={content.emptyText}
            size={isLarge ? 13 : 11}
            weight="semibold"
            color={colors.secondaryText}
          />
        )}
        <Picture imageName={content.imageName} size="fill" accessibilityLabel={content.accessibilityLabel} />
      </Stack>
    </Root>
  );
}
