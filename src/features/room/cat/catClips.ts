import type { AnimationClip } from '../scene/SpriteAnimation';
import type { Sprite } from '../sprites/sprite';
import { getCatFrames } from '../sprites/sprites';

const [sitFrame] = getCatFrames('sit');
const [blinkFrame] = getCatFrames('blink');
const tailFrames = getCatFrames('tailSwish');
const pauseFrames = Array<Sprite>(9).fill(sitFrame);

export const CAT_CLIPS = {
  idle: {
    frames: [sitFrame, ...pauseFrames, blinkFrame, ...pauseFrames, ...tailFrames, ...tailFrames, blinkFrame],
    frameDurationMs: 170,
  },
  walkTowards: { frames: getCatFrames('walkTowards'), frameDurationMs: 150 },
  walkAway: { frames: getCatFrames('walkAway'), frameDurationMs: 150 },
  sleep: { frames: getCatFrames('sleep'), frameDurationMs: 1400 },
  drowsy: { frames: [blinkFrame, blinkFrame, sitFrame], frameDurationMs: 450 },
  happy: { frames: getCatFrames('happy'), frameDurationMs: 220 },
  celebrate: { frames: getCatFrames('celebrate'), frameDurationMs: 130 },
} satisfies Record<string, AnimationClip>;

export const ALL_CAT_FRAMES = Object.values(CAT_CLIPS).flatMap(({ frames }) => frames);
