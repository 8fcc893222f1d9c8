import type * as SwiftUiViews from '@expo/ui/swift-ui';
import type * as SwiftUiModifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { Length, PlatformViews } from './layoutTypes';

type FrameAlignment = 'topLeading' | 'leading' | 'top' | 'center';

export function createIosViews(environment: WidgetEnvironment, imageDirectoryUri: string): PlatformViews {
  'widget';
  // The widget runtime defines these exports as globals. A value import would load SwiftUI views on Android too.
  const ui = globalThis as unknown as typeof SwiftUiViews & typeof SwiftUiModifiers;

  const ALIGNMENTS = {
    start: { start: 'topLeading', center: 'leading' },
    center: { start: 'top', center: 'center' },
  } as const;

  /** A tinted home screen keeps only each colour's opacity, so an opaque fill would hide the text on it. */
  function resolveFill(color: string): string {
    return environment.widgetRenderingMode === 'fullColor' ? color : '#ffffff33';
  }

  /** SwiftUI ignores the flexible lengths of a frame that also has a fixed length, so each axis gets its own. */
  function createFrames(width?: Length, height?: Length, alignment: FrameAlignment = 'center') {
    const frames = [];
    if (width === 'fill') frames.push(ui.frame({ minWidth: 0, maxWidth: Infinity, alignment }));
    else if (width !== undefined) frames.push(ui.frame({ width, alignment }));
    if (height === 'fill') frames.push(ui.frame({ minHeight: 0, maxHeight: Infinity, alignment }));
    else if (height !== undefined) frames.push(ui.frame({ height, alignment }));
    return frames;
  }

  return {
    chipFontSize: 10,
    getEqualLength: () => 'fill',

    Root({ url, fill, inset, children }) {
      // iOS 16 has no content margins, and it ignores `containerBackground`.
      const isIos16 = environment.widgetContentMargins === undefined;
      const modifiers = [
        createFrames('fill', 'fill'),
        ui.padding({ all: inset }),
        isIos16 ? ui.background(fill) : [],
      ].flat();
      return (
        <ui.ZStack modifiers={[ui.containerBackground(fill, 'widget'), ui.widgetURL(url)]}>
          {environment.widgetFamily === 'accessoryCircular' && <ui.AccessoryWidgetBackground />}
          <ui.VStack modifiers={modifiers}>{children}</ui.VStack>
        </ui.ZStack>
      );
    },

    Stack(props) {
      const { direction, gap = 0, alignX = 'start', alignY = 'start', link, children } = props;
      const { width, height, paddingX = 0, paddingY = 0, fill, radius } = props;
      const modifiers = [
        paddingX || paddingY ? ui.padding({ horizontal: paddingX, vertical: paddingY }) : [],
        createFrames(width, height, ALIGNMENTS[alignX][alignY]),
        fill ? ui.background(resolveFill(fill)) : [],
        radius ? ui.clipShape('roundedRectangle', radius) : [],
      ].flat();
      const stack =
        direction === 'row' ? (
          <ui.HStack spacing={gap} alignment={alignY === 'start' ? 'top' : 'center'} modifiers={modifiers}>
            {children}
          </ui.HStack>
        ) : (
          <ui.VStack
            spacing={gap}
            alignment={alignX === 'start' ? 'leading' : 'center'}
            modifiers={modifiers}
          >
            {children}
          </ui.VStack>
        );
      // A small widget has one tap target, which is the root's URL.
      if (!link || environment.widgetFamily === 'systemSmall') return stack;
      const linkModifiers = link.accessibilityLabel ? [ui.accessibilityLabel(link.accessibilityLabel)] : [];
      return (
        <ui.Link destination={link.url} modifiers={linkModifiers}>
          {stack}
        </ui.Link>
      );
    },

    Label({
      text,
      size,
      color,
      weight = 'regular',
      overflow = 'ellipsis',
      isStruckThrough,
      isPrivacySensitive,
    }) {
      const overflowModifiers = {
        ellipsis: [ui.lineLimit(1)],
        shrink: [ui.lineLimit(1), ui.minimumScaleFactor(0.5)],
        wrap: [ui.lineLimit(2), ui.multilineTextAlignment('center')],
      };
      const modifiers = [
        ui.font({ size, weight }),
        ui.foregroundStyle(color),
        isStruckThrough ? ui.strikethrough({ isActive: true, pattern: 'solid' }) : [],
        isPrivacySensitive ? ui.privacySensitive() : [],
        overflowModifiers[overflow],
      ].flat();
      return <ui.Text modifiers={modifiers}>{text}</ui.Text>;
    },

    SpaceBetween({ direction, children }) {
      const content = [children[0], <ui.Spacer key="spacer" minLength={2} />, children[1]];
      if (direction === 'row') return <ui.HStack spacing={0}>{content}</ui.HStack>;
      return (
        <ui.VStack spacing={0} alignment="leading">
          {content}
        </ui.VStack>
      );
    },

    Marker({ width, height, color }) {
      return <ui.Capsule modifiers={[ui.foregroundStyle(color), ui.frame({ width, height })]} />;
    },

    Picture({ imageName, size, accessibilityLabel }) {
      const modifiers = [
        ui.resizable(),
        ui.widgetAccentedRenderingMode('fullColor'),
        ui.aspectRatio({ contentMode: 'fit' }),
        createFrames(size, size),
        accessibilityLabel ? ui.accessibilityLabel(accessibilityLabel) : ui.accessibilityHidden(),
      ].flat();
      return <ui.Image uiImage={imageDirectoryUri + imageName} modifiers={modifiers} />;
    },

    ProgressBar({ fraction, color, trackColor }) {
      // The runtime has no GeometryReader, so the bar is a row of segments of equal width.
      const SEGMENT_COUNT = 25;
      const filledCount = Math.min(
        Math.ceil(fraction * SEGMENT_COUNT),
        SEGMENT_COUNT - (fraction < 1 ? 1 : 0),
      );
      const modifiers = createFrames('fill', 8).concat(ui.clipShape('capsule'), ui.accessibilityHidden());
      // The segments overlap by one point, which hides the seams between them.
      return (
        <ui.HStack spacing={-1} modifiers={modifiers}>
          {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
            <ui.Rectangle
              key={index}
              modifiers={[ui.foregroundStyle(index < filledCount ? color : resolveFill(trackColor))]}
            />
          ))}
        </ui.HStack>
      );
    },
  };
}
