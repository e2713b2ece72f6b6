import { useEffect } from 'react';
import { create } from 'zustand';

import { fetchMapStyle, keptMapStyle, mapStyleUrl } from '../api/mapStyle';
import { networkStore } from '../store/network';
import type { Scheme } from '../theme/colors';

export { MAPTILER_CREDIT } from '../api/mapStyle';

const RETRY_MS = 60_000;

/** Shared by all maps, so that each style is fetched once per launch. */
const styles = create<Record<Scheme, string | null>>(() => ({ light: null, dark: null }));
const fetches: Partial<Record<Scheme, Promise<boolean>>> = {};

async function restore(scheme: Scheme): Promise<void> {
  if (styles.getState()[scheme]) return;
  const kept = await keptMapStyle(scheme);
  if (kept) styles.setState((state) => ({ [scheme]: state[scheme] ?? kept }));
}

function refresh(scheme: Scheme): Promise<boolean> {
  return (fetches[scheme] ??= fetchMapStyle(scheme).then((style) => {
    if (style) styles.setState({ [scheme]: style });
    else delete fetches[scheme];
    return style !== null;
  }));
}

/** MapTiler's style as JSON text, from storage or the network; null while there is none. */
export function useMapStyle(scheme: Scheme): { style: string | null; offline: boolean } {
  const online = networkStore((state) => state.online);

  useEffect(() => {
    if (!mapStyleUrl(scheme)) return;
    void restore(scheme);
    if (!online) return;
    const attempt = async (): Promise<void> => {
      if (await refresh(scheme)) clearInterval(timer);
    };
    const timer = setInterval(attempt, RETRY_MS);
    void attempt();
    return () => clearInterval(timer);
  }, [scheme, online]);

  return { style: styles((state) => state[scheme]), offline: online === false };
}
