import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '~/lib/i18n/use-formatter';
import type { DirectionAngles } from '~/lib/projection/direction';

import { InstructionRow } from './instruction-row';

/** `sun` is null while the sun is below the horizon. */
export function SunInstruction({ sun }: { sun: DirectionAngles | null }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!sun) return <InstructionRow body={t('alignment.sun.belowHorizon')} />;
  return (
    <InstructionRow
      title={t('alignment.sun.aim', {
        bearing: formatter.formatBearing(sun.bearingDeg),
        elevation: formatter.formatNumber(sun.elevationDeg),
      })}
      body={t('alignment.sun.warning')}
      isWarning
    />
  );
}
