export interface System {
  platform: 'ios' | 'android';
  appVersion: string;
  /** The system's own text, such as "17.5.1" or "14". */
  osVersion(): string;
  /** Android's security patch date; null on iOS. */
  patchLevel(): string | null;
  /** Shows an http or https address in the system's browser view. */
  openLink(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** The nearest that the system allows: iOS has no link to Software Update itself. */
  openUpdateSettings(): Promise<void>;
  hapticTick(): void;
}
