import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useCanvasCursor } from './useCanvasCursor';
import { useStrokeGesture } from './useStrokeGesture';
import type { WallpaperPainter } from './useWallpaperPainter';
import { WALLPAPER_VIEW_BOX, WallpaperImage } from './WallpaperImage';
import { getPaletteEntry, WALLPAPER_SIZE } from '../../../domain/room/wallpaper';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A translucent mid-tone, visible on every palette colour. */
const GRID_COLOR = 'rgba(140, 120, 110, 0.25)';
const GRID_PATH = range(WALLPAPER_SIZE + 1)
  .map((offset) => `M${offset} 0v${WALLPAPER_SIZE}M0 ${offset}h${WALLPAPER_SIZE}`)
  .join('');

export function PaintCanvas({ painter, cellSize }: { painter: WallpaperPainter; cellSize: number }) {
  const { pixels, tool, colorIndex, applyTool } = painter;
  const { gesture, strokePath } = useStrokeGesture(cellSize, applyTool);
  const strokeProps = useAnimatedProps(() => ({ d: strokePath.get() }));
  const cursorProps = useCanvasCursor(pixels, applyTool);
  const size = cellSize * WALLPAPER_SIZE;

  // A finished stroke stays on screen until `pixels` includes it, which prevents a flicker.
  useEffect(() => strokePath.set(''), [strokePath, pixels, tool, colorIndex]);

  return (
    <GestureDetector gesture={gesture}>
      <View {...cursorProps} style={{ width: size, height: size }}>
        <WallpaperImage pixels={pixels} size={size} />
        <Svg width={size} height={size} viewBox={WALLPAPER_VIEW_BOX} style={StyleSheet.absoluteFill}>
          {tool === 'brush' && (
            <AnimatedPath animatedProps={strokeProps} fill={getPaletteEntry(colorIndex).color} />
          )}
          <Path d={GRID_PATH} stroke={GRID_COLOR} strokeWidth={1 / cellSize} />
        </Svg>
      </View>
    </GestureDetector>
  );
}
