import { type AxiosError, isAxiosError } from 'axios';

import { i18n } from '../i18n';
import type { ErrorCode, ErrorResponse } from './generated';

type ClientErrorCode =
  'offline' | 'timeout' | 'network' | 'unconfirmed' | 'alreadyCommitted' | 'unexpected';

/** A failed request. It holds no request data, so it is safe to log or report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode | ClientErrorCode,
    message: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null = null,
    readonly fieldErrors: ErrorResponse['fieldErrors'] = {},
    readonly details: ErrorResponse['details'] = {},
  ) {
    super(message);
  }

  /** True when the request was refused or never sent, so it certainly had no effect. */
  get isRejection(): boolean {
    return this.code === 'offline' || (this.status !== null && this.status < 500);
  }
}

export function createClientError(code: ClientErrorCode, status: number | null = null): ApiError {
  return new ApiError(code, i18n.t(`common.errors.${code}`), status);
}

/** Converts any thrown value into an `ApiError`, whose `message` is text for the user. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return createClientError('unexpected');
  if (!error.response) return createClientError(isTimeout(error) ? 'timeout' : 'network');

  const { status, data } = error.response;
  if (!data?.code || !data.message) return createClientError('unexpected', status);
  return new ApiError(data.code, data.message, status, data.fieldErrors, data.details);
}

/** Handles a deletion's error. After a lost response, the retry finds the record already gone. */
export function ignoreNotFoundError(error: unknown): undefined {
  if (convertToApiError(error).code !== 'not_found') throw error;
}

/** Android reports a timeout as a network error, so the elapsed time also decides. */
function isTimeout({ code, config }: AxiosError): boolean {
  return code === 'ETIMEDOUT' || Date.now() >= (config?.timeoutAt ?? Infinity);
}
