import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, COLUMN, IconButton, Text, useBottomInset, useInTabs } from '@/components/ui';
import type { CameraPreviewProps } from '@/device/camera';
import { useDevice } from '@/hooks/use-device';
import { useGoBack } from '@/hooks/use-go-back';
import { sizes } from '@/theme/tokens';

const CORNERS = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

interface ViewfinderProps extends Omit<CameraPreviewProps, 'torch'> {
  title: string;
  hint: string;
  isOn: boolean;
  scanAgain: (() => void) | null;
  importButton: ReactNode;
  children?: ReactNode;
}

/** The camera's picture, with a framing box between two dark bands. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { title, hint, isOn, scanAgain, importButton, children, onScan, onFailure } = props;
  const { t } = useTranslation('scanner');
  const { Preview } = useDevice().camera;
  const paddingBottom = useBottomInset() + sizes.edge;
  const [torch, setTorch] = useState(false);
  if (torch && !isOn) setTorch(false);

  return (
    <View className="flex-1 bg-black">
      {isOn && <Preview torch={torch} onScan={onScan} onFailure={onFailure} />}
      <TitleBand title={title} />
      <View className="min-h-40 flex-1 items-center justify-center py-4">
        <View
          role="img"
          aria-label={t('camera.frame')}
          className="aspect-square max-h-[250px] flex-1"
        >
          {CORNERS.map((corner) => (
            <View key={corner} className={`absolute h-10 w-10 border-brand ${corner}`} />
          ))}
        </View>
      </View>
      <ScrollView bounces={false} className="grow-0 bg-black/70">
        <View className={`${COLUMN} gap-3 pt-5`} style={{ paddingBottom }}>
          {children}
          {scanAgain ? (
            <Button label={t('camera.again')} icon="refresh" onPress={scanAgain} />
          ) : (
            <Text variant="small" tone="white" className="text-center">
              {hint}
            </Text>
          )}
          <View className="flex-row flex-wrap gap-3">
            <View className="grow">
              <Button
                role="switch"
                aria-checked={torch}
                label={t('camera.torch')}
                icon={torch ? 'flashlight' : 'flashlight-outline'}
                variant={torch ? 'primary' : 'overlay'}
                onPress={() => setTorch(!torch)}
              />
            </View>
            <View className="max-w-full grow">{importButton}</View>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

function TitleBand({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasBack = !useInTabs();
  const goBack = useGoBack();
  return (
    <View className="bg-black/70" style={{ paddingTop: top }}>
      {isFocused && <StatusBar style="light" />}
      <View className={`${COLUMN} min-h-[76px] flex-row items-center gap-2 py-4`}>
        {hasBack && (
          <IconButton bare icon="chevron-back" tone="white" label={t('back')} onPress={goBack} />
        )}
        <Text role="heading" variant="subheading" tone="white" className="flex-1 text-center">
          {title}
        </Text>
        {hasBack && <View className="w-touch" />}
      </View>
    </View>
  );
}
