import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { keepAwake } from '../../src/lib/keepAwake';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag) => void mockActiveTags.add(tag)),
  deactivateKeepAwake: async (tag) => {
    if (!mockActiveTags.delete(tag)) throw new Error(`Tag ${tag} is not active`);
  },
}));

beforeEach(() => mockActiveTags.clear());

it('lets the screen sleep after the lock is released', () => {
  const releaseLock = keepAwake.acquireLock();

  releaseLock();

  expect(mockActiveTags.size).toBe(0);
});

it('keeps another lock after a repeated release', () => {
  const releaseLock = keepAwake.acquireLock();
  keepAwake.acquireLock();

  releaseLock();
  releaseLock();

  expect(mockActiveTags.size).toBe(1);
});

it('releases a lock whose activation failed without an error', () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No current activity'));

  expect(keepAwake.acquireLock()).not.toThrow();
});
