import type { AxiosRequestConfig } from 'axios';
import { useRef } from 'react';

import { convertToApiError } from '../../api/ApiError';
import { useDependencies } from '../../contexts/DependenciesContext';

/**
 * Returns a function that sends a write with an `Idempotency-Key`. A key serves one submission and
 * its retries: it ends when the outcome is known or the calling component unmounts.
 */
export function useIdempotentRequest() {
  const { generateUuid } = useDependencies();
  const pendingKey = useRef<string | null>(null);

  return async function sendOnce<Result>(
    sendRequest: (options: AxiosRequestConfig) => Promise<Result>,
  ): Promise<Result> {
    const isRetry = pendingKey.current !== null;
    pendingKey.current ??= generateUuid();
    try {
      const result = await sendRequest({ headers: { 'Idempotency-Key': pendingKey.current } });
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
