import { useState } from 'react';

import { showErrorToast } from '../../services/toasts';

interface Action<Input, Result> {
  runAction: (input: Input) => void;
  isPending: boolean;
  /** The value that the latest successful run resolved with. */
  result: Result | undefined;
}

/** Runs an `action`, such as printing, without reloading any query. A failure shows a toast. */
export function useAction<Input = void, Result = void>(
  action: (input: Input) => Promise<Result>,
): Action<Input, Result> {
  const [isPending, setIsPending] = useState(false);
  const [result, setResult] = useState<Result>();

  function runAction(input: Input) {
    setIsPending(true);
    void action(input)
      .then(setResult, showErrorToast)
      .finally(() => setIsPending(false));
  }

  return { runAction, isPending, result };
}
