import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Overlay } from '@/components/ui/Overlay';
import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/lib/i18n';
import { useOpenQuestion } from '@/lib/utils/confirm';

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const question = useOpenQuestion(({ open }) => open);
  // A question belongs to the screen that asked it, which the browser's Back can take away.
  const screen = usePathname();
  useEffect(() => () => useOpenQuestion.getState().open?.answer(false), [screen]);
  if (!question) return null;
  const { title, body, action, decline = t('common.notNow'), destructive, answer } = question;
  return (
    <Overlay label={title} place="center" onClose={() => answer(false)}>
      <Card style={{ width: '88%', maxWidth: 400, maxHeight: '80%' }}>
        <AppText kind="section">{title}</AppText>
        {body ? (
          <ScrollView style={{ flexGrow: 0 }}>
            <AppText color="second">{body}</AppText>
          </ScrollView>
        ) : null}
        <Row wrap>
          <ActionButton grow compact look="quiet" label={decline} onPress={() => answer(false)} />
          <ActionButton
            grow
            compact
            look={destructive ? 'danger' : 'filled'}
            label={action}
            onPress={() => answer(true)}
          />
        </Row>
      </Card>
    </Overlay>
  );
}
