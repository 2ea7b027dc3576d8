import { accountApi, membershipApi } from '@estate/contract';
import { useTranslation } from 'react-i18next';
import { endSession } from '@/lib/session/lifecycle';
import { confirm } from '@/lib/utils/confirm';
import { useWrite } from './useApi';
import { useResident } from './useMe';

/** Asks first, and rejects if the server refuses. */
type Exit = () => Promise<void>;

export function useLeaveEstate(): Exit {
  const { t } = useTranslation();
  const { estate } = useResident();
  const leave = useWrite(membershipApi.leave);
  return async () => {
    const question = t('profile.leave', { returnObjects: true, estate: estate.name });
    if (await confirm({ ...question, destructive: true })) await leave.send({});
  };
}

export function useDeleteAccount(): Exit {
  const { t } = useTranslation();
  const erase = useWrite(accountApi.deleteMe, { refreshes: [] });
  return async () => {
    if (!(await confirm({ ...t('profile.delete', { returnObjects: true }), destructive: true }))) return;
    await erase.send({});
    await endSession();
  };
}
