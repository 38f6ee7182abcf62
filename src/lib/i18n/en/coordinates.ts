/** One message for each `CoordinateError`. */
export const coordinates = {
  empty: 'A coordinate is missing.',
  unknownText: 'This has letters or symbols that are not part of a coordinate.',
  malformedValue: 'This is not one coordinate. Write it as 59.85396 or 59°51′14″.',
  malformedPair: 'This is not two coordinates. Write them as 59.85396, 13.81062.',
  singleValue: 'This is only one coordinate. A position needs both north and east.',
  ambiguous: 'This can be read in more than one way. Put a semicolon between the two coordinates.',
  latitudeRange: 'Latitude must be from −90 to 90.',
  longitudeRange: 'Longitude must be from −180 to 180.',
  minutesRange: 'Minutes and seconds must be below 60.',
  signWithLetter: 'Use a minus sign or a compass letter, not both.',
  sameAxis: 'Both coordinates have the same direction. One must be north and one east.',
  wrongAxis: 'North and east seem to be swapped.',
  mixedSystems: 'One value is in degrees and the other in metres. Use the same system for both.',
  gridNeedsPair: 'This is in metres. For SWEREF 99 TM, paste north and east together.',
  gridRange: 'This is not SWEREF 99 TM in Sweden, where north has seven digits and east six.',
  rt90: 'This looks like RT 90, which is not supported. Use SWEREF 99 TM or WGS 84.',
  localSweref:
    'This looks like a local SWEREF 99 zone, which is not supported. Use SWEREF 99 TM or WGS 84.',
  otherSystem: 'This coordinate system is not supported. Use SWEREF 99 TM or WGS 84.',
} as const;
