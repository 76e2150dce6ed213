import type { BrowserPhone } from '../stand-ins/browser-phone';
import { backendSection } from './backend-section';
import { cameraSection } from './camera-section';
import { phoneSections } from './phone-sections';
import { element } from './widgets';

const WIDTH = '320px';
const STYLE = `
  :host {
    position: fixed; inset: 0 0 0 auto; width: ${WIDTH}; overflow-y: auto;
    color-scheme: light dark; background: Canvas; color: CanvasText; font: 13px system-ui;
    outline: 1px solid GrayText;
  }
  h2 { margin: 12px; font-size: 15px; }
  fieldset { display: grid; gap: 6px; margin: 12px; border: 1px solid GrayText; border-radius: 8px; }
  legend { font-weight: 600; }
  label { display: flex; justify-content: space-between; align-items: center; }
  select, input:not([type]) { box-sizing: border-box; width: 170px; }
  pre { margin: 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
`;

/** Puts the panel beside the app in a wide window. F2 shows or hides it at any width. */
export function mountControlPanel(phone: BrowserPhone): void {
  const panel = element('aside', { ariaLabel: 'Stand-in phone' });
  panel
    .attachShadow({ mode: 'open' })
    .append(
      element('style', {}, STYLE),
      element('h2', {}, 'Stand-in phone (F2)'),
      cameraSection(phone.controls),
      backendSection(phone),
      ...phoneSections(phone),
    );

  function show(visible: boolean): void {
    if (visible) document.body.append(panel);
    else panel.remove();
    document.body.style.marginRight = visible ? WIDTH : '';
  }

  const wide = matchMedia('(min-width: 1100px)');
  show(wide.matches);
  wide.onchange = () => show(wide.matches);
  window.addEventListener('keydown', ({ key }) => key === 'F2' && show(!panel.isConnected), true);
}
