import { createStore } from 'zustand';

import type { SavedRoute } from '../domain/savedRoute';
import { readRecords, withDatabase } from './database';

/** A copy of the routes table, newest first. Null until it has been read. */
export const routeStore = createStore<{ routes: SavedRoute[] | null }>(() => ({ routes: null }));

export async function loadRoutes(): Promise<void> {
  const query = 'SELECT record FROM routes ORDER BY created_at DESC';
  routeStore.setState({ routes: await withDatabase((db) => readRecords<SavedRoute>(db, query)) });
}

export async function addRoute(route: SavedRoute): Promise<void> {
  await withDatabase((db) =>
    db.runAsync('INSERT INTO routes VALUES (?, ?, ?)', route.id, route.createdAt, JSON.stringify(route)),
  );
  await loadRoutes();
}

/** Does nothing to a route that has been deleted meanwhile. */
export async function replaceRoute(route: SavedRoute): Promise<void> {
  await withDatabase((db) =>
    db.runAsync('UPDATE routes SET record = ? WHERE id = ?', JSON.stringify(route), route.id),
  );
  await loadRoutes();
}

export async function deleteRoute(id: string): Promise<void> {
  await withDatabase((db) => db.runAsync('DELETE FROM routes WHERE id = ?', id));
  await loadRoutes();
}
