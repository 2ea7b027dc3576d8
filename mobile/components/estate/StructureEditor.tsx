import type { EstateOverview, structureApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { useStructure, useStructureWrite } from '@/hooks/useStructure';
import { confirm } from '@/lib/utils/confirm';

const LIST = '/admin/structure';

export const leaveEditor = (): void => goBack(LIST);

interface StructureEditorProps {
  title: string;
  children(overview: EstateOverview): ReactNode;
}

/** The frame of the forms for a phase, a building and the contacts. */
export function StructureEditor({ title, children }: StructureEditorProps): ReactNode {
  return (
    <StackScreen title={title} list={LIST}>
      <Loaded query={useStructure()}>{children}</Loaded>
    </StackScreen>
  );
}

interface RemoveButtonProps {
  endpoint: (typeof structureApi)['removePhase' | 'removeBuilding'];
  item: { id: string; name: string };
  label: string;
}

export function RemoveButton({ endpoint, item: { id, name }, label }: RemoveButtonProps): ReactNode {
  const { t } = useTranslation();
  const remove = useStructureWrite(endpoint);

  async function askAndRemove(): Promise<void> {
    const question = {
      title: t('estate.removeTitle', { name }),
      action: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await remove.run({ id }, leaveEditor);
  }

  return <ActionButton compact look="danger" label={label} busy={remove.pending} onPress={askAndRemove} />;
}
