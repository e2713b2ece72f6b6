import { expect } from '@playwright/test';

import de from '../../src/i18n/locales/de.json';
import en from '../../src/i18n/locales/en.json';
import es from '../../src/i18n/locales/es.json';
import fr from '../../src/i18n/locales/fr.json';
import it from '../../src/i18n/locales/it.json';
import { GAZETTEER_FILES } from '../../src/search/gazetteer';

export const TEXTS = { de, en, es, fr, it };

/** Uses the app as a driver does. Screens stay mounted behind each other, so it takes only what is visible. */
export class Driver {
  t = en;

  constructor(public page) {}

  role = (role, name) => this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  button = (name) => this.role('button', name);
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  all = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  tap = (name) => this.button(name).tap();
  card = (name) => this.all('station').filter({ has: this.page.getByText(name, { exact: true }) });

  async open(path = '/') {
    await this.page.goto(path);
    await this.loaded();
  }

  async reload() {
    await this.page.reload();
    await this.loaded();
  }

  async loaded() {
    await expect(this.page.getByRole('button').first()).toBeVisible();
    await expect(this.text(this.t.app.loading)).toBeHidden();
  }

  /** Switches the network off, once the browser holds all that a phone has from its install. */
  async goOffline() {
    await this.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    const kept = () =>
      this.page.evaluate(async () => (await (await caches.open('bundle')).keys()).map(({ url }) => url));
    const files = Object.values(GAZETTEER_FILES).map((name) => expect.stringContaining(name));
    await expect.poll(kept).toEqual(expect.arrayContaining(files));
    await this.page.context().setOffline(true);
  }

  async menu(screen) {
    await this.tap(this.t.action.menu);
    const link = this.role('link', this.t.nav[screen]);
    await link.tap();
    await expect(link).toBeHidden();
  }

  async searchBy(mode, text) {
    await this.role('combobox', this.t.search.by).selectOption(mode);
    if (text !== undefined) await this.role('textbox', this.t.search.mode[mode]).fill(text);
  }

  async toggleFilter(name) {
    await this.button(/^Filters, \d/).tap();
    await this.sheetOpened(this.t.nav.filters);
    await this.role('checkbox', name).tap();
    await this.closeSheet();
  }

  async openStation(name) {
    await this.card(name).getByTestId('name').tap();
    await this.sheetOpened(name);
  }

  /** Under a fake clock a sliding sheet can pause, which Playwright takes for rest. It is whole only at the end. */
  sheetOpened = (name) => expect(this.role('dialog', name)).toBeInViewport({ ratio: 0.999 });

  async closeSheet() {
    await this.page.getByRole('dialog').getByRole('button', { name: this.t.action.close }).tap();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** The texts of a list's elements, from top to bottom: a recycling list keeps them in another order. */
  fromTop = (testId) =>
    this.all(testId).evaluateAll((nodes) =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((node) => node.textContent.replaceAll('\u00a0', ' ')),
    );

  expectListed = (names) => expect.poll(() => this.fromTop('name')).toEqual(names);

  /** What the visible map has drawn in the layers whose ids start so. */
  drawn = (prefix) =>
    this.all('map')
      .last()
      .evaluate(
        ({ map }, start) =>
          (map?.queryRenderedFeatures() ?? [])
            .filter((feature) => feature.layer.id.startsWith(start))
            .map(({ properties, layer }) => ({ ...properties, layer: layer.id })),
        prefix,
      );

  pins = async () => [...new Set((await this.drawn('station-')).map(({ id }) => id))].sort();

  async tapMap({ lat, lon }, above = 0) {
    const map = this.all('map').last();
    await expect.poll(() => map.evaluate(({ map }) => map.isMoving())).toBe(false);
    const { x, y } = await map.evaluate(({ map }, at) => map.project(at), [lon, lat]);
    await map.tap({ position: { x, y: y - above } });
  }

  async chooseStop(slot, town) {
    await this.button(new RegExp(slot)).tap();
    await this.role('textbox', this.t.search.mode.city).fill(town);
    await this.all('suggestion').first().getByText(town, { exact: true }).tap();
  }

  async planRoute() {
    const { routes } = this.t;
    await this.menu('routes');
    await this.tap(routes.plan);
    await this.chooseStop(routes.start, 'Milano');
    await this.chooseStop(routes.destination, 'Bologna');
    await this.tap(routes.calculate);
    await expect(this.button(this.t.action.save)).toBeVisible({ timeout: 60_000 });
  }

  async saveRoute(name) {
    await this.tap(this.t.action.save);
    await this.role('textbox', this.t.routes.name).fill(name);
    await this.tap(this.t.action.save);
    await expect(this.role('heading', name)).toBeVisible();
  }

  async openReport(id) {
    await this.open(`/station/${id}`);
    await this.tap(this.t.report.open);
  }

  /** Drags a finger across the screen. */
  async swipe(from, to) {
    const session = await this.page.context().newCDPSession(this.page);
    const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', from);
    for (let step = 1; step <= 10; step++) {
      await touch('touchMove', {
        x: from.x + ((to.x - from.x) * step) / 10,
        y: from.y + ((to.y - from.y) * step) / 10,
      });
    }
    await touch('touchEnd');
  }

  /** Records the links that the app hands to other apps, and opens none of them. */
  async recordLinks() {
    await this.page.evaluate(() => {
      window.links = [];
      window.open = (url) => void window.links.push(String(url));
    });
    return () => this.page.evaluate(() => window.links);
  }
}
