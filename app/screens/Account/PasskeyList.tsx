import add from '@iconify-icons/fluent/add-24-filled';
import deleteIcon from '@iconify-icons/fluent/delete-24-filled';
import key from '@iconify-icons/fluent/key-24-filled';
import warning from '@iconify-icons/fluent/warning-24-filled';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { passkeysQuery } from '@/api/account';
import { deletePasskey, type PasskeyResponse } from '@/api/generated';
import { ErrorText } from '@/components/ErrorText';
import { QueryState } from '@/components/QueryState';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  ListRow,
  ListSkeleton,
  showToast,
  Text,
  Tile,
} from '@/design-system';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useDateLocale } from '@/hooks/useLanguage';
import { usePasskeyRegistration } from '@/hooks/usePasskeys';

export function PasskeyList(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();
  const query = useQuery(passkeysQuery);
  const registration = usePasskeyRegistration(() => showToast(t('account.passkeys.added')));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const removal = useMutation({
    mutationFn: async (passkeyId: string) => {
      await deletePasskey({ path: { passkeyId } });
      await queryClient.invalidateQueries(passkeysQuery);
      setSelectedId(null);
    },
  });

  // A full-size error state would push Sign out off a small screen.
  if (query.isLoadingError) {
    return (
      <Banner
        icon={warning}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {(passkeys) => (
        <>
          <Text color="textSecondary">{t('account.passkeys.explanation')}</Text>
          {passkeys.length > 0 && (
            <Card isFlush>
              {passkeys.map((passkey) => (
                <PasskeyRow
                  key={passkey.id}
                  passkey={passkey}
                  onRemove={() => setSelectedId(passkey.id)}
                />
              ))}
            </Card>
          )}
          <Button
            label={t('account.passkeys.add')}
            icon={add}
            isLoading={registration.isPending}
            onPress={registration.register}
          />
          <ErrorText message={registration.errorMessage} />
          <ConfirmSheet
            isOpen={selectedId !== null}
            title={t('account.passkeys.removeTitle')}
            message={t('account.passkeys.removeMessage')}
            confirmLabel={t('account.passkeys.remove')}
            isDestructive
            isLoading={removal.isPending}
            error={removal.error ? getErrorMessage(removal.error) : undefined}
            onConfirm={() => selectedId && removal.mutate(selectedId)}
            onClose={() => setSelectedId(null)}
            onHidden={removal.reset}
          />
        </>
      )}
    </QueryState>
  );
}

function PasskeyRow({
  passkey,
  onRemove,
}: {
  passkey: PasskeyResponse;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useDateLocale();
  const date = format(passkey.lastUsedAt ?? passkey.createdAt, 'PP', { locale });
  return (
    <ListRow
      title={passkey.name}
      subtitle={t(passkey.lastUsedAt ? 'account.passkeys.usedOn' : 'account.passkeys.createdOn', {
        date,
      })}
      leading={<Tile icon={key} tint="purple" />}
      trailing={
        <IconButton
          icon={deleteIcon}
          label={t('account.passkeys.removeLabel', { name: passkey.name })}
          onPress={onRemove}
        />
      }
    />
  );
}
