import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import type { ToneName } from '../../ui/theme/colors';

/** Returns a function that gives the translated name and the tone of a schedule type. */
export function useScheduleTypeLookup(): (typeId: string) => { name: string; tone: ToneName } {
  const { scheduleTypes } = useStoreState();
  const { formatScheduleTypeName } = useLocalization();
  return function getScheduleType(typeId) {
    const type = scheduleTypes.find(({ id }) => id === typeId);
    return type ? { name: formatScheduleTypeName(type), tone: type.color } : { name: '', tone: 'neutral' };
  };
}
