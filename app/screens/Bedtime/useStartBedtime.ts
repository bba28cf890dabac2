import { useNavigation } from '@react-navigation/native';

import type { StorySummary } from '@/api/generated';
import { useMediaResolver } from '@/hooks/useMediaResolver';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import { useServices } from '@/services';
import { startBedtime } from '@/stores/bedtime/store';

/** Returns a function that starts bedtime listening at a story, or opens the Paywall. */
export function useStartBedtime(): (story: StorySummary, positionMs?: number) => void {
  const navigation = useNavigation();
  const { createAudioPlayer, fileStore } = useServices();
  const resolveMediaUri = useMediaResolver();
  const { runWithAccess } = useSubscriptionGate();
  return (story, positionMs = 0) =>
    runWithAccess(() => {
      startBedtime({ player: createAudioPlayer(), fileStore, resolveMediaUri }, story, positionMs);
      navigation.navigate('Bedtime');
    });
}
