import { perDevice } from './per-device';

/** One timer for every code on the screen. It runs only while one is shown and the app is seen. */
export const ticker = perDevice(({ clock, lifecycle }) => {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedule(): void {
    clearTimeout(timer);
    if (listeners.size === 0 || lifecycle.presence() === 'background') return;
    timer = setTimeout(tick, 1000 - (clock.now() % 1000));
  }

  function tick(): void {
    for (const listener of listeners) listener();
    schedule();
  }

  lifecycle.subscribe(tick);
  return {
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      if (listeners.size === 1) schedule();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) schedule();
      };
    },
  };
});
