import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isTurbineValid } from '~/lib/editor/invalid-turbines';
import type { Turbine } from '~/lib/projects/project';
import type { MapPin } from '~/services/map';
import type { Palette } from '~/theme/palettes';
import { usePalette } from '~/theme/theme-provider';

function createPinFactory(
  palette: Palette,
  translate: TFunction,
): (turbine: Turbine, index: number) => MapPin {
  const pinCache = new WeakMap<Turbine, MapPin>();
  return (turbine, index) => {
    const label = String(index + 1);
    const cachedPin = pinCache.get(turbine);
    if (cachedPin?.label === label) return cachedPin;
    const pin: MapPin = {
      id: turbine.id,
      position: { lat: turbine.lat, lon: turbine.lon },
      label,
      accessibilityLabel: translate('editor.turbineTitle', { number: label }),
      color: isTurbineValid(turbine) ? palette['own-project'] : palette.danger,
      contentColor: palette.surface,
    };
    pinCache.set(turbine, pin);
    return pin;
  };
}

/** An unchanged turbine keeps its pin object, which is what stops the map from re-rendering it. */
export function useTurbinePins(turbines: readonly Turbine[]): MapPin[] {
  const { t } = useTranslation();
  const palette = usePalette();
  const getPin = useMemo(() => createPinFactory(palette, t), [palette, t]);
  return useMemo(() => turbines.map(getPin), [turbines, getPin]);
}
