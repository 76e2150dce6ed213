import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/**
 * Takes back the push entitlement that expo-notifications adds, and expo-task-manager's background
 * fetch. Changes apply in the reverse of their plugins' order, so this has to come before both.
 */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
};

export default withoutUnusedCapabilities;
