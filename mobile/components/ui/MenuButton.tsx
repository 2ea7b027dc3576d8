import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type MenuAction = Pick<ListRowProps, 'label' | 'icon' | 'destructive'> & { onPress(): unknown };

export interface MenuProps {
  title: string;
  /** Those that do not apply may be given as false. */
  actions: (MenuAction | false)[];
}

/** Three dots that open a sheet of actions. */
export function MenuButton({ title, actions, label }: MenuProps & { label?: string }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const offered = actions.filter((action) => action !== false);
  if (offered.length === 0) return null;

  function choose({ onPress }: MenuAction): void {
    setOpen(false);
    onPress();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={label ?? t('common.more')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {offered.map((action) => (
            <ListRow key={action.label} {...action} trailing={null} onPress={() => choose(action)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
