export const RADIUS_KM = { min: 5, max: 200, step: 5, initial: 25 } as const;

/** What "Widen radius" adds. It goes on past the slider's end. */
export const WIDEN_KM = 50;
