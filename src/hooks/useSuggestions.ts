import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { remoteLookup } from '../api/backend';
import { mayHoldPosition } from '../search/coordinates/mayHoldPosition';
import { mergeSuggestions } from '../search/placeLookup';
import { MAX_QUERY_LENGTH } from '../search/suggestion';
import type { Suggestion, SuggestionKind } from '../search/suggestion';
import { finderStore, loadTowns } from '../store/finder';
import { useIsOffline } from './useDevice';
import { useFinder, useVicinity } from './useSearch';

const DEBOUNCE_MS = 300;
const MIN_REMOTE_LENGTH = 3;
const NONE: Suggestion[] = [];

/** Coordinates typed into the wrong field are a position all the same, and stay on the device. */
function mayAskBackend(kind: SuggestionKind, text: string): boolean {
  const fits = text.length >= MIN_REMOTE_LENGTH && text.length <= MAX_QUERY_LENGTH;
  return fits && kind !== 'motorway' && !mayHoldPosition(text);
}

/** The backend's places for this very text, once typing has paused. A reply to older text is cancelled. */
function useRemotePlaces(kind: SuggestionKind, text: string): Suggestion[] {
  const offline = useIsOffline();
  const [reply, setReply] = useState({ text: '', places: NONE });
  useEffect(() => {
    if (offline || !mayAskBackend(kind, text)) return;
    const cancel = new AbortController();
    const timer = setTimeout(() => {
      remoteLookup.lookup(text, cancel.signal).then(
        (places) => setReply({ text, places }),
        () => undefined,
      );
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      cancel.abort();
    };
  }, [kind, text, offline]);
  return reply.text === text ? reply.places : NONE;
}

interface Suggested {
  suggestions: Suggestion[];
  /** A higher limit would give more. */
  more: boolean;
  /** There are none yet, because the towns are loading. */
  waiting: boolean;
}

/** Up to `limit` suggestions: local ones on every keystroke, and remote ones below them when they arrive. */
export function useSuggestions(kind: SuggestionKind, text: string, limit: number): Suggested {
  const finder = useFinder();
  const near = useVicinity();
  // Without the towns, a city would lie at one of its stations, and one with no station would not exist.
  const waiting = useStore(finderStore, (state) => state.awaitsTowns);
  const asked = waiting ? '' : text;
  useEffect(() => {
    void loadTowns();
    if (waiting) return;
    // After the screen has painted, and before the first keystroke.
    const timer = setTimeout(() => finder.prepare(kind));
    return () => clearTimeout(timer);
  }, [finder, kind, waiting]);

  const local = useMemo(
    () => (asked.trim() ? finder.suggest(kind, asked, { near, limit: limit + 1 }) : NONE),
    [finder, kind, asked, near, limit],
  );
  const remote = useRemotePlaces(kind, asked.trim());
  return useMemo(() => {
    const merged = mergeSuggestions(local, remote);
    return { suggestions: merged.slice(0, limit), more: merged.length > limit, waiting };
  }, [local, remote, limit, waiting]);
}
