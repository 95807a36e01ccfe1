import { useNavigation } from '@react-navigation/native';
import type { AxiosRequestConfig } from 'axios';
import { useEffect, useRef } from 'react';

import { convertToApiError, createClientError } from '../../api/ApiError';
import { useDependencies } from '../../contexts/DependenciesContext';

type KeyedRequest<Result> = (options: AxiosRequestConfig) => Promise<Result>;

/**
 * Returns a function that sends a write with an `Idempotency-Key`. A key serves one submission and
 * its retries: it ends when the outcome is known, the screen is left or the caller unmounts.
 */
export function useIdempotentRequest() {
  const { api, generateUuid } = useDependencies();
  const navigation = useNavigation();
  const pendingKey = useRef<string | null>(null);
  const keyAtBlur = useRef<string | null>(null);

  useEffect(
    () => navigation.addListener('blur', () => (keyAtBlur.current = pendingKey.current)),
    [navigation],
  );

  async function isCommitted(options: AxiosRequestConfig): Promise<boolean> {
    return (await api.getIdempotencyKeyStatus(options).catch(throwUnconfirmed)).isCommitted;
  }

  /** Resolves with the result of a write that committed even though its response was lost. */
  async function sendWithRecovery<Result>(
    sendRequest: KeyedRequest<Result>,
    options: AxiosRequestConfig,
  ): Promise<Result> {
    try {
      return await sendRequest(options);
    } catch (error) {
      if (convertToApiError(error).isRejection || !(await isCommitted(options))) throw error;
      return sendRequest(options).catch(throwUnconfirmed);
    }
  }

  return async function sendOnce<Result>(sendRequest: KeyedRequest<Result>): Promise<Result> {
    const isRetry = pendingKey.current !== null;
    pendingKey.current ??= generateUuid();
    const options = { headers: { 'Idempotency-Key': pendingKey.current } };
    // After a return to the screen, this may be a retry or a new submission, so the user decides.
    if (pendingKey.current === keyAtBlur.current && (await isCommitted(options))) {
      pendingKey.current = null;
      throw createClientError('alreadyCommitted');
    }
    try {
      const result = await sendWithRecovery(sendRequest, options);
      pendingKey.current = null;
      return result;
    } catch (error) {
      // The rejection of a retry, such as a 429, does not prove that the earlier attempt failed.
      if (!isRetry && convertToApiError(error).isRejection) pendingKey.current = null;
      throw error;
    }
  };
}

function throwUnconfirmed(): never {
  throw createClientError('unconfirmed');
}
