import { voteApi, voteKinds, type Vote } from '@estate/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChips, FormText, FormTime, FormToggle } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { goBack } from '@/components/layout/Headers';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useEditForm } from '@/hooks/useEditForm';
import type { FormControl } from '@/hooks/useField';
import { useEstateNow, useResident } from '@/hooks/useMe';
import type { FormStatus } from '@/hooks/useRunningForm';
import { useVoteWrite } from '@/hooks/useVotes';
import { request } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';
import { confirmOpening, describeVote, voteFormSchema, voteValues, type VoteValues } from '@/lib/votes/form';

function VoteEditor({ form }: { form: FormStatus & { control: FormControl<VoteValues> } }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const opensNow = useWatch({ control, name: 'opensNow' });
  return (
    <>
      <FormBody form={form}>
        <FormText control={control} name="title" label={t('votes.form.title')} />
        <FormChips
          control={control}
          name="kind"
          label={t('votes.form.kind')}
          hint={t('votes.form.kindHint')}
          choices={voteKinds.map((value) => ({ value, label: t(`votes.kinds.${value}`) }))}
        />
        <FormText
          control={control}
          name="options"
          label={t('votes.form.options')}
          hint={t('votes.form.optionsHint')}
          multiline
        />
        <FormText
          control={control}
          name="maxChoices"
          label={t('votes.form.maxChoices')}
          inputMode="numeric"
        />
        <FormToggle control={control} name="opensNow" label={t('votes.form.opensNow')} />
        {!opensNow && <FormTime control={control} name="opensAt" label={t('votes.form.opensAt')} />}
        <FormTime control={control} name="closesAt" label={t('votes.form.closesAt')} />
      </FormBody>
      <FormBar
        form={form}
        label={t(opensNow ? 'votes.form.open' : 'votes.form.schedule')}
        onSaved={() => goBack('/admin/votes')}
      />
    </>
  );
}

export function NewVoteForm(): ReactNode {
  const now = useEstateNow();
  const create = useVoteWrite(voteApi.create);
  const form = useCreateForm({
    schema: voteFormSchema(useResident().estate.utcOffsetMinutes),
    blank: voteValues(now),
    draftKey: 'vote:new',
    kind: 'vote',
    async send(plan, sending) {
      if (plan.opensAt === null) await confirmOpening(plan.closesAt, now);
      return create.send(plan, sending);
    },
  });
  return <VoteEditor form={form} />;
}

/** For a vote that has not opened. */
export function VoteForm({ vote }: { vote: Vote }): ReactNode {
  const now = useEstateNow();
  const edit = useVoteWrite(voteApi.patch);
  const { id } = vote;
  const form = useEditForm({
    schema: voteFormSchema(useResident().estate.utcOffsetMinutes),
    item: vote,
    toValues: (stored) => voteValues(now, stored),
    describe: (values) => describeVote(values, now),
    reload: () => request(voteApi.get, { id }),
    async save(changes, sending): Promise<void> {
      if (changes.opensAt === null) await confirmOpening(form.getValues('closesAt'), now);
      await edit.send({ ...changes, id }, sending);
    },
  });
  return <VoteEditor form={form} />;
}
