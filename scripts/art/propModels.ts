import type { DrawnPropId } from './propDrawings';
import * as bedroom from './props/bedroom';
import * as catThings from './props/catThings';
import * as cherryBlossom from './props/cherryBlossom';
import * as chuseok from './props/chuseok';
import * as desks from './props/desks';
import * as gear from './props/gear';
import * as halloween from './props/halloween';
import * as livingRoom from './props/livingRoom';
import * as ornaments from './props/ornaments';
import * as rugs from './props/rugs';
import * as seollal from './props/seollal';
import * as summer from './props/summer';
import * as wallItems from './props/wallItems';
import * as windows from './props/windows';
import * as winter from './props/winter';
import type { Model } from './rendering/model';
import type { PropId } from '../../src/domain/room/propCatalog';

/** Each module of `props/` exports its models under their catalogue ids. */
export const PROP_MODELS: Record<Exclude<PropId, DrawnPropId>, Model> = {
  ...bedroom,
  ...catThings,
  ...cherryBlossom,
  ...chuseok,
  ...desks,
  ...gear,
  ...halloween,
  ...livingRoom,
  ...ornaments,
  ...rugs,
  ...seollal,
  ...summer,
  ...wallItems,
  ...windows,
  ...winter,
};
