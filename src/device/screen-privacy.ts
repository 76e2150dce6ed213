/** Keeps the app out of screenshots and the app switcher while any key is held. */
export interface ScreenPrivacy {
  hold(key: string): void;
  release(key: string): void;
}
