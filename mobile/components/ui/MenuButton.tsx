import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/lib/i18n';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type MenuAction = Pick<ListRowProps, 'label' | 'icon' | 'destructive'> & { onPress(): unknown };

export interface MenuProps {
  title: string;
  /** Those that do not apply may be given as false. */
  actions: (MenuAction | false)[];
}

export function MenuSheet({ title, actions, onClose }: MenuProps & { onClose(): void }): ReactNode {
  function choose({ onPress }: MenuAction): void {
    onClose();
    onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map(
        (action) =>
          action && <ListRow key={action.label} {...action} trailing={null} onPress={() => choose(action)} />,
      )}
    </Sheet>
  );
}

/** Three dots. Their sheet is rendered only while it is open. */
export function MenuDots({
  label,
  sheet,
}: {
  label?: string;
  sheet(close: () => void): ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={label ?? t('common.more')} onPress={() => setOpen(true)} />
      {open && sheet(() => setOpen(false))}
    </>
  );
}

/** Three dots that open a sheet of actions. */
export function MenuButton({ label, ...menu }: MenuProps & { label?: string }): ReactNode {
  if (!menu.actions.some(Boolean)) return null;
  return <MenuDots label={label} sheet={(close) => <MenuSheet {...menu} onClose={close} />} />;
}
