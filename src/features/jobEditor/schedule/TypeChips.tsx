import type { ScheduleType } from '../../../domain/scheduleType';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';

interface TypeChipsProps {
  typeId: string;
  onChange: (typeId: string) => void;
  /** Also offers the types of the other kind (work or payment), which need the other panel. */
  onChangeKind?: (type: ScheduleType) => void;
}

/** Draws nothing when there is only one type to choose. */
export function TypeChips({ typeId, onChange, onChangeKind }: TypeChipsProps) {
  const { formatScheduleTypeName } = useLocalization();
  const { scheduleTypes } = useStoreState();
  const isPayment = scheduleTypes.find(({ id }) => id === typeId)?.isPayment;
  const types = scheduleTypes.filter((type) => onChangeKind || type.isPayment === isPayment);
  if (types.length < 2) return null;

  return (
    <ChipRow>
      {types.map((type) => (
        <Chip
          key={type.id}
          role="radio"
          label={formatScheduleTypeName(type)}
          tone={type.color}
          isSelected={type.id === typeId}
          onPress={() => (type.isPayment === isPayment ? onChange(type.id) : onChangeKind?.(type))}
        />
      ))}
    </ChipRow>
  );
}
