import { useSyncExternalStore } from 'react';

import type { Observable } from '../../utils/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.addListener, observable.getValue);
}
