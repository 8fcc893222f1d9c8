import { z } from 'zod';

import { PALETTE_COLORS, type PaletteColor } from './paletteColor';
import { createUniqueNameSchema, type UniqueNameRule } from './uniqueName';

export interface ScheduleType {
  id: string;
  /** `null` for a preset that the user has not renamed, whose name follows the language. */
  name: string | null;
  color: PaletteColor;
  isPayment: boolean;
}

export const PRESET_SCHEDULE_TYPES = [
  { id: 'deadline', name: null, color: 'sky', isPayment: false },
  { id: 'payment', name: null, color: 'orange', isPayment: true },
  { id: 'visit', name: null, color: 'rose', isPayment: false },
  { id: 'meeting', name: null, color: 'violet', isPayment: false },
  { id: 'contact', name: null, color: 'teal', isPayment: false },
] as const satisfies ScheduleType[];

export type PresetTypeId = (typeof PRESET_SCHEDULE_TYPES)[number]['id'];

export function createScheduleTypeSchema(nameRule: UniqueNameRule) {
  return z.object({
    name: createUniqueNameSchema(nameRule),
    color: z.enum(PALETTE_COLORS),
    isPayment: z.boolean(),
  });
}

export function isPresetTypeId(typeId: string): typeId is PresetTypeId {
  return PRESET_SCHEDULE_TYPES.some((preset) => preset.id === typeId);
}

/**
 * Returns why `isPayment` cannot change, or `null` when it can. Presets keep theirs, so that a type of
 * each kind always exists.
 */
export function getPaymentFlagLock(typeId: string, itemCount: number): 'preset' | 'inUse' | null {
  if (isPresetTypeId(typeId)) return 'preset';
  return itemCount > 0 ? 'inUse' : null;
}

/** Returns the types that can take the items of `deletedType`: the others of the same kind. */
export function listReplacementTypes(
  scheduleTypes: readonly ScheduleType[],
  deletedType: ScheduleType,
): ScheduleType[] {
  return scheduleTypes.filter(
    ({ id, isPayment }) => id !== deletedType.id && isPayment === deletedType.isPayment,
  );
}
