import { SpeechBubble } from './SpeechBubble';
import type { RoomCat } from './useRoomCat';
import { ColorSchemeContext } from '../../../ui/theme/useColors';
import { Anchor } from '../scene/Anchor';
import { Particles } from '../scene/Particles';

/** In art pixels above the floor point. */
const FACE_HEIGHT = 9;
const SPEECH_HEIGHT = 25;

/** The cat's particles and speech, which are drawn in front of all the furniture. */
export function CatEffects({ cat: { point, reaction, isAsleep }, scale }: { cat: RoomCat; scale: number }) {
  if (!reaction && !isAsleep) return null;
  return (
    <>
      <Anchor point={{ x: point.x, y: point.y - FACE_HEIGHT }} scale={scale}>
        <Particles key={reaction?.speech} effect={reaction?.effect ?? 'zzz'} scale={scale} />
      </Anchor>
      {reaction && (
        // The art behind the bubble is light in both colour schemes.
        <ColorSchemeContext value="light">
          <SpeechBubble
            text={reaction.speech}
            point={{ x: point.x, y: point.y - SPEECH_HEIGHT }}
            scale={scale}
          />
        </ColorSchemeContext>
      )}
    </>
  );
}
