import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Overlay } from '@/components/ui/Overlay';
import { Words } from '@/components/ui/Words';
import { useOpenQuestion } from '@/lib/utils/confirm';

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const question = useOpenQuestion(({ open }) => open);
  // A question belongs to the screen that asked it, which the browser's Back can take away.
  const screen = usePathname();
  useEffect(() => () => useOpenQuestion.getState().open?.answer(false), [screen]);
  if (!question) return null;
  const { title, body, action, destructive, answer } = question;
  return (
    <Overlay label={title} place="center" onClose={() => answer(false)}>
      <Card style={{ width: '88%', maxWidth: 400, maxHeight: '80%' }}>
        <Words kind="section">{title}</Words>
        {body ? (
          <ScrollView style={{ flexGrow: 0 }}>
            <Words ink="second">{body}</Words>
          </ScrollView>
        ) : null}
        <Row wrap>
          <ActionButton grow compact look="quiet" label={t('common.notNow')} onPress={() => answer(false)} />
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
