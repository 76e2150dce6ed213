/** iOS is `inactive` under a system prompt. Android is `background` under any picker or prompt. */
export type AppPresence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  presence(): AppPresence;
  /** True while a prompt, picker or share sheet that the app asked for awaits its answer. */
  systemUiOpen(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (presence: AppPresence) => void): () => void;
}
