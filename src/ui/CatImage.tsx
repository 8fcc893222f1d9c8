import { Image } from 'expo-image';

import catSprite from '../../assets/sprites/cat.png';

/** `scale` is the size of one art pixel in points. */
export function CatImage({ scale }: { scale: number }) {
  return <Image aria-hidden source={catSprite} style={{ width: 24 * scale, height: 20 * scale }} />;
}
