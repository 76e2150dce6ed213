import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';

import type { Connection, Network } from '../network';
import { expoPermission } from './permission';

async function showsVpn(state: NetInfoState): Promise<boolean> {
  if (Platform.OS === 'android') return state.type === 'vpn';
  // netinfo calls an iOS tunnel Wi-Fi. expo-network sees an interface that it has no name for.
  return (await getNetworkStateAsync()).type === NetworkStateType.UNKNOWN;
}

async function readConnection(): Promise<Connection> {
  const state = await NetInfo.refresh();
  const vpn = await showsVpn(state);
  if (state.type === 'wifi') {
    const { ssid = null, ipAddress = null } = state.details;
    return { kind: 'wifi', vpn, ssid, address: ipAddress };
  }
  const kind = state.type === 'cellular' || state.type === 'none' ? state.type : 'other';
  return { kind, vpn, ssid: null, address: null };
}

function subscribe(listener: () => void): () => void {
  let last: string | undefined;
  // netinfo also calls back after each reading, so a listener that reads would never stop.
  return NetInfo.addEventListener((state) => {
    const marks =
      state.type === 'wifi' ? `${state.details.ssid} ${state.details.ipAddress}` : state.type;
    if (marks !== last) listener();
    last = marks;
  });
}

export function createNetwork(): Network {
  // Left alone, netinfo on iOS polls a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });

  return {
    locationPermission: expoPermission(
      getForegroundPermissionsAsync,
      requestForegroundPermissionsAsync,
    ),
    // Android's `isConnected` is false on a working network whose kind it cannot name.
    isOnline: async () => (await getNetworkStateAsync()).type !== NetworkStateType.NONE,
    connection: readConnection,
    subscribe,
  };
}
