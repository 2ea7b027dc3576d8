import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { FormText } from '@/components/forms/Fields';
import { CodeScanner } from '@/components/join/CodeScanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconDisc } from '@/components/ui/Avatar';
import { Callout } from '@/components/ui/Callout';
import { OptionCard } from '@/components/ui/OptionCard';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useTranslation } from '@/lib/i18n';
import { chooseServer, serverForm } from '@/lib/session/server-choice';
import { ShortForm } from './ShortForm';
import { SignInHeading } from './SignInHeading';

export function ServerChooser({ onChosen }: { onChosen(): void }): ReactNode {
  const { t } = useTranslation();
  const [camera, setCamera] = useState<'off' | 'on' | 'unavailable'>('off');
  const form = useCreateForm({
    schema: serverForm,
    blank: { address: '' },
    send: ({ address }) => chooseServer(address).then(onChosen),
  });

  function takeScan(link: string): void {
    setCamera('off');
    form.setValue('address', link);
    void form.submit();
  }

  if (camera === 'on') {
    return (
      <>
        <SignInHeading title={t('join.scanning')} />
        <CodeScanner onScan={takeScan} onUnavailable={() => setCamera('unavailable')} />
        <ActionButton
          look="outlined"
          label={t('signIn.server.typeInstead')}
          onPress={() => setCamera('off')}
        />
      </>
    );
  }

  return (
    <>
      <SignInHeading title={t('join.heading')} body={t('signIn.server.body')} />
      {camera === 'unavailable' ? (
        <Callout text={t('signIn.server.noCamera')} />
      ) : (
        <OptionCard
          label={t('join.scan')}
          hint={t('join.scanHint')}
          leading={<IconDisc icon={ScanLine} />}
          onPress={() => setCamera('on')}
        />
      )}
      <ShortForm form={form} name="address" action={t('common.continue')}>
        <FormText
          control={form.control}
          name="address"
          label={t('signIn.server.address')}
          placeholder={t('signIn.server.placeholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
      </ShortForm>
    </>
  );
}
