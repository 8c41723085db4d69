import { z } from 'zod';
import type { Point } from '../check-ins/distance';
import * as input from '../contract/input';

const LAT = String.raw`(?<lat>-?\d+(?:\.\d+)?)`;
const LNG = String.raw`(?<lng>-?\d+(?:\.\d+)?)`;

/** A link's pin comes before the centre of its view, which may be streets away. */
const LINK_PATTERNS = [
  `^.*!3d${LAT}!4d${LNG}`,
  `mlat=${LAT}&mlon=${LNG}`,
  `//yandex\\..*[?&]pt=${LNG},${LAT}`,
  `//yandex\\..*[?&]ll=${LNG},${LAT}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${LAT},[ +]?${LNG}`,
  `/(?:place|search)/${LAT},[ +]?${LNG}`,
  `(?:@|geo:|[?&]center=)${LAT},${LNG}`,
  `[?&]cp=${LAT}~${LNG}`,
  `map=[\\d.]+/${LAT}/${LNG}`,
].map((pattern) => new RegExp(pattern));

const isLink = (pasted: string): boolean => /\/\/|geo:|\.[a-z]+\//i.test(pasted);

function readLink(link: string): Point | null {
  const plain = link.replace(/%([0-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  const found = LINK_PATTERNS.map((pattern) => pattern.exec(plain)?.groups).find(Boolean);
  return found ? { lat: Number(found.lat), lng: Number(found.lng) } : null;
}

const isSide = (token: string): boolean => /^[NSEW]$/.test(token);

/** Numbers and words, with "lat" and "lng" turned into the sides that they stand for. */
function tokensOf(text: string): string[] {
  const dotted = /\d\.\d/.test(text) ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
  const tokens: string[] =
    dotted
      .toUpperCase()
      .replace(/[−–]/g, '-')
      .match(/-?\d+(?:\.\d+)?|[A-Z]+/g) ?? [];
  const hasSides = tokens.some(isSide);
  return tokens.flatMap((token) => {
    if (!/^(LAT(ITUDE)?|LNG|LON(G|GITUDE)?)$/.test(token)) return token;
    return hasSides ? [] : token.startsWith('LAT') ? 'N' : 'E';
  });
}

/** Degrees, perhaps with minutes, seconds and a side. NaN where they make no angle. */
function angleOf(tokens: string[]): number {
  const numbers = tokens.filter((token) => !isSide(token));
  const [degrees = NaN, ...finer] = numbers.map(Number);
  const [minutes = 0, seconds = 0] = finer;
  const isWellFormed =
    finer.length <= 2 &&
    finer.every((part) => part >= 0 && part < 60) &&
    numbers.slice(0, -1).every((part) => !part.includes('.'));
  const isNegative = tokens.some((token) => /^[-SW]/.test(token));
  return isWellFormed ? (isNegative ? -1 : 1) * (Math.abs(degrees) + minutes / 60 + seconds / 3600) : NaN;
}

/** Sides stand before or after their numbers. Without sides, both angles have as many numbers. */
function secondAngleAt(tokens: string[]): number {
  const sides = tokens.flatMap((token, index) => (isSide(token) ? [index] : []));
  const [first, second] = sides;
  if (first === undefined) return tokens.length / 2;
  if (second === undefined || sides.length > 2) return NaN;
  return first === 0 ? second : first + 1;
}

function readText(text: string): Point | null {
  const tokens = tokensOf(text);
  const split = secondAngleAt(tokens);
  const latitudeSides = tokens.filter((token) => /^[NS]$/.test(token));
  if (!Number.isInteger(split) || (tokens.some(isSide) && latitudeSides.length !== 1)) return null;
  const [first, second] = [tokens.slice(0, split), tokens.slice(split)];
  const [lat, lng] = latitudeSides.some((side) => second.includes(side)) ? [second, first] : [first, second];
  return { lat: angleOf(lat), lng: angleOf(lng) };
}

/** Six decimals place a point within a hand's width. */
const rounded = (degrees: number): number => Number(degrees.toFixed(6));

export const spellCoordinates = ({ lat, lng }: Point): string => `${rounded(lat)}, ${rounded(lng)}`;

/** Reads a place as people paste it: decimals with a point or a comma, degrees and minutes, or a map's link. */
export function readCoordinates(pasted: string): Point | null {
  const point = isLink(pasted) ? readLink(pasted) : readText(pasted);
  if (!point || !(Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180)) return null;
  return { lat: rounded(point.lat), lng: rounded(point.lng) };
}

/** A form's field for a pasted place. */
export const pastedPoint = input
  .requiredText(2000, 'Tap the map, use your location, or paste coordinates.')
  .transform((pasted, context) => {
    const point = readCoordinates(pasted);
    if (point) return point;
    context.addIssue(
      isLink(pasted)
        ? 'This link holds no coordinates. Open it, then copy the full address or the coordinates.'
        : 'Give the latitude, then the longitude, such as 52.52, 13.405.',
    );
    return z.NEVER;
  });
