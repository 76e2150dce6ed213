import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Screen, Section, SwitchRow, Text } from '@/components/ui';
import { useDevice, useDeviceStore } from '@/hooks/use-device';
import { useSafeActions } from '@/hooks/use-safe-actions';
import { useToast } from '@/hooks/use-toast';
import { biometricUnlockStore } from '@/stores/biometric-unlock.store';
import { ownSitesStore } from '@/stores/own-sites.store';
import { safeStore } from '@/stores/safe.store';
import { settingsStore } from '@/stores/settings.store';

import { useFileActions } from './file-actions';

function BiometricSwitch(): ReactElement {
  const { t } = useTranslation('safe');
  const toast = useToast();
  const available = useDevice().keychain.supportsBiometric();
  const session = useDeviceStore(safeStore, (state) => state.session);
  const { enabled, enable, disable } = useDeviceStore(biometricUnlockStore, (state) => state);
  const refused = (): void => toast(t('biometric.refused'), { tone: 'danger' });
  return (
    <SwitchRow
      icon="finger-print"
      title={t('biometric.title')}
      subtitle={t(available ? 'biometric.hint' : 'biometric.unavailable')}
      value={enabled}
      disabled={!available && !enabled}
      onChange={(on) =>
        on && session ? enable(session.key.passwordDigest()).catch(refused) : disable()
      }
    />
  );
}

export function SafeSettingsScreen(): ReactElement {
  const { t } = useTranslation('safe');
  const { attempt } = useSafeActions();
  const { setAside } = useFileActions();
  const count = useDeviceStore(settingsStore, (state) => state.autoLockMinutes);
  const ownSites = useDeviceStore(ownSitesStore, (state) => state);
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.unlocking')}>
        <BiometricSwitch />
        <Row
          icon="timer-outline"
          title={t('settings.autoLock')}
          subtitle={t('settings.autoLockAfter', { count })}
          onPress={() => router.navigate('/settings')}
        />
      </Section>
      <Section title={t('settings.ownSites')}>
        <Text variant="small" tone="muted">
          {t('settings.ownSitesIntro')}
        </Text>
        <SwitchRow
          icon="scan-outline"
          title={t('settings.whileLocked')}
          value={ownSites.worksWhileLocked}
          onChange={(on) => attempt(() => ownSites.setWorksWhileLocked(on))}
        />
        <Text variant="small" tone="muted">
          {t('settings.whileLockedHint')}
        </Text>
      </Section>
      {setAside && (
        <Section title={t('settings.file')}>
          <Row
            icon={setAside.icon}
            title={setAside.label}
            subtitle={setAside.hint}
            onPress={setAside.onPress}
          />
        </Section>
      )}
    </Screen>
  );
}
