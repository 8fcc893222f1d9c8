// Generated from scripts/art by `npm run generate:sprites`. Do not edit.
import blink0 from '../../../../../assets/sprites/cat/blink0.png';
import celebrate0 from '../../../../../assets/sprites/cat/celebrate0.png';
import celebrate1 from '../../../../../assets/sprites/cat/celebrate1.png';
import celebrate2 from '../../../../../assets/sprites/cat/celebrate2.png';
import celebrate3 from '../../../../../assets/sprites/cat/celebrate3.png';
import happy0 from '../../../../../assets/sprites/cat/happy0.png';
import happy1 from '../../../../../assets/sprites/cat/happy1.png';
import sit0 from '../../../../../assets/sprites/cat/sit0.png';
import sleep0 from '../../../../../assets/sprites/cat/sleep0.png';
import sleep1 from '../../../../../assets/sprites/cat/sleep1.png';
import tailSwish0 from '../../../../../assets/sprites/cat/tailSwish0.png';
import tailSwish1 from '../../../../../assets/sprites/cat/tailSwish1.png';
import tailSwish2 from '../../../../../assets/sprites/cat/tailSwish2.png';
import tailSwish3 from '../../../../../assets/sprites/cat/tailSwish3.png';
import walkAway0 from '../../../../../assets/sprites/cat/walkAway0.png';
import walkAway1 from '../../../../../assets/sprites/cat/walkAway1.png';
import walkAway2 from '../../../../../assets/sprites/cat/walkAway2.png';
import walkAway3 from '../../../../../assets/sprites/cat/walkAway3.png';
import walkTowards0 from '../../../../../assets/sprites/cat/walkTowards0.png';
import walkTowards1 from '../../../../../assets/sprites/cat/walkTowards1.png';
import walkTowards2 from '../../../../../assets/sprites/cat/walkTowards2.png';
import walkTowards3 from '../../../../../assets/sprites/cat/walkTowards3.png';
import type { SpriteFrames } from '../sprite';

export const CAT_SPRITES = {
  sit: [{ source: sit0, width: 30, height: 26, offsetX: -15, offsetY: -23 }],
  blink: [{ source: blink0, width: 30, height: 26, offsetX: -15, offsetY: -23 }],
  tailSwish: [
    { source: tailSwish0, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: tailSwish1, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: tailSwish2, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: tailSwish3, width: 30, height: 26, offsetX: -15, offsetY: -23 },
  ],
  walkTowards: [
    { source: walkTowards0, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: walkTowards1, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: walkTowards2, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: walkTowards3, width: 30, height: 26, offsetX: -15, offsetY: -23 },
  ],
  walkAway: [
    { source: walkAway0, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: walkAway1, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: walkAway2, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: walkAway3, width: 30, height: 26, offsetX: -15, offsetY: -23 },
  ],
  sleep: [
    { source: sleep0, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: sleep1, width: 30, height: 26, offsetX: -15, offsetY: -23 },
  ],
  happy: [
    { source: happy0, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: happy1, width: 30, height: 26, offsetX: -15, offsetY: -23 },
  ],
  celebrate: [
    { source: celebrate0, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: celebrate1, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: celebrate2, width: 30, height: 26, offsetX: -15, offsetY: -23 },
    { source: celebrate3, width: 30, height: 26, offsetX: -15, offsetY: -23 },
  ],
} satisfies Record<string, SpriteFrames>;
