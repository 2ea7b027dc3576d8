import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FindEstate, type FoundEstate } from '@/components/join/FindEstate';
import { JoinForm } from '@/components/join/JoinForm';
import { OutsiderHeader } from '@/components/join/OutsiderHeader';
import { StackHeader } from '@/components/layout/Headers';
import { ScreenFrame } from '@/components/layout/ScreenFrame';

export default function JoinRoute(): ReactNode {
  const { t } = useTranslation();
  const [estate, setEstate] = useState<FoundEstate | null>(null);
  return (
    <ScreenFrame
      header={
        estate ? (
          <StackHeader title={t('join.title')} list="/join" onBack={() => setEstate(null)} />
        ) : (
          <OutsiderHeader />
        )
      }
    >
      {estate ? <JoinForm estate={estate} /> : <FindEstate onFound={setEstate} />}
    </ScreenFrame>
  );
}
