import type { TFunction } from 'i18next';

import type { Formatter } from '~/lib/i18n/formatter';

import type { SensorState } from './sensor-store';

const MAX_GOOD_ACCURACY_M = 50;
const MAX_USABLE_ACCURACY_M = 200;
/** The only compass level that iOS bounds by 20°. */
const BEST_COMPASS_LEVEL = 3;

export type PositionGrade = 'good' | 'poor' | 'tooUncertain';
export type AlignmentMethod = 'landmark' | 'sun' | 'horizon';
type PositionFields = Pick<SensorState, 'accuracyM' | 'positionStatus'>;
type CompassFields = Pick<SensorState, 'compassLevel' | 'headingAccuracyDeg'>;

export function getPositionGrade({ accuracyM, positionStatus }: PositionFields): PositionGrade {
  if (accuracyM !== null && accuracyM > MAX_USABLE_ACCURACY_M) return 'tooUncertain';
  const isGood =
    positionStatus === 'live' && accuracyM !== null && accuracyM <= MAX_GOOD_ACCURACY_M;
  return isGood ? 'good' : 'poor';
}

export function isCalibrationNeeded({ compassLevel }: CompassFields): boolean {
  return compassLevel !== null && compassLevel < BEST_COMPASS_LEVEL;
}

/** "GPS ±5 m" */
export function describePositionAccuracy(
  { accuracyM, positionStatus }: PositionFields,
  translate: TFunction,
  formatter: Formatter,
): string {
  if (positionStatus === 'silent') return translate('ar.accuracy.positionSilent');
  if (positionStatus !== 'live') return translate('ar.accuracy.positionMissing');
  if (accuracyM === null) return translate('ar.accuracy.positionUnknown');
  return translate('ar.accuracy.position', { accuracy: formatter.formatNumber(accuracyM) });
}

/** Names the alignment method, else the platform's bound, else its level. It claims no measurement. */
export function describeHeadingAccuracy(
  compass: CompassFields,
  alignmentMethod: AlignmentMethod | null,
  translate: TFunction,
): string {
  if (alignmentMethod) return translate(`ar.accuracy.aligned.${alignmentMethod}`);
  if (compass.headingAccuracyDeg !== null) {
    return translate('ar.accuracy.compassBound', { degrees: compass.headingAccuracyDeg });
  }
  if (compass.compassLevel === null) return translate('ar.accuracy.compassUnknown');
  return translate(
    isCalibrationNeeded(compass) ? 'ar.accuracy.compassPoor' : 'ar.accuracy.compassCalibrated',
  );
}
