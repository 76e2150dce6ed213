import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { InspectedLink } from '@/core/links/inspection';

/** Of a longer path and query the rest is left out, or it would push the warnings out of sight. */
const SHOWN_AFTER_HOST = 160;

/** A link with the domain that it really belongs to stressed. */
export function LinkAddress({ label, link }: { label: string; link: InspectedLink }): ReactElement {
  const { href, host, domain } = link;
  const hostEnd = href.indexOf('//') + 2 + host.length;
  const rest = href.slice(hostEnd);
  const shownRest = rest.length > SHOWN_AFTER_HOST ? `${rest.slice(0, SHOWN_AFTER_HOST)}…` : rest;
  return (
    <View className="gap-0.5">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text tone="muted" className="web:break-all">
        {href.slice(0, hostEnd - domain.length)}
        <Text variant="strong">{domain}</Text>
        {shownRest}
      </Text>
    </View>
  );
}
