/** iOS is `inactive` under a system prompt. Android is `background` under any picker or prompt. */
export type AppPresence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  presence(): AppPresence;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (presence: AppPresence) => void): () => void;
}
