import { createStore } from 'zustand';

import { type ApiError, convertToApiError, createClientError } from '../api/ApiError';
import type { TokenPairResponse } from '../api/generated';
import type { TokenSource } from '../api/httpClient';
import type { KeyValueStore } from '../types/device';

export const CREDENTIALS_KEY = 'plait.credentials';
export const INSTALLATION_KEY = 'plait.installed';
const DEFERRED_SIGN_OUT_KEY = 'plait.deferredSignOut';

export interface Credentials extends TokenPairResponse {
  userId: string;
}

export interface ForcedSignOut {
  userId: string;
  /** The server's reason, as text for the user. */
  message: string;
}

interface SessionState {
  userId: string | null;
  /** The number of sign-outs in this app process. */
  signOutCount: number;
  /** Set when the server caused the latest sign-out. */
  forcedSignOut?: ForcedSignOut;
}

interface SessionOptions {
  secureStore: KeyValueStore;
  storage: KeyValueStore;
  requestTokens: (refreshToken: string) => Promise<TokenPairResponse>;
  requestSignOut: (accessToken: string) => Promise<unknown>;
}

/** Holds the signed-in user's tokens. */
export class Session implements TokenSource {
  readonly state = createStore<SessionState>(() => ({ userId: null, signOutCount: 0 }));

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

  /** For a forced sign-out, `cause` is the server's rejection of the refresh token. */
  async clearCredentials(cause: 'requested' | ApiError): Promise<void> {
    if (!this.credentials) return;
    const { userId } = this.credentials;
    this.credentials = null;
    this.state.setState(({ signOutCount }) => ({
      userId: null,
      signOutCount: signOutCount + 1,
      forcedSignOut: cause === 'requested' ? undefined : { userId, message: cause.message },
    }));
    await this.options.secureStore.removeItem(CREDENTIALS_KEY);
  }

  /** Keeps the refresh token for `sendDeferredSignOut`, after a sign-out request has failed. */
  async deferSignOut(): Promise<void> {
    if (!this.credentials) return;
    await this.options.secureStore.setItem(DEFERRED_SIGN_OUT_KEY, this.credentials.refreshToken);
  }

  /** Revokes the deferred sign-in and its push token. After a rejection, call it again later. */
  async sendDeferredSignOut(): Promise<void> {
    const { secureStore, requestTokens, requestSignOut } = this.options;
    const refreshToken = await secureStore.getItem(DEFERRED_SIGN_OUT_KEY);
    if (!refreshToken) return;
    try {
      await requestSignOut((await requestTokens(refreshToken)).accessToken);
    } catch (error) {
      // A 401 means that the sign-in has already ended.
      if (convertToApiError(error).status !== 401) throw error;
    }
    await secureStore.removeItem(DEFERRED_SIGN_OUT_KEY);
  }

  getUserId(): string | null {
    return this.state.getState().userId;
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
      const apiError = convertToApiError(error);
      if (apiError.status === 401 && this.credentials === previous) {
        await this.clearCredentials(apiError);
      }
      throw error;
    });
    // After a sign-out during the request, the caller must not retry as another user.
    if (this.credentials !== previous) throw createClientError('unexpected');
    await this.saveCredentials({ ...previous, ...tokens });
  }

  private setCredentials(credentials: Credentials | null): void {
    this.credentials = credentials;
    this.state.setState({ userId: credentials?.userId ?? null });
  }
}
