import * as z from 'zod/mini';

import type { CoordinateAxis, CoordinateError } from '~/lib/coordinates/coordinate-result';
import {
  parseCoordinate,
  parseCoordinateFields,
  parseCoordinatePair,
} from '~/lib/coordinates/parse-coordinates';
import type { Position } from '~/lib/geo/position';
import { parseDecimal } from '~/lib/numbers/parse-decimal';
import {
  dimensionsSchema,
  groundElevationSchema,
  hubHeightSchema,
  nameSchema,
  positionSchema,
  rotorDiameterSchema,
  totalHeightSchema,
  type ValidationCode,
} from '~/lib/projects/project-schema';

// These schemas read typed text and pass the values to the rules in `project-schema`.

/** The message of a form's issue, which is an i18n key. */
export type FormErrorCode = ValidationCode | `coordinates.${CoordinateError}`;
export type PositionTexts = Record<CoordinateAxis, string>;

function addIssue(
  payload: z.core.ParsePayload,
  message: FormErrorCode,
  path: string[] = [],
): never {
  payload.issues.push({ code: 'custom', message, path, input: payload.value });
  return z.NEVER;
}

function readOptionalNumber(text: string, payload: z.core.ParsePayload): number | null {
  if (text.trim() === '') return null;
  return parseDecimal(text) ?? addIssue(payload, 'editor.numberInvalid');
}

function readNumber(text: string, payload: z.core.ParsePayload): number {
  return readOptionalNumber(text, payload) ?? addIssue(payload, 'editor.numberRequired');
}

/** Returns the error that `text` has whatever the other field holds. */
function getCoordinateFieldError(text: string, axis: CoordinateAxis): CoordinateError | null {
  const { error } = parseCoordinate(text, axis);
  if (error === 'gridNeedsPair') return null;
  if (error !== 'malformedValue') return error;
  // The text may be a whole pair that was refused, such as one in RT 90.
  const pairError = parseCoordinatePair(text).error;
  return pairError === 'malformedPair' ? error : pairError;
}

function readPosition({ lat, lon }: PositionTexts, payload: z.core.ParsePayload): Position {
  const pair = parseCoordinatePair(lat).value ?? parseCoordinatePair(lon).value;
  if (pair) return pair;
  const { value, error } = parseCoordinateFields(lat, lon);
  if (!error) return value;
  const latError = getCoordinateFieldError(lat, 'lat');
  // An error of the two fields together is shown once, at the second.
  const lonError = getCoordinateFieldError(lon, 'lon') ?? (latError ? null : error);
  if (latError) addIssue(payload, `coordinates.${latError}`, ['lat']);
  if (lonError) addIssue(payload, `coordinates.${lonError}`, ['lon']);
  return z.NEVER;
}

const numberTextSchema = z.pipe(z.string(), z.transform(readNumber));

export const positionTextSchema = z.pipe(
  z.pipe(z.object({ lat: z.string(), lon: z.string() }), z.transform(readPosition)),
  positionSchema,
);

export const dimensionsTextSchema = z.pipe(
  z.object({
    hubHeightM: z.pipe(numberTextSchema, hubHeightSchema),
    rotorDiameterM: z.pipe(numberTextSchema, rotorDiameterSchema),
  }),
  dimensionsSchema,
);

export const turbineFormSchema = z.object({
  position: positionTextSchema,
  dimensions: dimensionsTextSchema,
  groundElevationM: z.pipe(
    z.pipe(z.string(), z.transform(readOptionalNumber)),
    groundElevationSchema,
  ),
  appliesSizeToAll: z.boolean(),
});
export type TurbineFormTexts = z.input<typeof turbineFormSchema>;
export type TurbineFormValues = z.output<typeof turbineFormSchema>;

export const totalHeightFormSchema = z.object({
  totalHeightM: z.pipe(numberTextSchema, totalHeightSchema),
});

export const alternativeNameFormSchema = z.object({ name: nameSchema });
