import { useEffect, useRef, useState } from 'react';
import type { RefObject } from 'react';

import type { LatLon } from '../../domain/geo';
import type { Engine } from './engine';
import type { CameraRequest } from './types';
import { isUnderSheet, viewFor } from './viewport';
import type { Frame, View } from './viewport';

const MOVE_MS = 450;
/** A sheet that opens with a request reports its height a moment later; until then the camera follows it. */
const SETTLE_MS = 600;

interface Camera {
  /** Null until the map first has a size. */
  initialView: View | null;
  /** Moves the map in answer to a tap. */
  follow(request: CameraRequest): void;
  /** Brings a place out from under a sheet, if it is there. */
  reveal(place: LatLon): void;
  /** Records where the map stopped, and says whether the driver moved it there. */
  rested(view: View, byGesture: boolean): boolean;
}

/** Carries out each camera request once, as soon as the map is ready and on screen. */
export function useCamera(
  request: CameraRequest,
  frame: Frame,
  engine: RefObject<Engine | null>,
  ready: boolean,
): Camera {
  const visible = frame.width > 0 && frame.height > 0;
  const [initialView, setInitialView] = useState<View | null>(null);
  if (visible && !initialView) setInitialView(viewFor(request, frame));

  const applied = useRef<{ request: CameraRequest; settledAt: number } | null>(null);
  const zoom = useRef<number | undefined>(undefined);
  const resting = useRef<View | null>(null);
  const followsTap = useRef(false);
  const wasVisible = useRef(false);

  useEffect(() => {
    const animated = wasVisible.current;
    wasVisible.current = ready && visible;
    if (!ready || !visible) return;
    if (applied.current?.request !== request)
      applied.current = { request, settledAt: Date.now() + SETTLE_MS };
    if (Date.now() >= applied.current.settledAt) return;
    const view = viewFor(request, frame, zoom.current ?? initialView?.zoom);
    zoom.current = view.zoom;
    followsTap.current = false;
    engine.current?.moveTo(view, animated ? MOVE_MS : 0);
  }, [request, frame, engine, ready, visible, initialView]);

  const release = (): void => {
    if (applied.current) applied.current.settledAt = 0;
  };
  const follow = (target: CameraRequest): void => {
    release();
    engine.current?.moveTo(viewFor(target, frame), MOVE_MS);
    followsTap.current = true;
  };
  return {
    initialView,
    follow,
    reveal: (place) => {
      const view = resting.current ?? initialView;
      if (view && isUnderSheet(place, view, frame)) follow({ center: place, zoom: view.zoom });
    },
    rested: (view, byGesture) => {
      resting.current = view;
      const byUser = byGesture || followsTap.current;
      followsTap.current = false;
      if (byUser) {
        release();
        zoom.current = view.zoom;
      }
      return byUser;
    },
  };
}
