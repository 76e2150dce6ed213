import axios from 'axios';
import { fetch as unpinnedFetch } from 'expo/fetch';
import {
  addSslPinningErrorListener,
  initializeSslPinning,
} from 'react-native-ssl-public-key-pinning';

import type { Probes } from '../probes';
import { builtInTargets } from './probe-targets';

export const probes: Probes = {
  targets: builtInTargets,

  // The library's `expirationDate` is left out: past it, pinning stops without a word.
  setPins: async (hosts) =>
    initializeSslPinning(
      Object.fromEntries(hosts.map(({ host, pins }) => [host, { publicKeyHashes: [...pins] }])),
    ),

  onPinMismatch(listener) {
    const subscription = addSslPinningErrorListener((error) => listener(error.serverHostname));
    return () => subscription.remove();
  },

  async requestPinned(url, signal) {
    const response = await axios.head(url, {
      // The library pins XMLHttpRequest alone. Through fetch, any trusted certificate would pass.
      adapter: 'xhr',
      signal,
      withCredentials: false,
      validateStatus: () => true,
    });
    return (response.request as XMLHttpRequest).responseURL;
  },

  // XMLHttpRequest always follows a redirect, which would hide a captive portal's.
  async requestPlain(url, signal) {
    const response = await unpinnedFetch(url, { signal, redirect: 'manual', credentials: 'omit' });
    return { status: response.status, contentLength: response.headers.get('content-length') };
  },
};
