import { sampleCodes } from '../sample-codes';
import type { CameraControls } from '../stand-ins/camera';
import { button, element, labelled, section, select } from './widgets';

export function cameraSection(controls: CameraControls): HTMLElement {
  const samples = select(Object.fromEntries(sampleCodes.map(({ text, label }) => [text, label])));
  const code = element('textarea', { value: samples.value, ariaLabel: 'Text of the code' });
  const hint = element('output', {});
  samples.oninput = () => (code.value = samples.value);

  function scan(): void {
    const { on } = controls.camera();
    hint.value = on ? '' : 'Open the Scanner tab and allow the camera first.';
    if (on) controls.scan(code.value);
  }

  return section(
    'QR code',
    labelled('Sample', samples),
    code,
    button('Show it to the camera', scan),
    hint,
  );
}
