import type * as ComposeViews from '@expo/ui/jetpack-compose';
import type * as ComposeModifiers from '@expo/ui/jetpack-compose/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { Length, PlatformViews } from './layoutTypes';

export function createAndroidViews(
  _environment: WidgetEnvironment,
  imageDirectoryUri: string,
): PlatformViews {
  'widget';
  // The widget runtime defines these exports as globals. A value import would load Compose views on iOS too.
  const ui = globalThis as unknown as typeof ComposeViews & typeof ComposeModifiers;

  function createSizeModifiers(width?: Length, height?: Length) {
    const modifiers = [];
    if (width !== undefined) modifiers.push(width === 'fill' ? ui.fillMaxWidth() : ui.width(width));
    if (height !== undefined) modifiers.push(height === 'fill' ? ui.fillMaxHeight() : ui.height(height));
    return modifiers;
  }

  function insertGaps(children: ReactNode, gap?: number): ReactNode {
    if (!gap) return children;
    const visibleChildren = [children].flat(2).filter(Boolean);
    return visibleChildren.flatMap((child, index) =>
      index === 0 ? [child] : [<ui.Spacer key={`gap-${index}`} modifiers={[ui.size(gap, gap)]} />, child],
    );
  }

  /** Glance cannot shrink text to fit, so this estimates the size at which `text` fits a small widget. */
  function getFittingFontSize(text: string): number {
    const CONTENT_WIDTH = 112;
    const CHARACTER_WIDTH_EM = 0.58;
    return Math.floor(CONTENT_WIDTH / (text.length * CHARACTER_WIDTH_EM));
  }

  return {
    chipFontSize: 9,
    getEqualLength: (androidLength) => androidLength,

    Root({ url, fill, inset, children }) {
      const modifiers = [
        ui.fillMaxSize(),
        ui.background(fill),
        ui.cornerRadius(20),
        ui.paddingAll(inset),
        ui.openURL(url),
      ];
      return (
        <ui.Box contentAlignment="center" modifiers={modifiers}>
          {children}
        </ui.Box>
      );
    },

    Stack(props) {
      const { direction, gap, alignX = 'start', alignY = 'start', link, children } = props;
      const { width, height, paddingX = 0, paddingY = 0, fill, radius } = props;
      const verticalAlignment = alignY === 'start' ? 'top' : 'center';
      const modifiers = [
        createSizeModifiers(width, height),
        fill ? ui.background(fill) : [],
        radius ? ui.cornerRadius(radius) : [],
        paddingX || paddingY ? ui.padding(paddingX, paddingY, paddingX, paddingY) : [],
        link ? ui.openURL(link.url) : [],
      ].flat();
      return direction === 'row' ? (
        <ui.Row horizontalArrangement={alignX} verticalAlignment={verticalAlignment} modifiers={modifiers}>
          {insertGaps(children, gap)}
        </ui.Row>
      ) : (
        <ui.Column horizontalAlignment={alignX} verticalArrangement={verticalAlignment} modifiers={modifiers}>
          {insertGaps(children, gap)}
        </ui.Column>
      );
    },

    Label({ text, size, color, weight = 'regular', overflow, isStruckThrough }) {
      const style = {
        fontSize: overflow === 'shrink' ? Math.min(size, getFittingFontSize(text)) : size,
        fontWeight: weight === 'regular' ? 'normal' : 'bold',
        textAlign: overflow === 'wrap' ? 'center' : 'start',
        textDecoration: isStruckThrough ? 'lineThrough' : 'none',
      } as const;
      return (
        <ui.Text color={color} maxLines={overflow === 'wrap' ? 2 : 1} style={style}>
          {text}
        </ui.Text>
      );
    },

    SpaceBetween({ direction, children }) {
      // The last child of a LinearLayout that fills its parent gets the space that its siblings leave.
      return direction === 'row' ? (
        <ui.Row verticalAlignment="center" modifiers={[ui.fillMaxWidth()]}>
          {children[0]}
          <ui.Box contentAlignment="centerEnd" modifiers={[ui.fillMaxWidth()]}>
            {children[1]}
          </ui.Box>
        </ui.Row>
      ) : (
        <ui.Column modifiers={[ui.fillMaxSize()]}>
          {children[0]}
          <ui.Box contentAlignment="bottomStart" modifiers={[ui.fillMaxSize()]}>
            {children[1]}
          </ui.Box>
        </ui.Column>
      );
    },

    Marker({ width, height, color }) {
      const radius = Math.ceil(Math.min(width, height) / 2);
      return <ui.Box modifiers={[ui.size(width, height), ui.background(color), ui.cornerRadius(radius)]} />;
    },

    Picture({ imageName, size, accessibilityLabel }) {
      return (
        <ui.Image
          source={{ uri: imageDirectoryUri + imageName }}
          contentDescription={accessibilityLabel}
          modifiers={createSizeModifiers(size, size)}
        />
      );
    },

    ProgressBar({ fraction, color, trackColor }) {
      return (
        <ui.LinearProgressIndicator
          progress={fraction}
          color={color}
          trackColor={trackColor}
          modifiers={[ui.fillMaxWidth(), ui.height(8), ui.cornerRadius(4)]}
        />
      );
    },
  };
}
