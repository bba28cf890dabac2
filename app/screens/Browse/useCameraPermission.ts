import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { CameraPermission } from '@/services/scanner';

interface CameraAccess {
  permission: CameraPermission | undefined;
  /** Asks for the permission if need be, and resolves to whether it is granted. */
  requestAccess: () => Promise<boolean>;
}

/** The camera permission, read again whenever the app returns from the system's Settings. */
export function useCameraPermission(): CameraAccess {
  const { barcodeScanner } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: barcodeScanner.getPermission,
    persister: undefined,
    staleTime: 0,
  });

  async function requestAccess(): Promise<boolean> {
    const answer = await barcodeScanner.requestPermission();
    await refetch();
    return answer === 'granted';
  }

  return { permission, requestAccess };
}
