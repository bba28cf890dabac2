import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Like the native modal, and unlike the preset's mock, it calls `onDismiss` on iOS. */
export function FakeModal({ visible = true, onDismiss, ...props }: ModalProps): ReactNode {
  const notifyDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (!visible && Platform.OS === 'ios') notifyDismissed();
  }, [visible]);

  return visible ? <View testID="modal" {...props} /> : null;
}
