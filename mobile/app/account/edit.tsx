import { accountApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { goBack } from '@/components/layout/Headers';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { PortraitField, type Portrait } from '@/components/profile/PortraitField';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useResident } from '@/hooks/useMe';
import { uploadPhoto } from '@/lib/photos/draft-photos';
import { showToast } from '@/lib/utils/toast';

const schema = z.object({
  displayName: accountApi.editMe.input.shape.displayName.unwrap(),
  portrait: z.custom<Portrait>(),
});

async function photoChange(portrait: Portrait): Promise<{ photoUrl?: string | null }> {
  if (portrait === 'kept') return {};
  return { photoUrl: portrait === 'removed' ? null : (await uploadPhoto(portrait)).url };
}

export default function NameAndPhotoRoute(): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const edit = useWrite(accountApi.editMe, { refreshes: ['me', 'posts'] });
  const form = useDraftedForm<z.input<typeof schema>, z.output<typeof schema>>({
    schema,
    defaults: { displayName: user.displayName, portrait: 'kept' },
    draftKey: 'profile',
  });

  const save = form.submit(async ({ displayName, portrait }) => {
    await edit.send({ displayName, ...(await photoChange(portrait)) });
    showToast(t('common.saved'));
    goBack('/profile');
  });

  return (
    <StackScreen title={t('profile.edit')} list="/profile">
      <ScrollBody>
        <Controller
          control={form.control}
          name="portrait"
          render={({ field }) => <PortraitField value={field.value} onChange={field.onChange} />}
        />
        <FormText
          control={form.control}
          name="displayName"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
      </ScrollBody>
      <SubmitBar form={form} label={t('common.save')} onPress={save} />
    </StackScreen>
  );
}
