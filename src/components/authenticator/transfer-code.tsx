import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button, MessageView, Notice, Row, Screen } from '@/components/ui';
import { toTransferUri } from '@/core/otp/setup-uri';
import type { Token } from '@/core/otp/token';
import { useAccountName } from '@/hooks/use-accounts';
import { useOnBackground } from '@/hooks/use-on-background';
import { useOwnerCheck } from '@/hooks/use-owner-check';

import { OwnerSheet } from './owner-sheet';

const QR_SIZE = 232;

export function TransferCode({ token }: { token: Token }): ReactElement {
  const { t } = useTranslation('authenticator');
  const { title, subtitle, full } = useAccountName()(token);
  const owner = useOwnerCheck(t('transfer.reason'));
  const [shown, setShown] = useState(false);
  useOnBackground(() => setShown(false));

  return (
    <Screen
      title={t('transfer.title')}
      footer={
        <Button
          label={t(shown ? 'transfer.hide' : 'transfer.show')}
          variant={shown ? 'outline' : 'primary'}
          onPress={async () => setShown(!shown && (await owner.confirm()))}
        />
      }
    >
      <Row monogram title={title} subtitle={subtitle} lines={2} />
      {shown ? (
        <>
          <View
            accessible
            role="img"
            aria-label={t('transfer.picture', { name: full })}
            className="my-3 self-center rounded-card bg-white p-6"
          >
            <QRCode value={toTransferUri(token)} size={QR_SIZE} ecl="L" />
          </View>
          <Notice tone="info" message={t('transfer.howTo')} />
          {token.type === 'hotp' && <Notice tone="caution" message={t('transfer.counter')} />}
        </>
      ) : (
        <MessageView
          icon="qr-code-outline"
          title={t('transfer.warningTitle')}
          message={t('transfer.warning')}
        />
      )}
      <OwnerSheet check={owner} />
    </Screen>
  );
}
