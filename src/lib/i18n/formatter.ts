import type { TFunction } from 'i18next';

import { normalizeDegrees } from '~/lib/geo/angles';
import type { Position } from '~/lib/geo/position';
import type { Settings } from '~/lib/settings/settings';

import type { Language } from './translation';

/** Stands for a value that is not known, such as a distance without a position. */
export const UNKNOWN_VALUE = '—';

const LOCALES: Record<Language, string> = { en: 'en-GB', sv: 'sv-SE' };
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export interface Formatter {
  /** Groups thousands, and shows up to `maxFractionDigits` decimals (none by default). */
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** "650 m" and "2.0 km", or "2,000 m" when the distance unit is metres. */
  formatDistance(distanceM: number | null | undefined): string;
  /** Always in metres, with up to one decimal: "245 m". */
  formatHeight(heightM: number | null | undefined): string;
  /** "NE" */
  formatCompassPoint(bearingDeg: number): string;
  /** "NE 38°" */
  formatBearing(bearingDeg: number | null | undefined): string;
  /** "59.61420, 15.08310", with decimal points in both languages so that it can be pasted. */
  formatPosition(position: Position): string;
  /** "20 Nov 2026". A date without a time keeps its day in every time zone. */
  formatDate(isoDate: string): string;
  /** "20 Nov 2026, 14:05", in the phone's time zone. */
  formatDateTime(timestampMs: number): string;
}

export function createFormatter(
  language: Language,
  distanceUnit: Settings['distanceUnit'],
  translate: TFunction,
): Formatter {
  const locale = LOCALES[language];
  // Constructing an Intl object is slow on Hermes, so each is made once.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const dateFormat = new Intl.DateTimeFormat(locale, dateOptions);
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });

  function formatNumber(
    value: number,
    maximumFractionDigits = 0,
    minimumFractionDigits = 0,
  ): string {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(key, numberFormat);
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** maximumFractionDigits;
    return numberFormat.format(roundsToZero ? 0 : value);
  }

  function formatCompassPoint(bearingDeg: number): string {
    const index = Math.round(normalizeDegrees(bearingDeg) / 45) % COMPASS_POINTS.length;
    return translate(`common.compassPoints.${COMPASS_POINTS[index] ?? 'n'}`);
  }

  return {
    formatNumber,
    formatCompassPoint,
    formatDistance(distanceM) {
      if (distanceM == null) return UNKNOWN_VALUE;
      if (distanceUnit === 'm' || Math.round(distanceM) < 1000)
        return `${formatNumber(distanceM)} m`;
      const fractionDigits = distanceM < 99_950 ? 1 : 0;
      return `${formatNumber(distanceM / 1000, fractionDigits, fractionDigits)} km`;
    },
    formatHeight: (heightM) => (heightM == null ? UNKNOWN_VALUE : `${formatNumber(heightM, 1)} m`),
    formatBearing: (bearingDeg) =>
      bearingDeg == null
        ? UNKNOWN_VALUE
        : `${formatCompassPoint(bearingDeg)} ${normalizeDegrees(Math.round(bearingDeg))}°`,
    formatPosition: ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    formatDate: (isoDate) =>
      dateFormat.format(new Date(isoDate.includes('T') ? isoDate : `${isoDate}T12:00:00`)),
    formatDateTime: (timestampMs) =>
      `${dateFormat.format(timestampMs)}, ${timeFormat.format(timestampMs)}`,
  };
}

/** Orders names as Swedish does, with Å, Ä and Ö last, in either interface language. */
export const compareNames = new Intl.Collator('sv').compare;
