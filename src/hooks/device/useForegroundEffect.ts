import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Calls the memoized `callback` on mount and on each return to the app, such as from Settings. */
export function useForegroundEffect(callback: () => unknown): void {
  useEffect(() => {
    callback();
    return focusManager.subscribe((isFocused) => isFocused && callback());
  }, [callback]);
}
