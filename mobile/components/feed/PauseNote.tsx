import { pauseApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { useResource, useWrite } from '@/hooks/useApi';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatMoment } from '@/lib/time/format';
import { isAhead } from '@/lib/time/wall-clock';

interface PauseNoteProps {
  userId: string;
  /** Shown in its place while they may post. */
  otherwise?: ReactNode;
}

/** Says that a member's posting is paused, and why. Only they and admins may ask. */
export function PauseNote({ userId: id, otherwise = null }: PauseNoteProps): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { isAdmin } = useResident();
  const lift = useWrite(pauseApi.lift);
  const pause = useResource(pauseApi.get, { id }).data?.pause;
  if (!pause || !isAhead(pause.until)) return otherwise;
  return (
    <Callout
      accent="warning"
      text={t('neighbour.paused', { when: formatMoment(pause.until), reason: pause.reason })}
    >
      {isAdmin && (
        <ActionButton
          compact
          look="outlined"
          label={t('neighbour.liftPause')}
          busy={lift.pending}
          onPress={() => lift.run({ id })}
        />
      )}
    </Callout>
  );
}
