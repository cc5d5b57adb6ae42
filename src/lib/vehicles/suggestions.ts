import { normalizeText } from '../text';
import type { Trip } from './types';

const MAX_SUGGESTION_COUNT = 8;

/** The latest trip between two places. */
export type DrivenRoute = Pick<Trip, 'fromPlace' | 'toPlace' | 'odoStart' | 'odoEnd' | 'purpose'>;

function normalizeName(name: string): string {
  return normalizeText(name.trim());
}

/** Returns the first of `routes` from `fromPlace` to `toPlace`, or else the first in reverse. */
export function findDrivenRoute(
  routes: readonly DrivenRoute[],
  fromPlace: string,
  toPlace: string,
): DrivenRoute | undefined {
  const findRoute = (origin: string, destination: string): DrivenRoute | undefined =>
    routes.find(
      (route) =>
        normalizeName(route.toPlace) === destination && normalizeName(route.fromPlace) === origin,
    );
  const fromName = normalizeName(fromPlace);
  const toName = normalizeName(toPlace);
  return findRoute(fromName, toName) ?? findRoute(toName, fromName);
}

/**
 * Returns `lastDestination`, unless it equals `toPlace`. Then the return trip was not recorded, and
 * the result is the origin of the first of `routes` to `toPlace`.
 */
export function proposeOrigin(
  routes: readonly DrivenRoute[],
  lastDestination: string,
  toPlace: string,
): string {
  const toName = normalizeName(toPlace);
  if (normalizeName(lastDestination) !== toName) return lastDestination;
  return routes.find((route) => normalizeName(route.toPlace) === toName)?.fromPlace ?? '';
}

/**
 * Returns the first distinct `recentNames` that contain `typedText`, except `excludedName`. A
 * `typedText` that is already one of them yields its alternatives.
 */
export function suggestNames(
  recentNames: readonly string[],
  typedText: string,
  excludedName = '',
): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of new Set(recentNames)) {
    const key = normalizeName(name);
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  const typedKey = normalizeName(typedText);
  const searchKey = namesByKey.has(typedKey) ? '' : typedKey;
  const excludedKeys = [typedKey, normalizeName(excludedName)];
  return [...namesByKey]
    .filter(([key]) => key.includes(searchKey) && !excludedKeys.includes(key))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, name]) => name);
}
