import { cleanCode, groupCode, JOIN_CODE_LENGTH, membershipApi, type Reply } from '@estate/contract';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StepHeading } from '@/components/layout/StepHeading';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconDisc } from '@/components/ui/Avatar';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { OptionCard } from '@/components/ui/OptionCard';
import { TextField } from '@/components/ui/TextField';
import { useWrite } from '@/hooks/useApi';
import { useMe } from '@/hooks/useMe';
import { useSignInOptions } from '@/hooks/useSignIn';
import { useTranslation } from '@/lib/i18n';
import { formatFailure } from '@/lib/i18n/failures';
import { useSession } from '@/lib/stores/session.store';
import { CodeScanner } from './CodeScanner';
import { SignedInAs } from './SignedInAs';

export type FoundEstate = Reply<typeof membershipApi.lookUpCode> & { code: string };

export function FindEstate({ onFound }: { onFound(estate: FoundEstate): void }): ReactNode {
  const { t } = useTranslation();
  const { membership, ending } = useMe().data ?? {};
  const options = useSignInOptions().data;
  const invitation = useSession((state) => state.invitation);
  const lookUp = useWrite(membershipApi.lookUpCode);
  const [camera, setCamera] = useState<'off' | 'on' | 'unavailable'>('off');
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const looking = useRef(false);

  async function tryCode(text: string): Promise<void> {
    if (looking.current) return;
    const code = cleanCode(text);
    const couldBeCode = code.length === JOIN_CODE_LENGTH;
    setCamera((state) => (state === 'on' ? 'off' : state));
    if (!couldBeCode) return setError(t(code ? 'refusals.code_not_recognised' : 'problems.required'));
    looking.current = true;
    setTyped(groupCode(code));
    await lookUp.send({ code }).then(
      (estate) => onFound({ ...estate, code }),
      (failure: unknown) => setError(formatFailure(failure)),
    );
    looking.current = false;
  }

  const followInvitation = useEffectEvent((code: string) => {
    useSession.setState({ invitation: null });
    void tryCode(code);
  });
  useEffect(() => {
    if (!invitation) return;
    const timer = setTimeout(() => followInvitation(invitation));
    return () => clearTimeout(timer);
  }, [invitation]);

  if (camera === 'on') {
    return (
      <ScrollBody>
        <StepHeading step={1} steps={2} title={t('join.scanning')} />
        <CodeScanner onScan={(text) => void tryCode(text)} onUnavailable={() => setCamera('unavailable')} />
        <ActionButton look="outlined" label={t('join.typeInstead')} onPress={() => setCamera('off')} />
      </ScrollBody>
    );
  }

  const isRejected = membership?.status === 'rejected';
  const sampleCode = options?.mode === 'demo' ? options.joinCode : null;
  return (
    <ScrollBody>
      <StepHeading step={1} steps={2} title={t('join.heading')} body={t('join.body')} />
      <SignedInAs />
      {isRejected && (
        <Callout accent="warning" text={t('join.declined', { estate: membership.estateName })} />
      )}
      {ending && (
        <Callout accent="warning" text={t(`join.endings.${ending.cause}`, { estate: ending.estateName })} />
      )}
      {camera === 'unavailable' ? (
        <Callout text={t('join.cameraDenied')} />
      ) : (
        <OptionCard
          label={t('join.scan')}
          hint={t('join.scanHint')}
          leading={<IconDisc icon={ScanLine} />}
          onPress={() => setCamera('on')}
        />
      )}
      <Column gap="md">
        <TextField
          label={t('join.code')}
          placeholder={t('join.codePlaceholder')}
          hint={sampleCode ? t('join.sampleCode', { code: groupCode(sampleCode) }) : undefined}
          error={error}
          value={typed}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={camera === 'unavailable'}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={() => void tryCode(typed)}
        />
        {error === t('refusals.code_not_recognised') && !isRejected && (
          <Callout text={t('join.askForNewCode')} />
        )}
        <ActionButton label={t('common.continue')} busy={lookUp.pending} onPress={() => tryCode(typed)} />
      </Column>
      <OptionCard
        label={t('join.create')}
        hint={t('join.createHint')}
        leading={<IconDisc icon={Building} />}
        onPress={() => router.push('/join/create')}
      />
    </ScrollBody>
  );
}
