import { accountApi, membershipApi } from '@estate/contract';
import { t } from 'i18next';
import { withAgreement, type AgreementQuestion } from '@/lib/forms/agreement';
import { endSession } from '@/lib/session/lifecycle';
import { confirm } from '@/lib/utils/confirm';
import { useWrite } from './useApi';
import { useResident } from './useMe';

/** Asks first, and rejects if the server refuses. */
type Exit = () => Promise<void>;

/** The last member is asked once more if people are waiting to join. */
function depart(send: (input: { agreement: string }) => Promise<void>): Promise<void> {
  const question: AgreementQuestion = {
    title: t('profile.closing.title'),
    action: t('profile.closing.action'),
    destructive: true,
    summarise: ({ length: count }) => t('profile.closing.body', { count }),
  };
  return withAgreement(question, (agreement) => send({ agreement }));
}

export function useLeaveEstate(): Exit {
  const { estate } = useResident();
  const leave = useWrite(membershipApi.leave);
  return async () => {
    const question = t('profile.leave', { returnObjects: true, estate: estate.name });
    if (await confirm({ ...question, destructive: true })) await depart(leave.send);
  };
}

export function useDeleteAccount(): Exit {
  const erase = useWrite(accountApi.deleteMe);
  return async () => {
    if (!(await confirm({ ...t('profile.delete', { returnObjects: true }), destructive: true }))) return;
    await depart(erase.send);
    await endSession();
  };
}
