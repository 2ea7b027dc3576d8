import type { SignInOptions } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { OptionCard } from '@/components/ui/OptionCard';
import { useSignIn } from '@/hooks/useSignIn';
import { hasCode } from '@/lib/api/http';

export function SignInChoices({ options }: { options: SignInOptions }): ReactNode {
  const { t } = useTranslation();
  const { mutate: signIn, isPending, error } = useSignIn();
  return (
    <Column gap="sm">
      {error && (
        <Callout
          accent="danger"
          text={t(hasCode(error, 'offline') ? 'refusals.offline' : 'refusals.sign_in_failed')}
        />
      )}
      {options.mode === 'real' ? (
        <ActionButton label={t('signIn.action')} busy={isPending} onPress={() => signIn(options)} />
      ) : (
        <>
          <Callout text={t('signIn.demo')} />
          {options.residents.map((resident) => (
            <OptionCard
              key={resident.part}
              label={resident.displayName}
              hint={t(`signIn.parts.${resident.part}`)}
              leading={<Avatar person={resident} />}
              disabled={isPending}
              onPress={() => signIn(resident)}
            />
          ))}
        </>
      )}
    </Column>
  );
}
