/** In art pixels. The top left corner of the image is at its anchor plus (`offsetX`, `offsetY`). */
export interface SpriteBounds {
  width: number;
  height: number;
  offsetX: number;
  offsetY: number;
}

export interface Sprite extends SpriteBounds {
  /** The bundled PNG, enlarged so that expo-image only ever scales it down. */
  source: number;
}

/** The frames of an animation, or the rotations of a prop. */
export type SpriteFrames = readonly [Sprite, ...Sprite[]];
