import { type ReactElement, type ReactNode, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Detail, IconButton, Monogram, Section, Text } from '@/components/ui';
import type { EntryVersion, Safe } from '@/core/kdbx/types';
import { isOtpField } from '@/core/otp/keepass-fields';
import { isExpired, refersToPassword, shownOpenly } from '@/core/safe/entries';
import { useCopy } from '@/hooks/use-copy';
import { formatDate, formatDateTime } from '@/hooks/use-dates';
import { useDevice } from '@/hooks/use-device';
import { useOnBackground } from '@/hooks/use-on-background';
import { useSafeActions } from '@/hooks/use-safe-actions';

import { Attachments } from './attachments';
import { EntryCode } from './entry-code';

interface EntryViewProps {
  safe: Safe;
  version: EntryVersion;
  place?: string;
}

function Heading({ safe, version, place }: EntryViewProps): ReactElement {
  const { t } = useTranslation('safe');
  const expired = isExpired(version, useDevice().clock.now());
  const { tags, expiresAt, modifiedAt } = version;
  const title = shownOpenly(safe, version.title) || t('entry.untitled');
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Monogram name={title} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!!place && (
            <Text variant="small" tone="muted">
              {place}
            </Text>
          )}
        </View>
      </View>
      {(expiresAt !== null || tags.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {expiresAt !== null && (
            <Badge
              icon="time-outline"
              tone={expired ? 'caution' : 'muted'}
              label={t(expired ? 'entry.expiredOn' : 'entry.expiresOn', {
                date: formatDate(expiresAt),
              })}
            />
          )}
          {[...new Set(tags)].map((tag) => (
            <Badge key={tag} icon="pricetag-outline" tone="info" label={tag} />
          ))}
        </View>
      )}
      <Text variant="caption" tone="muted">
        {t('entry.modified', { when: formatDateTime(modifiedAt) })}
      </Text>
    </Card>
  );
}

/** Everything in one version of an entry, with its references resolved. */
export function EntryView(props: EntryViewProps): ReactElement {
  const { safe, version } = props;
  const { username, password, url, notes, fields, attachments } = version;
  const { t } = useTranslation('safe');
  const { copySecret } = useCopy();
  const { openAddress } = useSafeActions();
  // Part of each detail's key, so that leaving the app masks a revealed secret again.
  const [timesLeft, leave] = useReducer((count: number) => count + 1, 0);
  useOnBackground(leave);

  function detail(
    label: string,
    stored: string,
    secret = false,
    actions?: ReactNode,
  ): ReactElement {
    const value = safe.resolve(stored);
    return (
      <Detail
        key={`${label} ${timesLeft}`}
        label={label}
        value={value}
        secret={secret || refersToPassword(safe, stored)}
        onCopy={() => copySecret(value)}
        actions={actions}
      />
    );
  }

  const openButton = (
    <IconButton
      bare
      icon="open-outline"
      label={t('entry.openUrl')}
      onPress={() => openAddress(shownOpenly(safe, url))}
    />
  );

  return (
    <>
      <Heading {...props} />
      {!!(username || password || url) && (
        <Card className="gap-3 pr-2">
          {!!username && detail(t('entry.username'), username)}
          {!!password && detail(t('entry.password'), password, true)}
          {!!url && detail(t('entry.url'), url, false, openButton)}
        </Card>
      )}
      <EntryCode safe={safe} version={version} />
      {!!notes && (
        <Card className="pr-2">{detail(t('entry.notes'), notes, version.notesProtected)}</Card>
      )}
      {fields.length > 0 && (
        <Section title={t('fields.title')}>
          <Card className="gap-3 pr-2">
            {fields.map(({ name, value, isProtected }) =>
              detail(name, value, isProtected || isOtpField(name)),
            )}
          </Card>
        </Section>
      )}
      {attachments.length > 0 && <Attachments attachments={attachments} />}
    </>
  );
}
