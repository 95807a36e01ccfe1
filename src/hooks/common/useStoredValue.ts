import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '../../contexts/DependenciesContext';

/** State shared by all callers with the same `name`. It survives a restart, but not a sign-out. */
export function useStoredValue<Value>(name: string): [Value | undefined, (value: Value) => void] {
  const { storedValues } = useDependencies();
  const storedValue = useStore(storedValues, (values) => values[name] as Value | undefined);
  const setValue = useCallback(
    (value: Value) => void storedValues.setState({ [name]: value }),
    [storedValues, name],
  );
  return [storedValue, setValue];
}
