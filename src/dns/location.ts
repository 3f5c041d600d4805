import type { FieldValue } from './types';

type LocationData = Record<string, FieldValue>;

const LOCATION_SYNTAX =
  /^((?:[\d.]+ ){1,3})([NS]) ((?:[\d.]+ ){1,3})([EW]) (-?[\d.]+M?(?: [\d.]+M?){0,3})$/;

// RFC 1876 gives these defaults, in metres.
const DEFAULT_SIZE = 1;
const DEFAULT_HORIZONTAL_PRECISION = 10_000;
const DEFAULT_VERTICAL_PRECISION = 10;

function parseNumbers(text: string): number[] {
  return text.trim().replace(/M/g, '').split(' ').map(Number);
}

function parseAngle(
  axis: 'lat' | 'long',
  text: string,
  direction: string,
): LocationData | undefined {
  const [degrees = 0, minutes = 0, seconds = 0] = parseNumbers(text);
  const maxDegrees = axis === 'lat' ? 90 : 180;
  const isInRange = degrees <= maxDegrees && minutes < 60 && seconds < 60;
  if (!isInRange) return undefined;
  return {
    [`${axis}_degrees`]: degrees,
    [`${axis}_minutes`]: minutes,
    [`${axis}_seconds`]: seconds,
    [`${axis}_direction`]: direction,
  };
}

/** Parses the single-spaced value of a LOC record into its `data`. Returns undefined for invalid `text`. */
export function parseLocation(text: string): LocationData | undefined {
  const match = LOCATION_SYNTAX.exec(text.toUpperCase());
  if (!match) return undefined;
  const [
    ,
    latitudeText = '',
    northOrSouth = '',
    longitudeText = '',
    eastOrWest = '',
    distanceText = '',
  ] = match;
  const latitude = parseAngle('lat', latitudeText, northOrSouth);
  const longitude = parseAngle('long', longitudeText, eastOrWest);
  const distances = parseNumbers(distanceText);
  if (!latitude || !longitude || distances.some(Number.isNaN)) return undefined;
  return {
    ...latitude,
    ...longitude,
    altitude: distances[0] ?? 0,
    size: distances[1] ?? DEFAULT_SIZE,
    precision_horz: distances[2] ?? DEFAULT_HORIZONTAL_PRECISION,
    precision_vert: distances[3] ?? DEFAULT_VERTICAL_PRECISION,
  };
}

/** Returns the zone-file spelling of a LOC record's `data`. */
export function formatLocation(data: LocationData): string {
  const angles = ['lat', 'long'].flatMap(axis =>
    ['degrees', 'minutes', 'seconds', 'direction'].map(
      part => data[`${axis}_${part}`] ?? 0,
    ),
  );
  const distances = [
    'altitude',
    'size',
    'precision_horz',
    'precision_vert',
  ].map(key => `${data[key] ?? 0}m`);
  return [...angles, ...distances].join(' ');
}
