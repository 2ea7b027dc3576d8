import { pauseApi, type Person } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormText } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { PersonLine } from '@/components/shared/PersonLine';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useNeighbour } from '@/hooks/useMembers';
import { useTranslation } from '@/lib/i18n';

const cardOf = (id: string): string => `/neighbour/${id}`;

function PauseForm({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const { id } = person;
  const pause = useWrite(pauseApi.set);
  const form = useCreateForm({
    schema: pauseApi.set.input,
    blank: { reason: '' },
    draftKey: `pause:${id}`,
    send: async ({ reason }, sending) => void (await pause.send({ id, reason }, sending)),
  });
  return (
    <>
      <FormBody form={form}>
        <Row>
          <PersonLine person={person} opensCard={false} />
        </Row>
        <AppText color="second">{t('neighbour.pauseBody')}</AppText>
        <FormText control={form.control} name="reason" label={t('neighbour.pauseReason')} multiline />
      </FormBody>
      <FormBar form={form} label={t('neighbour.pauseAction')} onSaved={() => goBack(cardOf(id))} />
    </>
  );
}

export default function PauseRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('neighbour.pause')} list={cardOf(id)}>
      <Loaded query={useNeighbour(id)}>{(person) => <PauseForm person={person} />}</Loaded>
    </StackScreen>
  );
}
