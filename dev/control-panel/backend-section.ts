import type { BackendSettings } from '../backend/settings';
import type { BrowserPhone } from '../stand-ins/browser-phone';
import { element, labelled, section, select } from './widgets';

const BEHAVIOURS: Record<string, Pick<BackendSettings, 'failure' | 'delayMs'>> = {
  Answers: { failure: null, delayMs: 0 },
  'Answers after 3 s': { failure: null, delayMs: 3000 },
  'Fails with 503': { failure: 503, delayMs: 0 },
  'Refuses with 401': { failure: 401, delayMs: 0 },
  'Cuts the connection': { failure: 'drop', delayMs: 0 },
  'Never answers': { failure: 'hang', delayMs: 0 },
};

function behaviourChoice(controlUrl: string): Node {
  const choice = select(Object.fromEntries(Object.keys(BEHAVIOURS).map((name) => [name, name])));
  const apply = (): Promise<Response> =>
    fetch(controlUrl, {
      method: 'PATCH',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(BEHAVIOURS[choice.value]),
    });
  choice.oninput = apply;
  // The stand-in outlives the page, and may still be failing from before a reload.
  void apply();
  return labelled('Stand-in', choice);
}

export function backendSection({ device, store }: BrowserPhone): HTMLElement {
  const checked = store.getState().usesStandInBackend;
  const toggle = element('input', { type: 'checkbox', checked });
  toggle.oninput = () => {
    store.setState({ usesStandInBackend: toggle.checked });
    // The app reads the server's address once, as it starts.
    location.reload();
  };

  return section(
    'Server',
    labelled('Use the stand-in, which can fail', toggle),
    ...(checked ? [behaviourChoice(`${device.backend.url}/control`)] : []),
  );
}
