import type { AxiosRequestConfig } from 'axios';

import { convertToApiError } from '../api/ApiError';
import type { KeyValueStore } from '../types/device';

const STORAGE_KEY = 'plait.idempotencyKeys';
// After this time, an identical request is a new action, such as the same top-up on another visit.
const KEY_LIFETIME_MS = 60 * 60 * 1000;

type KeysByAction = Record<string, { key: string; createdAt: number }>;

/** Keeps one `Idempotency-Key` per user action until its outcome is known, across restarts. */
export class IdempotencyKeys {
  private keys: Promise<KeysByAction> | null = null;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly generateUuid: () => string,
  ) {}

  /** `action` names the operation and its arguments. It is stored, so it must not hold the PIN. */
  async sendOnce<Result>(
    action: readonly unknown[],
    sendRequest: (options: AxiosRequestConfig) => Promise<Result>,
  ): Promise<Result> {
    const actionId = JSON.stringify(action);
    const keys = await this.loadKeys();
    const isRetry = actionId in keys;
    const { key } = (keys[actionId] ??= { key: this.generateUuid(), createdAt: Date.now() });
    await this.saveKeys(keys);

    try {
      const result = await sendRequest({ headers: { 'Idempotency-Key': key } });
      delete keys[actionId];
      return result;
    } catch (error) {
      // The rejection of a retry, such as a 429, does not prove that the earlier attempt failed.
      if (convertToApiError(error).isRejection && !isRetry) delete keys[actionId];
      throw error;
    } finally {
      await this.saveKeys(keys);
    }
  }

  private async loadKeys(): Promise<KeysByAction> {
    this.keys ??= this.storage.getItem(STORAGE_KEY).then((json) => JSON.parse(json ?? '{}'));
    const keys = await this.keys;
    for (const [actionId, { createdAt }] of Object.entries(keys)) {
      if (Date.now() - createdAt > KEY_LIFETIME_MS) delete keys[actionId];
    }
    return keys;
  }

  private saveKeys(keys: KeysByAction): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(keys));
  }
}
