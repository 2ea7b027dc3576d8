import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewPhaseForm, PhaseForm } from '@/components/estate/PhaseForms';
import { Removed } from '@/components/estate/Removed';
import { StructureEditor } from '@/components/estate/StructureEditor';
import { useTranslation } from '@/lib/i18n';

export default function PhaseRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <StructureEditor title={t(id ? 'estate.phase' : 'estate.addPhase')}>
      {({ phases }) => {
        if (!id) return <NewPhaseForm />;
        const phase = phases.find((each) => each.id === id);
        return phase ? <PhaseForm phase={phase} /> : <Removed />;
      }}
    </StructureEditor>
  );
}
