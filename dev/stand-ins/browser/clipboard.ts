import type { ClipboardControls } from '../clipboard';
import type { PhoneStore } from '../phone-state';

/**
 * Keeps the computer's clipboard equal to the phone's. A worker supplies the system's tick, since
 * the page's timers stop in a hidden tab and under Playwright's clock.
 */
export function mirrorClipboard(phone: PhoneStore, controls: ClipboardControls): void {
  let mirrored = phone.getState().clip;

  function mirror(): void {
    const { text } = controls.paste();
    const { clip } = phone.getState();
    // A browser lets only the focused page write, so an expiry may have to wait for the user.
    if (clip === mirrored || !document.hasFocus()) return;
    mirrored = clip;
    navigator.clipboard.writeText(text).catch(console.warn);
  }

  phone.subscribe(mirror);
  new Worker('data:text/javascript,setInterval(()=>postMessage(0),200)').onmessage = mirror;
}
