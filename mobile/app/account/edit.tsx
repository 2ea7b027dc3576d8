import { accountApi, type Me } from '@estate/contract';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormText } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { PortraitField } from '@/components/profile/PortraitField';
import { useWrite } from '@/hooks/useApi';
import { useEditForm } from '@/hooks/useEditForm';
import { useMe } from '@/hooks/useMe';
import { request } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';
import { asDraftPhoto } from '@/lib/photos/form-photos';
import { draftPhotosSchema } from '@/lib/utils/form-schemas';
import { showToast } from '@/lib/utils/toast';

const schema = z
  .object({ displayName: accountApi.editMe.input.shape.displayName.unwrap(), photos: draftPhotosSchema })
  .transform(({ displayName }) => ({ displayName }));

/** A profile gives only its photo's address, which is all that the form reads. */
function valuesOf({ displayName, photoUrl: url }: Me['user']): z.input<typeof schema> {
  return {
    displayName,
    photos: url ? [asDraftPhoto({ url, listUrl: url, width: 0, height: 0, placeholder: '' })] : [],
  };
}

function NameAndPhotoForm({ user }: Pick<Me, 'user'>): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(accountApi.editMe);
  const form = useEditForm({
    schema,
    item: user,
    toValues: valuesOf,
    // A profile has one photo, so the person's own replaces the other.
    together: ['photos'],
    describe: ({ displayName, photos }) => ({
      photos: [t('photos.label'), photos],
      displayName: [t('profile.name'), displayName],
    }),
    reload: async () => (await request(accountApi.me, {})).user,
    save: (changes, { photoUrls, signal }) =>
      edit.send({ ...changes, photoUrl: photoUrls && (photoUrls[0] ?? null) }, { signal }),
  });

  function close(): void {
    showToast(t('common.saved'));
    goBack('/profile');
  }

  return (
    <>
      <FormBody form={form}>
        <PortraitField control={form.control} name="photos" />
        <FormText
          control={form.control}
          name="displayName"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={close} />
    </>
  );
}

export default function NameAndPhotoRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('profile.edit')} list="/profile">
      <LoadedForEditing query={useMe()}>{({ user }) => <NameAndPhotoForm user={user} />}</LoadedForEditing>
    </StackScreen>
  );
}
