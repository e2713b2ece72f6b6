import { formatPosition } from '../domain/geo';
import type { SearchTarget } from '../search/types';
import { preferenceStore } from './preferences';

const MAX_RECENT = 8;

export function targetKey(target: SearchTarget): string {
  return target.kind === 'point' ? formatPosition(target) : `${target.kind} ${target.key}`;
}

export function remember(target: SearchTarget): void {
  preferenceStore.setState(({ recentSearches }) => ({
    recentSearches: [target, ...recentSearches.filter((old) => targetKey(old) !== targetKey(target))].slice(
      0,
      MAX_RECENT,
    ),
  }));
}
