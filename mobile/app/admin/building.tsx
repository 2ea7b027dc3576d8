import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BuildingForm, NewBuildingsForm } from '@/components/estate/BuildingForms';
import { Removed } from '@/components/estate/Removed';
import { StructureEditor } from '@/components/estate/StructureEditor';
import { useTranslation } from '@/lib/i18n';

export default function BuildingRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <StructureEditor title={t(id ? 'estate.building' : 'estate.addBuildings')}>
      {({ buildings }) => {
        if (!id) return <NewBuildingsForm />;
        const building = buildings.find((each) => each.id === id);
        return building ? <BuildingForm building={building} /> : <Removed />;
      }}
    </StructureEditor>
  );
}
