import type { PaletteColor } from './paletteColor';
import { createRequiredTextSchema } from './validation';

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

export const scheduleTypeNameSchema = createRequiredTextSchema(20);

export function isPresetTypeId(typeId: string): typeId is PresetTypeId {
  return PRESET_SCHEDULE_TYPES.some((preset) => preset.id === typeId);
}
