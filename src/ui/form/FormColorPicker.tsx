import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { ColorPicker } from './ColorPicker';
import type { PaletteColor } from '../../domain/paletteColor';

interface FormColorPickerProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, PaletteColor>;
}

/** A `ColorPicker` bound to the field `name` of a react-hook-form form. */
export function FormColorPicker<Values extends FieldValues, Output>(
  props: FormColorPickerProps<Values, Output>,
) {
  return (
    <Controller
      {...props}
      render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
    />
  );
}
