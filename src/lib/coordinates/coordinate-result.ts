export type CoordinateAxis = 'lat' | 'lon';

/** Each code has its message at the i18n key `coordinates.<code>`. */
export type CoordinateError =
  | 'empty'
  | 'unknownText'
  | 'malformedValue'
  | 'malformedPair'
  | 'singleValue'
  | 'ambiguous'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'minutesRange'
  | 'signWithLetter'
  | 'sameAxis'
  | 'wrongAxis'
  | 'mixedSystems'
  | 'gridNeedsPair'
  | 'gridRange'
  | 'rt90'
  | 'localSweref'
  | 'otherSystem';

export type CoordinateResult<Value> =
  { value: Value; error: null } | { value: null; error: CoordinateError };

export function acceptValue<Value>(value: Value): CoordinateResult<Value> {
  return { value, error: null };
}

export function rejectValue(error: CoordinateError): CoordinateResult<never> {
  return { value: null, error };
}
