import { range, sumBy } from 'es-toolkit';

import { catchGhost, grantDailyOpenJelly } from '../../src/database/commands/jelly';
import { placeProp, purchaseProp, removePlacement } from '../../src/database/commands/roomProps';
import type { CommandContext } from '../../src/database/database';
import { getJellyStatus } from '../../src/database/queries/jelly';
import { getRoom } from '../../src/database/queries/room';
import { getKoreaDate } from '../../src/domain/dates';
import { MAX_GHOST_APPEARANCES } from '../../src/domain/room/ghostEvent';
import type { PlacedProp } from '../../src/domain/room/placement';
import { getProp, type PropId } from '../../src/domain/room/propCatalog';

const PLACED_PROPS: PlacedProp[] = [
  { propId: 'window', x: 3, y: 0, rotation: 0 },
  { propId: 'wallClock', x: 1, y: 0, rotation: 0 },
  { propId: 'photoGarland', x: 0, y: 3, rotation: 1 },
  { propId: 'rug', x: 2, y: 2, rotation: 0 },
  { propId: 'plant', x: 0, y: 0, rotation: 0 },
  { propId: 'desk', x: 1, y: 0, rotation: 0 },
  { propId: 'catTower', x: 5, y: 0, rotation: 0 },
  { propId: 'bookshelf', x: 0, y: 1, rotation: 1 },
  { propId: 'sofa', x: 0, y: 3, rotation: 1 },
  { propId: 'lamp', x: 0, y: 5, rotation: 0 },
  { propId: 'bowl', x: 5, y: 2, rotation: 0 },
  { propId: 'cushion', x: 2, y: 5, rotation: 0 },
  { propId: 'yarnBall', x: 5, y: 4, rotation: 0 },
];
const STORED_PROP_IDS: PropId[] = ['camera', 'parcelBox', 'frame'];
const MIN_FINAL_BALANCE = 100;
const DAYS_BETWEEN_PURCHASES = 4;

/** Earns jelly on past days and spends it through the app's own commands, so the ledger matches the room. */
export function insertSampleRoom(context: CommandContext): void {
  const { database, now } = context;
  const getPastContext = (dayCount: number) => ({ ...context, now: now.minus({ days: dayCount }) });
  const purchases = [...STORED_PROP_IDS, ...PLACED_PROPS.map(({ propId }) => propId)]
    .map(getProp)
    .filter(({ isStarter }) => !isStarter);
  const requiredBalance = sumBy(purchases, ({ price }) => price) + MIN_FINAL_BALANCE;

  for (
    let dayCount = 1;
    getJellyStatus(database, getKoreaDate(now)).balance < requiredBalance;
    dayCount += 1
  ) {
    recordVisit(getPastContext(dayCount));
  }
  purchases.forEach(({ id }, index) => purchaseProp(getPastContext(1 + index * DAYS_BETWEEN_PURCHASES), id));
  for (const propId of getRoom(database).ownedPropIds) removePlacement(context, propId);
  for (const placedProp of PLACED_PROPS) placeProp(context, placedProp);
}

function recordVisit(context: CommandContext): void {
  grantDailyOpenJelly(context);
  for (const appearanceIndex of range(MAX_GHOST_APPEARANCES)) catchGhost(context, appearanceIndex + 1);
}
