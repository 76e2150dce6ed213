import { z } from 'zod';

import { savedValue } from './saved-value';

function counter(stored) {
  const disk = { text: stored ?? null, broken: false };
  const reach = () => {
    if (disk.broken) throw new Error('disk');
    return disk;
  };
  const preferences = {
    getItem: async () => reach().text,
    setItem: async (_key, text) => void (reach().text = text),
  };
  const format = { key: 'count', version: 1, schema: z.number(), initial: 0 };
  return { disk, saved: savedValue(preferences, format) };
}

test('overlapping changes each see the one before', async () => {
  const { disk, saved } = counter('{"version":1,"value":5}');
  await Promise.all([saved.update((n) => n + 1), saved.update((n) => n * 2)]);
  expect(disk.text).toBe('{"version":1,"value":12}');
});

test.each([null, '{', '{"version":1,"value":"five"}'])('%s reads as the initial value', (text) =>
  expect(counter(text).saved.read()).resolves.toBe(0),
);

test('a failed write leaves the value as it was', async () => {
  const { disk, saved } = counter();
  await saved.update(() => 1);
  disk.broken = true;
  await expect(saved.update(() => 2)).rejects.toThrow('disk');
  expect(await saved.read()).toBe(1);
});

test('storage that cannot be read is not written over', async () => {
  const { disk, saved } = counter('{"version":1,"value":5}');
  disk.broken = true;
  await expect(saved.update((n) => n + 1)).rejects.toThrow('disk');
  disk.broken = false;
  expect(await saved.update((n) => n + 1)).toBe(6);
});
