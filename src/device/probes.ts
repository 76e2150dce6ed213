export interface ProbeTarget {
  host: string;
  path: string;
}

export interface PinnedTarget extends ProbeTarget {
  /** Base64 SHA-256 hashes of public keys. One of them must be in the host's chain. */
  pins: readonly string[];
}

export interface ProbeTargets {
  pinned: readonly [PinnedTarget, PinnedTarget];
  /** A third host, which answers 204 over plain HTTP and also speaks HTTPS. */
  plain: ProbeTarget;
  /** From this day on (YYYY-MM-DD), an unknown key is blamed on the pins, not on the network. */
  pinsExpireOn: string;
}

export interface PlainReply {
  status: number;
  contentLength: string | null;
}

/** The requests of the Wi-Fi check. They tell no more than the phone's libraries do. */
export interface Probes {
  targets: ProbeTargets;
  /** Replaces all pins. iOS rejects a host that has fewer than two distinct ones. */
  setPins(hosts: readonly PinnedTarget[]): Promise<void>;
  /**
   * Fires for a trusted chain that holds none of the host's pins, possibly after the request has
   * failed, and never for an untrusted one. Returns the function that unsubscribes.
   */
  onPinMismatch(listener: (host: string) => void): () => void;
  /** Follows redirects and resolves with the last address. A rejection does not say why. */
  requestPinned(url: string, signal: AbortSignal): Promise<string>;
  /** Follows no redirect, and does not wait for the body. */
  requestPlain(url: string, signal: AbortSignal): Promise<PlainReply>;
}
