import type { EstateOverview, structureApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { useWrite } from '@/hooks/useApi';
import type { FormStatus } from '@/hooks/useRunningForm';
import { useStructure } from '@/hooks/useStructure';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';

const LIST = '/admin/structure';

export const leaveEditor = (): void => goBack(LIST);

interface StructureEditorProps {
  title: string;
  children(overview: EstateOverview): ReactNode;
}

/** The frame of the forms for the estate's details, its contacts, a phase and a building. */
export function StructureEditor({ title, children }: StructureEditorProps): ReactNode {
  return (
    <StackScreen title={title} list={LIST}>
      <LoadedForEditing query={useStructure()}>{children}</LoadedForEditing>
    </StackScreen>
  );
}

interface RemoveButtonProps {
  /** Its changes go with the item, with no second question. */
  form: FormStatus;
  endpoint: (typeof structureApi)['removePhase' | 'removeBuilding'];
  item: { id: string; name: string };
  label: string;
}

export function RemoveButton({ form, endpoint, item: { id, name }, label }: RemoveButtonProps): ReactNode {
  const { t } = useTranslation();
  const remove = useWrite(endpoint);

  async function askAndRemove(): Promise<void> {
    const question = {
      title: t('estate.removeTitle', { name }),
      action: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await remove.run({ id }, () => void form.discard().then(leaveEditor));
  }

  return <ActionButton compact look="danger" label={label} busy={remove.pending} onPress={askAndRemove} />;
}
