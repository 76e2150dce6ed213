import { z } from 'zod';
import { createStore } from 'zustand';

import type { SetAsideTime } from '@/core/storage/durable-file';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';

const labelSchema = z.object({ name: z.string(), usesKeyFile: z.boolean() });
const labelsSchema = z.object({
  current: labelSchema.optional(),
  setAside: z.record(z.string(), labelSchema.optional()),
});

/** What the screens say about a safe that is locked. The name is that of its file. */
export type SafeLabel = z.infer<typeof labelSchema>;
type Labels = z.infer<typeof labelsSchema>;

interface LabelActions {
  loaded: Promise<void>;
  /** Gives the current safe's label to the file that was just set aside, if any. */
  swapIn: (label: SafeLabel | undefined, setAsideAt: SetAsideTime) => Promise<void>;
  drop: (setAsideAt: number) => Promise<void>;
}

export function fileNameOf(label: SafeLabel | undefined): string {
  return `${label?.name || 'Merlon'}.kdbx`;
}

/** Labels are only hints: the system may wipe them, and nothing fails without them. */
export const safeLabelsStore = perDevice((device) => {
  const initial: Labels = { setAside: {} };
  const format = { key: 'safe-labels', version: 1, schema: labelsSchema, initial };
  const saved = savedValue(device.preferences, format);

  return createStore<Labels & LabelActions>()((set) => {
    const show = (labels: Promise<Labels>): Promise<void> => labels.then(set, () => undefined);
    return {
      ...initial,
      loaded: show(saved.read()),
      swapIn: (label, time) =>
        show(
          saved.update(({ current, setAside }) => ({
            current: label,
            setAside: time === null ? setAside : { ...setAside, [time]: current },
          })),
        ),
      drop: (time) =>
        show(
          saved.update(({ current, setAside }) => ({
            current,
            setAside: { ...setAside, [time]: undefined },
          })),
        ),
    };
  });
});
