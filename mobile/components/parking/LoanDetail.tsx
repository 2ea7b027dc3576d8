import { loanApi, type Loan } from '@estate/contract';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContactButton } from '@/components/shared/ContactButton';
import { FormText } from '@/components/forms/Fields';
import { ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useResident } from '@/hooks/useMe';
import { shareText } from '@/lib/device/share';
import { formatLoanForGuest, formatEstatePrice } from '@/lib/parking/format';
import { isAhead } from '@/lib/time/wall-clock';
import { formatWindow } from '@/lib/time/format';
import { confirm } from '@/lib/utils/confirm';
import { Alternatives } from './Alternatives';
import { LoanTag } from './LoanRow';
import { RunningLoanActions } from './RunningLoanActions';
import { SpotFacts } from './SpotFacts';

function PlateForm({ loan: { id, plate } }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const save = useWrite(loanApi.setPlate);
  const form = useDraftedForm({
    schema: loanApi.setPlate.input,
    defaults: { plate: plate ?? '' },
    draftKey: `plate:${id}`,
  });
  const isChanged = useWatch({ control: form.control, name: 'plate' }) !== (plate ?? '');
  const submit = form.submit(async (typed) =>
    form.reset({ plate: (await save.send({ id, ...typed })).plate ?? '' }),
  );
  return (
    <Column gap="sm">
      <FormText
        control={form.control}
        name="plate"
        label={t('loan.plateOptional')}
        hint={t('loan.plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {form.failure && <Callout accent="danger" text={form.failure} />}
      {isChanged && <ActionButton compact label={t('loan.savePlate')} busy={save.pending} onPress={submit} />}
    </Column>
  );
}

export function LoanDetail({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const { user, estate } = useResident();
  const cancel = useWrite(loanApi.cancel);
  const thank = useWrite(loanApi.thank);
  const { id, status, started, thanked } = loan;
  const isBorrower = loan.borrower.id === user.id;
  const other = isBorrower ? loan.owner : loan.borrower;
  const isConfirmed = status === 'confirmed';

  async function askAndCancel(): Promise<void> {
    const question = {
      title: t('loan.cancelTitle'),
      body: t('loan.cancelBody', { name: other.displayName }),
      action: t('loan.cancel'),
      destructive: true,
    };
    if (await confirm(question)) await cancel.run({ id });
  }

  return (
    <>
      <ScrollBody>
        <Card>
          <Row>
            <AppText kind="title" grow>
              {t('offer.title', { label: loan.spotLabel })}
            </AppText>
            <LoanTag loan={loan} />
          </Row>
          <AppText kind="strong">{formatWindow(loan)}</AppText>
          <SpotFacts spot={loan.spot} />
          <Row>
            <PersonLine person={other} details={[t(isBorrower ? 'loan.owner' : 'loan.borrower')]} />
            <AppText kind="strong" color={loan.pricePerDayMinor === null ? 'success' : 'main'}>
              {formatEstatePrice(loan.pricePerDayMinor, estate)}
            </AppText>
          </Row>
        </Card>
        {isConfirmed && (
          <Section title={t('loan.directions')}>
            <AppText color={loan.directions ? 'main' : 'faint'} selectable>
              {loan.directions || t(isBorrower ? 'loan.noDirections' : 'loan.noOwnDirections')}
            </AppText>
          </Section>
        )}
        {isConfirmed && isBorrower ? (
          <PlateForm loan={loan} />
        ) : (
          loan.plate && (
            <Section title={t('loan.plate')}>
              <AppText selectable>{loan.plate}</AppText>
            </Section>
          )
        )}
        {isConfirmed && !started && (
          <ActionButton
            compact
            look="danger"
            label={t('loan.cancel')}
            busy={cancel.pending}
            onPress={askAndCancel}
          />
        )}
        {isConfirmed && started && isBorrower && <RunningLoanActions loan={loan} />}
        {status === 'cancelled' && isBorrower && isAhead(loan.to) && (
          <Alternatives window={loan} exceptLabel={loan.spotLabel} />
        )}
      </ScrollBody>
      <StickyBar>
        <Row>
          <ContactButton
            grow
            label={t('parking.contact')}
            disabled={!other.active}
            about={{ memberIds: [other.id], parkingOfferId: loan.offerId }}
          />
          {isBorrower && isConfirmed && (
            <ActionButton
              grow
              label={t('loan.share')}
              onPress={() => shareText(formatLoanForGuest(loan, estate.name))}
            />
          )}
          {isBorrower && status === 'finished' && (
            <ActionButton
              grow
              icon={HeartHandshake}
              label={t(thanked ? 'loan.thanked' : 'loan.thank')}
              disabled={thanked}
              busy={thank.pending}
              onPress={() => thank.run({ id })}
            />
          )}
        </Row>
      </StickyBar>
    </>
  );
}
