import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useControlLabels } from '../labels';
import { spacing } from '../primitives/scale';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const labels = useControlLabels();
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {error ? (
        <Text role="alert" color="dangerText" align="center">
          {error}
        </Text>
      ) : null}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={labels.cancel} variant="neutral" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
