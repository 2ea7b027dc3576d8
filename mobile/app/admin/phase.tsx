import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPhaseForm, PhaseForm } from '@/components/estate/PhaseForms';
import { Removed } from '@/components/estate/Removed';
import { StructureEditor } from '@/components/estate/StructureEditor';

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
