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

  useEffect(() => navigation.addListener('blur', () => (pendingKey.current = null)), [navigation]);

  /** Resolves with the result of a write that committed even though its response was lost. */
  async function sendWithRecovery<Result>(sendRequest: KeyedRequest<Result>, key: string) {
    const options = { headers: { 'Idempotency-Key': key } };
    try {
      return await sendRequest(options);
    } catch (error) {
      if (convertToApiError(error).isRejection) throw error;
      const { isCommitted } = await api.getIdempotencyKeyStatus(options).catch(throwUnconfirmed);
      if (!isCommitted) throw error;
      return sendRequest(options).catch(throwUnconfirmed);
    }
  }

  return async function sendOnce<Result>(sendRequest: KeyedRequest<Result>): Promise<Result> {
    const isRetry = pendingKey.current !== null;
    pendingKey.current ??= generateUuid();
    try {
      const result = await sendWithRecovery(sendRequest, pendingKey.current);
      pendingKey.current = null;
      return result;
    } catch (error) {
      const { code, isRejection } = convertToApiError(error);
      // The rejection of a retry, such as a 429, does not prove that the earlier attempt failed.
      if (isRetry ? code === 'idempotency_key_reused' : isRejection) pendingKey.current = null;
      throw error;
    }
  };
}

function throwUnconfirmed(): never {
  throw createClientError('unconfirmed');
}
