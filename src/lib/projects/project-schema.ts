import * as z from 'zod/mini';

import { MAX_ALTERNATIVE_COUNT, MAX_TURBINE_COUNT, type Turbine } from './project';

/** The limits of own projects. The validation messages interpolate them by these names. */
export const VALIDATION_LIMITS = {
  maxNameLength: 60,
  maxNotesLength: 500,
  minHubHeightM: 30,
  maxHubHeightM: 300,
  minRotorDiameterM: 20,
  maxRotorDiameterM: 300,
  minGroundElevationM: -500,
  maxGroundElevationM: 5000,
  // Every total height in this range derives to a valid hub height and rotor diameter.
  minTotalHeightM: 50,
  maxTotalHeightM: 420,
  maxTurbineCount: MAX_TURBINE_COUNT,
  maxAlternativeCount: MAX_ALTERNATIVE_COUNT,
} as const;

/** The message of every issue in this file is one of these codes, which are i18n keys. */
export type ValidationCode = `editor.${
  | 'nameRequired'
  | 'nameTooLong'
  | 'notesTooLong'
  | 'numberRequired'
  | 'numberInvalid'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'hubHeightRange'
  | 'rotorDiameterRange'
  | 'rotorExceedsHub'
  | 'groundElevationRange'
  | 'totalHeightRange'
  | 'turbineLimit'
  | 'alternativeLimit'
  | 'alternativeRequired'}`;

function withCode(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}

function createRangeSchema(
  minimum: number,
  maximum: number,
  code: ValidationCode,
): z.ZodMiniNumber<number> {
  return z
    .number(withCode(code))
    .check(z.gte(minimum, withCode(code)), z.lte(maximum, withCode(code)));
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function createMaxLengthCheck(maxLength: number, code: ValidationCode): z.core.$ZodCheck<string> {
  return z.refine<string>((text) => countCharacters(text) <= maxLength, withCode(code));
}

/** The name of a project or of an alternative. */
export const nameSchema = z
  .string()
  .check(
    z.trim(),
    z.minLength(1, withCode('editor.nameRequired')),
    createMaxLengthCheck(VALIDATION_LIMITS.maxNameLength, 'editor.nameTooLong'),
  );

export const projectDetailsSchema = z.object({
  name: nameSchema,
  notes: z
    .string()
    .check(createMaxLengthCheck(VALIDATION_LIMITS.maxNotesLength, 'editor.notesTooLong')),
});
export type ProjectDetails = z.infer<typeof projectDetailsSchema>;

export const positionSchema = z.object({
  lat: createRangeSchema(-90, 90, 'editor.latitudeRange'),
  lon: createRangeSchema(-180, 180, 'editor.longitudeRange'),
});

export const hubHeightSchema = createRangeSchema(
  VALIDATION_LIMITS.minHubHeightM,
  VALIDATION_LIMITS.maxHubHeightM,
  'editor.hubHeightRange',
);

export const rotorDiameterSchema = createRangeSchema(
  VALIDATION_LIMITS.minRotorDiameterM,
  VALIDATION_LIMITS.maxRotorDiameterM,
  'editor.rotorDiameterRange',
);

export const dimensionsSchema = z
  .object({ hubHeightM: hubHeightSchema, rotorDiameterM: rotorDiameterSchema })
  .check(
    z.refine(({ hubHeightM, rotorDiameterM }) => rotorDiameterM <= 2 * hubHeightM, {
      ...withCode('editor.rotorExceedsHub'),
      path: ['rotorDiameterM'],
      // A hub height that is out of range is the cause, so the rotor is not blamed as well.
      when: ({ issues }) => issues.length === 0,
    }),
  );

export const groundElevationSchema = z.nullable(
  createRangeSchema(
    VALIDATION_LIMITS.minGroundElevationM,
    VALIDATION_LIMITS.maxGroundElevationM,
    'editor.groundElevationRange',
  ),
);

export const totalHeightSchema = createRangeSchema(
  VALIDATION_LIMITS.minTotalHeightM,
  VALIDATION_LIMITS.maxTotalHeightM,
  'editor.totalHeightRange',
);

const turbineSchema = z.safeExtend(dimensionsSchema, {
  ...positionSchema.shape,
  groundElevationM: groundElevationSchema,
});

const alternativeSchema = z.object({
  name: nameSchema,
  turbines: z
    .array(turbineSchema)
    .check(z.maxLength(MAX_TURBINE_COUNT, withCode('editor.turbineLimit'))),
});

/** What an own project must satisfy to be saved from the editor. */
export const projectSchema = z.extend(projectDetailsSchema, {
  alternatives: z
    .array(alternativeSchema)
    .check(
      z.minLength(1, withCode('editor.alternativeRequired')),
      z.maxLength(MAX_ALTERNATIVE_COUNT, withCode('editor.alternativeLimit')),
    ),
});

/** Returns the code of the first rule of `schema` that `value` breaks, or null when it is valid. */
export function findIssueCode(schema: z.ZodMiniType, value: unknown): ValidationCode | null {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue ? (issue.message as ValidationCode) : null;
}

export function getTurbineIssueCode(
  turbine: Omit<Turbine, 'id' | 'dimensionsSource'>,
): ValidationCode | null {
  return findIssueCode(turbineSchema, turbine);
}
