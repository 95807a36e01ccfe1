import type { NavigationState, PartialState } from '@react-navigation/native';
import { z } from 'zod';

import type { ForcedSignOut } from './Session';
import type { KeyValueStore } from '../types/device';

const STORAGE_KEY = 'plait.savedRoutes';

export type RouteStack = PartialState<NavigationState>['routes'];

const entrySchema = z.object({
  // React Navigation itself drops the names that this version of the app does not define.
  routes: z
    .array(z.looseObject({ name: z.string() }))
    .min(1)
    .optional(),
  forcedSignOut: z.object({ userId: z.string(), message: z.string() }).optional(),
});

/** The screens to return to after sign-in. They survive an app restart. */
export class SavedRoutes {
  private entry: z.infer<typeof entrySchema> | null = null;

  constructor(private readonly storage: KeyValueStore) {}

  async restoreRoutes(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    this.entry = entrySchema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
  }

  isSignInPending(): boolean {
    return this.entry !== null;
  }

  /** Makes `isSignInPending` true until `clearRoutes`, also when no routes were saved. */
  markSignInPending(): void {
    this.entry ??= {};
    void this.storage.setItem(STORAGE_KEY, JSON.stringify(this.entry));
  }

  /** The routes of a forced sign-out are returned only for the user who was signed out. */
  getRoutes(userId: string): RouteStack | undefined {
    const ownerId = this.entry?.forcedSignOut?.userId ?? userId;
    return ownerId === userId ? this.entry?.routes : undefined;
  }

  /** Returns the reason of the forced sign-out that saved the routes, as text for the user. */
  getSignOutMessage(): string | undefined {
    return this.entry?.forcedSignOut?.message;
  }

  saveRoutes(state: NavigationState | undefined, forcedSignOut?: ForcedSignOut): void {
    this.entry = entrySchema.safeParse({ routes: state?.routes, forcedSignOut }).data ?? null;
    void this.storage.setItem(STORAGE_KEY, JSON.stringify(this.entry));
  }

  clearRoutes(): void {
    this.entry = null;
    void this.storage.removeItem(STORAGE_KEY);
  }
}
