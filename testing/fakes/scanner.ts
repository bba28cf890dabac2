/** `barcodeScanner.view` holds the props of the mounted camera preview. */
export function createFakeScannerServices({ permission = 'granted', answer = 'granted' } = {}) {
  const barcodeScanner = {
    view: null,
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === 'undetermined') permission = answer;
      return permission;
    },
    ScannerView: (props) => {
      barcodeScanner.view = props;
      return null;
    },
  };
  return { barcodeScanner };
}
