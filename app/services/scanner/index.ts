import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in view. */
  onScan: (code: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface BarcodeScanner {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** The camera preview. It fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface ScannerServices {
  barcodeScanner: BarcodeScanner;
}
