import { loanApi, type Loan } from '@estate/contract';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FormText } from '@/components/forms/Fields';
import { FormLifecycle } from '@/components/forms/FormLifecycle';
import { SendingStatus } from '@/components/forms/SendingStatus';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { Locked } from '@/components/ui/Locked';
import { useWrite } from '@/hooks/useApi';
import { useEditForm } from '@/hooks/useEditForm';
import { useResident } from '@/hooks/useMe';
import { keyOf } from '@/lib/api/cache';
import { request } from '@/lib/api/http';
import { queryClient } from '@/lib/api/query-client';
import { isOpen } from '@/lib/forms/form-state';
import { useTranslation } from '@/lib/i18n';
import { formatFacts, formatName } from '@/lib/i18n/format';
import { leftToRight } from '@/lib/i18n/locale';

/** The owners of a spot share one number on a loan, so saving one's own replaces a co-owner's. */
const schema = loanApi.edit.input
  .pick({ plate: true, phone: true })
  .required()
  .extend({ coOwnerPhone: z.string() })
  .transform(({ plate, phone }) => ({ plate, phone }));

interface LoanContactFormProps {
  loan: Loan;
  isBorrower: boolean;
}

function Fields({ loan, isBorrower, onReopen }: LoanContactFormProps & { onReopen(): void }): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const { id } = loan;
  const edit = useWrite(loanApi.edit, {
    onDone: (saved) => queryClient.setQueryData(keyOf(loanApi.get, { id }), saved),
  });
  const form = useEditForm({
    schema,
    item: loan,
    toValues: ({ plate, ownerPhone, phoneOwner, borrowerPhone }) => ({
      plate: (isBorrower && plate) || '',
      phone: (isBorrower ? borrowerPhone : phoneOwner?.id === user.id && ownerPhone) || '',
      coOwnerPhone:
        !isBorrower && ownerPhone && phoneOwner && phoneOwner.id !== user.id
          ? formatFacts([formatName(phoneOwner), leftToRight(ownerPhone)])
          : '',
    }),
    describe: ({ plate, phone, coOwnerPhone }) => ({
      plate: [t('loan.plate'), plate],
      phone: [t('loan.phoneOptional'), phone && leftToRight(phone)],
      coOwnerPhone: [t('loan.phone'), coOwnerPhone],
    }),
    reload: () => request(loanApi.get, { id }),
    save: (changes, sending) => edit.send({ ...changes, id }, sending),
  });
  // The form stays on its screen, so with nothing unsaved in it, it opens again on each newer version.
  const isBehind = loan.version > (form.base.version ?? 0) && !form.hasChanges && !form.busy;
  useEffect(() => void (isBehind && onReopen()), [isBehind, onReopen]);

  return (
    <Column gap="md">
      <FormLifecycle form={form} onSaved={onReopen} />
      <Locked value={!isOpen(form.phase)}>
        {isBorrower && (
          <FormText
            control={form.control}
            name="plate"
            label={t('loan.plateOptional')}
            hint={t('loan.plateHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={form.submit}
          />
        )}
        <FormText
          control={form.control}
          name="phone"
          label={t('loan.phoneOptional')}
          hint={t('loan.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={form.submit}
        />
      </Locked>
      <SendingStatus form={form} />
      {form.hasChanges && form.phase !== 'conflict' && (
        <ActionButton compact label={t('common.save')} busy={form.busy} onPress={form.submit} />
      )}
    </Column>
  );
}

/** The borrower's number plate, and either side's phone number. */
export function LoanContactForm(props: LoanContactFormProps): ReactNode {
  const [openings, setOpenings] = useState(0);
  const reopen = useCallback(() => setOpenings((count) => count + 1), []);
  return <Fields key={openings} {...props} onReopen={reopen} />;
}
