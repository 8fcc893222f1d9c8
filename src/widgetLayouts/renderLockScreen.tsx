import type { LayoutContext } from './layoutTypes';

// The lock screen turns brightness into opacity, so these widgets use white and grey in both colour schemes.

export function renderNextItem({ content, family, views }: LayoutContext<'NextItemWidget'>) {
  'widget';
  const { Root, Stack, Label } = views;
  const { url, label, title, detail } = content;

  return (
    <Root url={url} fill="transparent" inset={0}>
      {family === 'accessoryInline' ? (
        <Label text={detail ? `${detail} ${title}` : title} size={15} weight="semibold" color="#ffffff" />
      ) : (
        <Stack width="fill" gap={1}>
          <Label text={label} size={12} weight="semibold" color="#d9d9d9" />
          <Label text={title} size={17} weight="bold" color="#ffffff" />
          {detail && <Label text={detail} size={13} color="#ffffff" />}
        </Stack>
      )}
    </Root>
  );
}

export function renderReceived({ content, family, views }: LayoutContext<'ReceivedWidget'>) {
  'widget';
  const { Root, Stack, Label } = views;
  const isCircular = family === 'accessoryCircular';
  const { label, text } = isCircular ? content.compactReceived : content.received;

  return (
    <Root url={content.url} fill="transparent" inset={isCircular ? 6 : 0}>
      {family === 'accessoryInline' ? (
        <Label text={`${label} ${text}`} size={15} weight="semibold" color="#ffffff" isPrivacySensitive />
      ) : (
        <Stack width="fill" alignX={isCircular ? 'center' : 'start'} gap={1}>
          <Label text={label} size={12} weight="semibold" color="#d9d9d9" />
          <Label
            text={text}
            size={isCircular ? 17 : 22}
            weight="bold"
            color="#ffffff"
            overflow="shrink"
            isPrivacySensitive
          />
        </Stack>
      )}
    </Root>
  );
}
