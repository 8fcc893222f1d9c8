import { uniq } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { getSpriteLayout, SpriteImage } from './SpriteImage';
import type { Sprite, SpriteFrames } from '../sprites/sprite';
import { useIsMotionEnabled } from '../useIsMotionEnabled';

/** Every frame has the same bounds. Repeating a frame shows it for longer. */
export interface AnimationClip {
  frames: SpriteFrames;
  frameDurationMs: number;
}

interface SpriteAnimationProps {
  clip: AnimationClip;
  scale: number;
  /** The frames of every clip that can follow. They stay mounted, so a change of clip loads no image. */
  preloadedFrames?: readonly Sprite[];
}

/**
 * Loops `clip`, anchored at the parent's top left corner, by stepping a strip of frames behind a window.
 * It is a CSS animation, so it needs no timer and no React state.
 */
export const SpriteAnimation = memo(function SpriteAnimation({
  clip,
  scale,
  preloadedFrames = clip.frames,
}: SpriteAnimationProps) {
  const isMotionEnabled = useIsMotionEnabled();
  const stripFrames = uniq(preloadedFrames);
  const [firstFrame] = clip.frames;
  // The gap keeps a neighbouring frame out of the window at a fractional `scale`.
  const frameStride = 2 * firstFrame.width;
  const getFrameStyle = (frame: Sprite) => ({
    transform: [{ translateX: -stripFrames.indexOf(frame) * frameStride * scale }],
  });
  const keyframes = Object.fromEntries(
    [...clip.frames, firstFrame].map((frame, index) => [
      `${(100 * index) / clip.frames.length}%`,
      getFrameStyle(frame),
    ]),
  );

  return (
    <View style={[getSpriteLayout(firstFrame, scale), styles.window]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          getFrameStyle(firstFrame),
          isMotionEnabled && {
            animationName: keyframes,
            animationDuration: clip.frames.length * clip.frameDurationMs,
            animationTimingFunction: 'step-end',
            animationIterationCount: 'infinite',
          },
        ]}
      >
        {stripFrames.map((frame, index) => (
          <SpriteImage
            key={index}
            sprite={frame}
            scale={scale}
            anchor={{ x: index * frameStride - frame.offsetX, y: -frame.offsetY }}
          />
        ))}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'none' },
});
