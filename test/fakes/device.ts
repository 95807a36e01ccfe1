import { Observable } from '../../src/utils/observable';

export function createFakeStore(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeNetwork({ isOnline = true } = {}) {
  const state = new Observable(isOnline);
  return {
    setOnline: (value) => state.setValue(value),
    addListener(listener) {
      listener(state.getValue());
      return state.addListener(listener);
    },
  };
}
