import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import zxingReader from 'zxing-wasm/reader/zxing_reader.wasm';

import type { Camera, CameraPreviewProps } from '@/device/camera';
import { camera as webcam } from '@/device/native/camera';

import type { PhoneStore } from '../phone-state';

/** Adds the real adapter where the computer has a camera. The controls can feed codes either way. */
export async function withWebcam(phone: PhoneStore, standIn: Camera): Promise<Camera> {
  if (!(await CameraView.isAvailableAsync())) return standIn;

  // expo-camera would otherwise fetch its decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingReader).uri } });

  function Preview(props: CameraPreviewProps): ReactNode {
    return (
      <>
        <webcam.Preview {...props} />
        <standIn.Preview {...props} />
      </>
    );
  }

  return {
    Preview,
    permission: {
      async state() {
        const state = await standIn.permission.state();
        return state === 'undetermined' ? webcam.permission.state() : state;
      },
      async request() {
        const answer = await standIn.permission.request();
        if (answer !== 'granted') return answer;
        const cameraPermission = await webcam.permission.request();
        phone.setState({ cameraPermission });
        return cameraPermission;
      },
    },
  };
}
