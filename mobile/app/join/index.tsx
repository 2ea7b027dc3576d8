import { useState, type ReactNode } from 'react';
import { FindEstate, type FoundEstate } from '@/components/join/FindEstate';
import { JoinForm } from '@/components/join/JoinForm';
import { OutsiderHeader } from '@/components/join/OutsiderHeader';
import { StackHeader } from '@/components/layout/Headers';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useTranslation } from '@/lib/i18n';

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
