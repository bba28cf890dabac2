import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerServices, ScannerViewProps } from '.';

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      // Android reports UPC-A only when asked to; a grocery code should get an answer too.
      barcodeScannerSettings={{ barcodeTypes: ['ean13', 'upc_a'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createDeviceScannerServices(): ScannerServices {
  let wasRefused = false;
  return {
    barcodeScanner: {
      async getPermission() {
        const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
        // Android reports an expired "Only this time" grant as denied, although it prompts again.
        return status === 'denied' && canAskAgain && !wasRefused ? 'undetermined' : status;
      },
      async requestPermission() {
        const { status } = await Camera.requestCameraPermissionsAsync();
        wasRefused = status === 'denied';
        return status;
      },
      ScannerView,
    },
  };
}
