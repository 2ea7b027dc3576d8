import { voteApi, voteKinds, type Vote } from '@estate/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText, FormTime, FormToggle } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { goBack } from '@/components/layout/Headers';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useResident } from '@/hooks/useMe';
import { useVoteWrite } from '@/hooks/useVotes';
import { wallNow } from '@/lib/time/wall-clock';
import { formatMoment } from '@/lib/time/format';
import { confirm } from '@/lib/utils/confirm';
import { opensAtOnce, voteFormSchema, voteValues } from '@/lib/votes/form';

/** A new vote or, given one that has not opened, its editor. */
export function VoteForm({ vote }: { vote?: Vote }): ReactNode {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useResident().estate;
  const create = useVoteWrite(voteApi.create);
  const edit = useVoteWrite(voteApi.edit);
  const form = useDraftedForm({
    schema: voteFormSchema,
    defaults: voteValues(wallNow(utcOffsetMinutes), vote),
    draftKey: `vote:${vote?.id ?? 'new'}`,
  });
  const { control } = form;
  const opensNow = useWatch({ control, name: 'opensNow' });

  const save = form.submit(async (plan, clientId) => {
    await (vote ? edit.send({ ...plan, id: vote.id }) : create.send({ ...plan, clientId }));
    goBack('/admin/votes');
  });

  async function askAndSave(): Promise<void> {
    const [values, now] = [form.getValues(), wallNow(utcOffsetMinutes)];
    const question = {
      title: t('votes.form.openTitle'),
      body: t('votes.form.openBody', { time: formatMoment(values.closesAt, now) }),
      action: t('votes.form.open'),
    };
    // A form with mistakes goes straight on, to have them marked.
    const wouldOpen = opensAtOnce(values, now) && voteFormSchema.safeParse(values).success;
    if (!wouldOpen || (await confirm(question))) await save();
  }

  return (
    <>
      <ScrollBody>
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
      </ScrollBody>
      <SubmitBar
        form={form}
        label={t(opensNow ? 'votes.form.open' : 'votes.form.schedule')}
        onPress={askAndSave}
      />
    </>
  );
}
