import { convertToApiError, createClientError } from '../api/ApiError';
import type { TokenPairResponse } from '../api/generated';
import type { TokenSource } from '../api/httpClient';
import type { KeyValueStore } from '../types/device';
import { Observable } from '../utils/observable';

export const CREDENTIALS_KEY = 'plait.credentials';
export const INSTALLATION_KEY = 'plait.installed';

export interface Credentials extends TokenPairResponse {
  userId: string;
}

type SignOutReason = 'requested' | 'expired';

interface SessionOptions {
  secureStore: KeyValueStore;
  storage: KeyValueStore;
  requestTokens: (refreshToken: string) => Promise<TokenPairResponse>;
}

/** Holds the signed-in user's tokens. */
export class Session implements TokenSource {
  readonly userId = new Observable<string | null>(null);
  /** The most recent sign-out of this app process. `count` increases with each one. */
  readonly lastSignOut = new Observable<{ count: number; reason?: SignOutReason }>({ count: 0 });

  private credentials: Credentials | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: SessionOptions) {}

  async restoreCredentials(): Promise<void> {
    const { secureStore, storage } = this.options;
    // The iOS keychain survives a reinstall, while `storage` does not.
    if (!(await storage.getItem(INSTALLATION_KEY))) {
      await secureStore.removeItem(CREDENTIALS_KEY);
      await storage.setItem(INSTALLATION_KEY, 'true');
    }
    const storedCredentials = await secureStore.getItem(CREDENTIALS_KEY);
    this.setCredentials(storedCredentials ? (JSON.parse(storedCredentials) as Credentials) : null);
  }

  async saveCredentials(credentials: Credentials): Promise<void> {
    this.setCredentials(credentials);
    await this.options.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  async clearCredentials(reason: SignOutReason): Promise<void> {
    if (!this.credentials) return;
    this.setCredentials(null);
    this.lastSignOut.setValue({ count: this.lastSignOut.getValue().count + 1, reason });
    await this.options.secureStore.removeItem(CREDENTIALS_KEY);
  }

  getAccessToken(): string | null {
    return this.credentials?.accessToken ?? null;
  }

  /** Parallel callers share one request. */
  async refreshAccessToken(rejectedToken: string): Promise<void> {
    if (this.credentials?.accessToken !== rejectedToken) return;
    this.pendingRefresh ??= this.rotateTokens(this.credentials).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  private async rotateTokens(previous: Credentials): Promise<void> {
    const tokens = await this.options.requestTokens(previous.refreshToken).catch(async (error) => {
      // Only a rejected refresh token ends the session; a network failure does not.
      if (convertToApiError(error).status === 401 && this.credentials === previous) {
        await this.clearCredentials('expired');
      }
      throw error;
    });
    // After a sign-out during the request, the caller must not retry as another user.
    if (this.credentials !== previous) throw createClientError('unexpected');
    await this.saveCredentials({ ...previous, ...tokens });
  }

  private setCredentials(credentials: Credentials | null): void {
    this.credentials = credentials;
    this.userId.setValue(credentials?.userId ?? null);
  }
}
