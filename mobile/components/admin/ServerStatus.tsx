import { MINUTE, serverStatusApi, type MailAllowance, type ServerStatus } from '@estate/contract';
import type { ParseKeys } from 'i18next';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Mail from 'lucide-react-native/icons/mail';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/shared/Loaded';
import { Callout } from '@/components/ui/Callout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useResource, type Resource } from '@/hooks/useApi';
import { useClock } from '@/hooks/useClock';
import { useTranslation } from '@/lib/i18n';
import { formatNumber } from '@/lib/i18n/format';
import { formatAge } from '@/lib/time/format';

function useServerStatus(): Resource<typeof serverStatusApi.get> {
  return useResource(serverStatusApi.get, {}, { refetchInterval: MINUTE });
}

function backupWording({ state, reason }: ServerStatus['backups']): ParseKeys {
  return state === 'failing'
    ? `admin.server.backupFaults.${reason ?? 'other'}`
    : `admin.server.backupStates.${state}`;
}

/** What is broken, for the top of the console. It shows nothing while all is well. */
export function ServerWarning(): ReactNode {
  const { t } = useTranslation();
  const { data } = useServerStatus();
  if (!data) return null;
  const { backups, disk, mail, mailAllowance } = data;
  const problems = [
    disk === 'nearly_full' && t(`admin.server.diskStates.${disk}`),
    ['overdue', 'failing'].includes(backups.state) && t(backupWording(backups)),
    mail === 'failing' && t(`admin.server.mailStates.${mail}`),
    mailAllowance?.isTooSmall && t('admin.server.allowance.tooSmall'),
  ].filter(Boolean);
  if (problems.length === 0) return null;
  const text = [...problems, t('admin.server.needsAttention')].join('\n\n');
  return <Callout accent="warning" icon={TriangleAlert} text={text} />;
}

function AllowanceRow(allowance: MailAllowance): ReactNode {
  const { t } = useTranslation();
  const [used, perDay] = [formatNumber(allowance.used), formatNumber(allowance.perDay)];
  const lines = (['waiting', 'givenUp', 'refused'] as const)
    .filter((name) => allowance[name] > 0)
    .map((name) => t(`admin.server.allowance.${name}`, { number: formatNumber(allowance[name]) }));
  return (
    <ListRow
      icon={Gauge}
      label={t('admin.server.allowance.used', { used, perDay })}
      detail={lines.join('\n') || t('admin.server.allowance.clear')}
    />
  );
}

function StatusRows({ backups, disk, mail, mailAllowance }: ServerStatus): ReactNode {
  const { lastAt } = backups;
  const { t } = useTranslation();
  useClock();
  return (
    <ListGroup label={t('admin.server.title')}>
      <ListRow
        icon={DatabaseBackup}
        label={lastAt ? t('admin.server.lastBackup', { age: formatAge(lastAt) }) : t('admin.server.backups')}
        detail={t(backupWording(backups))}
      />
      <ListRow
        icon={HardDrive}
        label={t('admin.server.disk')}
        detail={t(`admin.server.diskStates.${disk}`)}
      />
      <ListRow icon={Mail} label={t('admin.server.mail')} detail={t(`admin.server.mailStates.${mail}`)} />
      {mailAllowance && <AllowanceRow {...mailAllowance} />}
    </ListGroup>
  );
}

export function ServerStatusCard(): ReactNode {
  return (
    <Loaded query={useServerStatus()} inset={false}>
      {(status) => <StatusRows {...status} />}
    </Loaded>
  );
}
