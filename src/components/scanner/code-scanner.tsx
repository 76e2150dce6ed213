import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyView, Button, MessageView, Screen } from '@/components/ui';
import { useAppLocked } from '@/hooks/use-app-locked';
import { useCameraCodes } from '@/hooks/use-camera-codes';
import { useDevice } from '@/hooks/use-device';
import { usePermission } from '@/hooks/use-permission';
import { usePictureCodes } from '@/hooks/use-picture-codes';

import { PermissionDenied } from './permission-denied';
import { PictureProblemSheet } from './picture-problem-sheet';
import { Viewfinder } from './viewfinder';

interface CodeScannerProps {
  title: string;
  hint: string;
  /** Called once for each code that comes into view, or with all the codes in a picture. */
  onCodes: (texts: string[]) => void;
  /** Turns the camera off, as while the user answers a question about a code. */
  paused?: boolean;
  /** A panel above the buttons, such as the progress of a scan in several parts. */
  children?: ReactNode;
}

/** A whole screen that reads QR codes with the camera or, with or without one, from a picture. */
export function CodeScanner(props: CodeScannerProps): ReactElement {
  const { title, hint, onCodes, paused, children } = props;
  const { t } = useTranslation(['scanner', 'common']);
  const { state: permission, request } = usePermission(useDevice().camera.permission);
  const [hasFailed, setHasFailed] = useState(false);
  const isLocked = useAppLocked();
  const isInFront = useIsFocused() && !isLocked;
  const picture = usePictureCodes(onCodes);
  const hasCamera = permission === 'granted' && !hasFailed;
  const isOn = hasCamera && isInFront && !paused && !picture.isBusy && !picture.problem;
  const camera = useCameraCodes(isOn, onCodes);

  useEffect(() => {
    if (isInFront && permission === 'undetermined') void request();
  }, [isInFront, permission, request]);

  const importButton = (
    <Button
      label={t(picture.isBusy ? 'picture.reading' : 'picture.import')}
      icon="image"
      variant={hasCamera ? 'overlay' : 'outline'}
      busy={picture.isBusy}
      onPress={picture.pick}
    />
  );

  return (
    <>
      {hasCamera ? (
        <Viewfinder
          {...{ title, hint, isOn, importButton }}
          {...camera}
          onFailure={() => setHasFailed(true)}
        >
          {children}
        </Viewfinder>
      ) : (
        <Screen title={title} footer={importButton}>
          {children}
          {permission === 'granted' ? (
            <MessageView
              icon="videocam-off"
              tone="caution"
              title={t('camera.failed')}
              message={t('camera.failedWhy')}
            >
              <Button label={t('common:retry')} onPress={() => setHasFailed(false)} />
            </MessageView>
          ) : permission === 'denied' || permission === 'blocked' ? (
            <PermissionDenied
              subject="camera"
              onAsk={permission === 'denied' ? request : undefined}
            />
          ) : (
            <BusyView />
          )}
        </Screen>
      )}
      <PictureProblemSheet {...picture} />
    </>
  );
}
