import { useFormContext, type UseFormReturn, useWatch } from 'react-hook-form';

import {
  dimensionsTextSchema,
  positionTextSchema,
  type TurbineFormTexts,
  type TurbineFormValues,
} from '~/lib/editor/form-schemas';
import type { Position } from '~/lib/geo/position';
import type { TurbineDimensions } from '~/lib/projects/project';

export function useTurbineForm(): UseFormReturn<TurbineFormTexts, unknown, TurbineFormValues> {
  return useFormContext<TurbineFormTexts, unknown, TurbineFormValues>();
}

/** Returns the position in the fields, or null while they are invalid. */
export function useEnteredPosition(): Position | null {
  const texts = useWatch({ control: useTurbineForm().control, name: 'position' });
  return positionTextSchema.safeParse(texts).data ?? null;
}

/** Returns the hub height and rotor diameter in the fields, or null while they are invalid. */
export function useEnteredDimensions(): TurbineDimensions | null {
  const texts = useWatch({ control: useTurbineForm().control, name: 'dimensions' });
  return dimensionsTextSchema.safeParse(texts).data ?? null;
}
