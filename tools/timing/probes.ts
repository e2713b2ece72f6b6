import type { Page } from '@playwright/test';
import type { Map } from 'maplibre-gl';

/** Records when the map first draws stations, as `window.pinsAt`. It runs before the page's own scripts. */
export const WATCH_FOR_PINS = `(function look() {
  const map = document.querySelector('[data-testid=map]')?.map;
  if (!map) return setTimeout(look, 20);
  map.on('render', function check() {
    const layers = ['cluster-bubble', 'station-dot', 'station-pin'].filter((id) => map.getLayer(id));
    if (layers.length === 0 || map.queryRenderedFeatures({ layers }).length === 0) return;
    window.pinsAt = performance.now();
    map.off('render', check);
  });
})()`;

/** Milliseconds from the start of the navigation to the first frame with stations on the map. */
export async function timeToPins(page: Page): Promise<number> {
  const handle = await page.waitForFunction('window.pinsAt', null, { polling: 250 });
  return Number(await handle.jsonValue());
}

/** Records, for the next event of a type, when each later change to the page has been painted. */
const watchPaints = (event: string): string => `{
  const watch = (window.watch = { start: 0, paints: [] });
  addEventListener('${event}', (e) => (watch.start = e.timeStamp), { capture: true, once: true });
  const painted = () => requestAnimationFrame(() => {
    const channel = new MessageChannel();
    channel.port1.onmessage = () => watch.paints.push(performance.now() - watch.start);
    channel.port2.postMessage(0);
  });
  addEventListener('${event}', painted, { capture: true, once: true });
  window.observer?.disconnect();
  window.observer = new MutationObserver(() => watch.start && painted());
  window.observer.observe(document.body, { subtree: true, childList: true, characterData: true });
}`;

export interface Paints {
  first: number;
  last: number;
}

const QUIET_MS = 250;

/** Acts, and gives the times from the input event to the first paint and to the last before the page is quiet. */
export async function timePaints(page: Page, event: string, act: () => Promise<void>): Promise<Paints> {
  await page.evaluate(watchPaints(event));
  await act();
  const quiet = `watch.paints.length && performance.now() - watch.start - watch.paints.at(-1) > ${QUIET_MS} && watch.paints`;
  const paints = (await (await page.waitForFunction(quiet, null, { polling: 100 })).jsonValue()) as number[];
  return { first: paints[0], last: paints[paints.length - 1] };
}

/** Acts, and gives the time from its click until the map has redrawn. */
export async function timeRedraw(page: Page, act: () => Promise<void>): Promise<number> {
  const map = page.getByTestId('map');
  const redrawn = await map.evaluateHandle((element) => ({
    after: new Promise<number>((resolve) =>
      addEventListener(
        'click',
        (click) => {
          const { map: engine } = element as HTMLElement & { map: Map };
          engine.once('sourcedataloading', () =>
            engine.once('idle', () => resolve(performance.now() - click.timeStamp)),
          );
        },
        { capture: true, once: true },
      ),
    ),
  }));
  await act();
  return redrawn.evaluate(({ after }) => after);
}
