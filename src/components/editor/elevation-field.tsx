import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGroundElevation } from '~/components/terrain/use-ground-elevation';
import { Notice } from '~/components/ui/notice';
import { type InitialTurbine, isElevationStale } from '~/lib/editor/turbine-form';
import { useFormatter } from '~/lib/i18n/use-formatter';

import { FormTextField } from './form-text-field';
import { useEnteredPosition, useTurbineForm } from './turbine-form-context';

/** The optional ground elevation. While it is empty it shows the terrain's, which is then used. */
export function ElevationField({
  initialTurbine,
}: {
  initialTurbine: InitialTurbine;
}): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatNumber } = useFormatter();
  const { control } = useTurbineForm();
  const text = useWatch({ control, name: 'groundElevationM' });
  const position = useEnteredPosition();
  const { elevationM, isLoading } = useGroundElevation(position);

  function getPlaceholder(): string | undefined {
    if (elevationM !== null)
      return t('editor.elevationFromTerrain', { elevation: formatNumber(elevationM) });
    return position && !isLoading ? t('editor.elevationUnknown') : undefined;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="groundElevationM"
        label={t('editor.groundElevation')}
        placeholder={getPlaceholder()}
        suffix="m"
        hint={
          text.trim() !== '' && elevationM !== null
            ? t('editor.elevationOverridesTerrain', {
                elevation: formatHeight(Math.round(elevationM)),
              })
            : t('editor.elevationHint')
        }
        // The decimal pad has no minus sign on iOS.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        testID="ground-elevation"
      />
      {position && isElevationStale(initialTurbine, position, text) && (
        <Notice tone="warning" message={t('editor.elevationStale')} />
      )}
    </>
  );
}
