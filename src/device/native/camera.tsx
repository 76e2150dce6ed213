import { type BarcodeSettings, Camera as ExpoCamera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../camera';
import { expoPermission } from './permission';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

function Preview({ torch, onScan, onFailure }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data, raw }) => onScan({ data, raw })}
      onMountError={() => onFailure()}
    />
  );
}

export const camera: Camera = {
  permission: expoPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Preview,
};
