import { createStore } from 'zustand';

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
  const state = createStore(() => isOnline);
  return {
    setOnline: (value) => state.setState(value),
    addListener(listener) {
      listener(state.getState());
      return state.subscribe(listener);
    },
  };
}
