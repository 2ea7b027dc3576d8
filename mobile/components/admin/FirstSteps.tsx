import { accountApi } from '@estate/contract';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import SquareParking from 'lucide-react-native/icons/square-parking';
import SquarePen from 'lucide-react-native/icons/square-pen';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useResource } from '@/hooks/useApi';
import { useDismissal } from '@/hooks/useDismissal';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';

const STEPS = {
  invite: { icon: QrCode, screen: '/admin/join-code' },
  welcome: { icon: SquarePen, screen: '/post/new' },
  offer: { icon: SquareParking, screen: '/parking/new-offer' },
};

/** What the admin of a new estate should do first. It goes once all is done, or when it is closed. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  const { isShown, dismiss } = useDismissal('first-steps');
  const enabled = useResident().isAdmin && isShown;
  const steps = useResource(accountApi.firstSteps, {}, { enabled }).data?.steps ?? [];
  const hasWork = enabled && steps.some(({ done }) => !done);

  if (!hasWork) return null;
  return (
    <Column>
      <Row>
        <AppText kind="overline" color="faint" grow>
          {t('firstSteps.title')}
        </AppText>
        <IconButton icon={X} size={18} label={t('firstSteps.hide')} onPress={dismiss} />
      </Row>
      <ListGroup>
        {steps.map(({ step, done }) =>
          done ? (
            <ListRow
              key={step}
              leading={<AppIcon shape={CircleCheck} color="success" />}
              label={t(`firstSteps.${step}.done`)}
            />
          ) : (
            <ListRow
              key={step}
              icon={STEPS[step].icon}
              label={t(`firstSteps.${step}.label`)}
              detail={t(`firstSteps.${step}.detail`)}
              onPress={() => router.push(STEPS[step].screen)}
            />
          ),
        )}
      </ListGroup>
    </Column>
  );
}
