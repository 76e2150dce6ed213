import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

import { withAndroidResource } from './with-android-resource';

// A debug build loads its code from the developer's machine over plain HTTP.
const ANY_HOST = `<network-security-config>
  <base-config cleartextTrafficPermitted="true"/>
</network-security-config>`;

/** Allows plain HTTP to one internet host, without its subdomains. */
const withCleartextHost: ConfigPlugin<{ host: string }> = (config, { host }) => {
  const withIos = withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      // iOS has one list for all builds, and a debug build needs the developer's machine.
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { [host]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    };
    return mod;
  });

  const main = `<network-security-config>
  <base-config cleartextTrafficPermitted="false"/>
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${host}</domain>
  </domain-config>
</network-security-config>`;
  return withAndroidResource(withIos, {
    attribute: 'android:networkSecurityConfig',
    name: 'network_security_config',
    xml: { main, debug: ANY_HOST, debugOptimized: ANY_HOST },
  });
};

export default withCleartextHost;
