export interface Clock {
  /** Milliseconds since 1970. The user can set it back. */
  now(): number;
  /** Milliseconds since the phone started, sleep included. Nobody can set it. */
  uptime(): number;
}
