import type { NavigationState, PartialState } from '@react-navigation/native';
import { z } from 'zod';

import type { KeyValueStore } from '../types/device';

const STORAGE_KEY = 'plait.savedRoutes';

export type RouteStack = PartialState<NavigationState>['routes'];

// React Navigation itself drops the names that this version of the app does not define.
const routeStackSchema = z.array(z.looseObject({ name: z.string() })).min(1);

/** The screens to return to after sign-in. They survive an app restart. */
export class SavedRoutes {
  private routes: RouteStack | null = null;

  constructor(private readonly storage: KeyValueStore) {}

  async restoreRoutes(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    this.routes = routeStackSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
  }

  getRoutes(): RouteStack | null {
    return this.routes;
  }

  saveRoutes(state: NavigationState | undefined): void {
    this.routes = routeStackSchema.safeParse(state?.routes).data ?? null;
    void this.storage.setItem(STORAGE_KEY, JSON.stringify(this.routes));
  }

  clearRoutes(): void {
    this.routes = null;
    void this.storage.removeItem(STORAGE_KEY);
  }
}
