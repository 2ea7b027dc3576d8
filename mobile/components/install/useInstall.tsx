import House from 'lucide-react-native/icons/house';
import Share from 'lucide-react-native/icons/share';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/lib/i18n';
import { noteAnswer } from '@/lib/stores/answered-offers.store';
import { useWebApp } from '@/lib/stores/web-app.store';

interface Install {
  /** Opens the browser's prompt, or the steps for an iPhone. Null where there is nothing to install. */
  start: (() => unknown) | null;
  /** The sheet of steps, while it is open. */
  steps: ReactNode;
}

export function useInstall(): Install {
  const { t } = useTranslation();
  const installer = useWebApp((state) => state.installer);
  const [showsSteps, setShowsSteps] = useState(false);

  function start(): unknown {
    noteAnswer('install');
    return installer === 'by-hand' ? setShowsSteps(true) : installer?.();
  }

  const steps = showsSteps && (
    <Sheet title={t('install.title')} onClose={() => setShowsSteps(false)}>
      <ListRow icon={Share} label={t('install.share')} />
      <ListRow icon={SquarePlus} label={t('install.add')} />
      <ListRow icon={House} label={t('install.open')} />
    </Sheet>
  );
  return { start: installer && start, steps };
}
