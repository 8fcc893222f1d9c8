import type { WidgetEnvironment, WidgetFamily } from 'expo-widgets';

import type { createSharedViews } from './createSharedViews';
import type { CreatePlatformViews, RenderContent, StoredSnapshot, WidgetProps } from './layoutTypes';
import type { LocalizedText } from '../domain/language';
import type { ColorScheme } from '../domain/settings';
import type { WidgetContents, WidgetName } from '../services/widgetSnapshot';
import type { Colors } from '../ui/theme/colors';

/** What a layout needs even when it has no snapshot. */
export interface LayoutConstants {
  appUrl: string;
  catImageName: string;
  colorsByScheme: Record<ColorScheme, Colors>;
  /** Used on Android, whose environment has no `widgetFamily`. */
  defaultFamily: WidgetFamily;
  openAppText: LocalizedText;
}

interface LayoutDependencies<Name extends WidgetName> {
  constants: LayoutConstants;
  createPlatformViews: CreatePlatformViews;
  createSharedViews: typeof createSharedViews;
  renderContent: RenderContent<Name>;
}

/** Renders the entry of `props.snapshot` for the current time, or "Open the app" when there is none. */
export function renderWidget<Name extends WidgetName>(
  props: WidgetProps | null,
  environment: WidgetEnvironment,
  dependencies: LayoutDependencies<Name>,
) {
  'widget';
  const { appUrl, catImageName, colorsByScheme, defaultFamily, openAppText } = dependencies.constants;
  const colors = colorsByScheme[environment.colorScheme ?? 'light'];
  const family = environment.widgetFamily ?? defaultFamily;
  // iOS renders each timeline entry ahead of its `date`. Android has no `date`, and renders at each update.
  const timestamp = environment.date?.getTime() ?? Date.now();

  function parseSnapshot(): StoredSnapshot<WidgetContents[Name]> | null {
    try {
      const snapshot = JSON.parse(props?.snapshot ?? '');
      return Array.isArray(snapshot.entries) && snapshot.language in openAppText ? snapshot : null;
    } catch {
      return null;
    }
  }

  const snapshot = parseSnapshot();
  const platformViews = dependencies.createPlatformViews(environment, snapshot?.imageDirectoryUri ?? '');
  const entry = snapshot?.entries.filter(({ startsAt }) => startsAt <= timestamp).pop();

  if (snapshot && entry && timestamp < snapshot.expiresAt) {
    const sharedViews = dependencies.createSharedViews(platformViews, colors, catImageName);
    const views = Object.assign(sharedViews, platformViews);
    return dependencies.renderContent({ content: entry.content, family, colors, views });
  }

  const { Root, Stack, Label, Picture } = platformViews;
  const isOnLockScreen = family.startsWith('accessory');
  // Without a snapshot the language is unknown, so the text is in both where two lines fit.
  const hasOneLine = family === 'accessoryInline' || family === 'accessoryCircular';
  const defaultLines = hasOneLine ? [openAppText.en] : [openAppText.ko, openAppText.en];
  const lines = snapshot ? [openAppText[snapshot.language]] : defaultLines;
  const color = isOnLockScreen ? '#ffffff' : colors.secondaryText;
  return (
    <Root url={appUrl} fill={isOnLockScreen ? 'transparent' : colors.surface} inset={4}>
      <Stack alignX="center" gap={2}>
        {snapshot && !isOnLockScreen && <Picture imageName={catImageName} size={44} />}
        {lines.map((text) => (
          <Label key={text} text={text} size={13} weight="semibold" color={color} overflow="wrap" />
        ))}
      </Stack>
    </Root>
  );
}
