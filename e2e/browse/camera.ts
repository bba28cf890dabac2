import path from 'node:path';

import { REPOSITORY_ROOT } from '../../dev/stack/environment';

const getModulePath = (name) => path.join(REPOSITORY_ROOT, 'node_modules', name);

/** Makes the camera show an EAN-13 barcode, which expo-camera then decodes from its frames. */
export async function showBarcodeToCamera(page, code) {
  // The browser build of expo-camera requests its decoder from a CDN.
  await page.route('**/zxing_reader.wasm', (route) =>
    route.fulfill({ path: getModulePath('zxing-wasm/dist/reader/zxing_reader.wasm') }),
  );
  await page.addScriptTag({ path: getModulePath('jsbarcode/dist/JsBarcode.all.min.js') });
  await page.evaluate((barcodeValue) => {
    const barcode = document.createElement('canvas');
    window.JsBarcode(barcode, barcodeValue, { format: 'EAN13', width: 3, margin: 24 });
    const frame = Object.assign(document.createElement('canvas'), { width: 640, height: 960 });
    const context = frame.getContext('2d');
    setInterval(() => {
      context.fillStyle = '#5B9DF0';
      context.fillRect(0, 0, frame.width, frame.height);
      if (window.isBarcodeHidden) return;
      context.drawImage(barcode, (frame.width - barcode.width) / 2, 330);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => frame.captureStream();
  }, code);
}

export async function hideBarcodeFromCamera(page) {
  await page.evaluate(() => (window.isBarcodeHidden = true));
}
