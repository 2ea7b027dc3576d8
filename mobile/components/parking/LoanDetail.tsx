import { links, loanApi, type Loan, type Person } from '@estate/contract';
import Car from 'lucide-react-native/icons/car';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { AddToCalendar } from '@/components/shared/AddToCalendar';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { useWrite } from '@/hooks/useApi';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { leftToRight } from '@/lib/i18n/locale';
import { formatSpotLabel, formatTotal } from '@/lib/parking/format';
import { formatWindow } from '@/lib/time/format';
import { isAhead } from '@/lib/time/wall-clock';
import { confirm } from '@/lib/utils/confirm';
import { Alternatives } from './Alternatives';
import { LoanBar } from './LoanBar';
import { LoanContactForm } from './LoanContactForm';
import { LoanTag } from './LoanRows';
import { OverlappingLoans } from './OverlappingLoans';
import { RunningLoanActions } from './RunningLoanActions';
import { SpotFacts } from './SpotFacts';
import { StandingLoan } from './StandingLoan';
import { TrustToggle } from './TrustToggle';

function LoanSummary({
  loan,
  other,
  isBorrower,
}: {
  loan: Loan;
  other: Person;
  isBorrower: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const { pricePerDayMinor, totalMinor, status } = loan;
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <AppText kind="title" grow>
            {t('offer.title', { label: formatSpotLabel(loan.spot) })}
          </AppText>
          <LoanTag loan={loan} />
        </Row>
        <AppText kind="strong">{formatWindow(loan)}</AppText>
        <Row wrap gap="xs">
          {pricePerDayMinor === null && (
            <Tag label={t('common.free')} accent={status === 'confirmed' ? 'success' : undefined} />
          )}
          {loan.weekly && <Tag label={t('loan.everyWeek')} accent="brand" />}
          {loan.anotherCar && <Tag label={t('parkingRequest.forAnotherCar')} />}
        </Row>
        {pricePerDayMinor && status !== 'cancelled' ? (
          <AppText kind="label">{formatTotal(totalMinor ?? 0, pricePerDayMinor, estate)}</AppText>
        ) : null}
      </Column>
      <SpotFacts spot={loan.spot} />
      <Row>
        <PersonLine person={other} details={[t(isBorrower ? 'loan.owner' : 'loan.borrower')]} />
      </Row>
    </Card>
  );
}

/** An owner also sees the number that a co-owner has given. */
function othersPhones(loan: Loan, userId: string): { person: Person; number: string }[] {
  return [
    { person: loan.borrower, number: loan.borrowerPhone },
    { person: loan.phoneOwner, number: loan.ownerPhone },
  ].flatMap(({ person, number }) => (person && number && person.id !== userId ? { person, number } : []));
}

export function LoanDetail({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { user, estate } = useResident();
  const cancel = useWrite(loanApi.cancel);
  const { id, status, spot, weekly, plate } = loan;
  const isBorrower = loan.borrower.id === user.id;
  const other = isBorrower ? loan.owner : loan.borrower;
  const isConfirmed = status === 'confirmed';
  const hasStarted = !isAhead(loan.from);

  async function askAndCancel(): Promise<void> {
    const body = t('loan.cancelBody', { name: formatName(other) });
    if (await confirm({ title: t('loan.cancelTitle'), body, action: t('loan.cancel'), destructive: true }))
      await cancel.run({ id });
  }

  return (
    <>
      <ScrollBody>
        <LoanSummary loan={loan} other={other} isBorrower={isBorrower} />
        {isConfirmed && isBorrower && !loan.anotherCar && <OverlappingLoans loan={loan} />}
        {isConfirmed && (
          <Section title={t('loan.directions')}>
            <AppText color={loan.directions ? 'main' : 'faint'} selectable>
              {loan.directions || t(isBorrower ? 'loan.noDirections' : 'loan.noOwnDirections')}
            </AppText>
          </Section>
        )}
        <ListGroup>
          {othersPhones(loan, user.id).map(({ person, number }) => (
            <ListRow
              key={person.id}
              icon={Phone}
              label={leftToRight(number)}
              detail={formatName(person)}
              onPress={() => Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`)}
            />
          ))}
          {plate !== null && !(isBorrower && isConfirmed) && (
            <ListRow icon={Car} label={leftToRight(plate)} detail={t('loan.plate')} />
          )}
        </ListGroup>
        {isConfirmed && hasStarted && isBorrower && <RunningLoanActions loan={loan} />}
        {isConfirmed && <LoanContactForm loan={loan} isBorrower={isBorrower} />}
        {!isBorrower && <TrustToggle spotId={spot.id} person={other} />}
        {weekly && <StandingLoan loan={loan} otherName={formatName(other)} />}
        {isConfirmed && !hasStarted && (
          <Row wrap style={{ justifyContent: 'center' }}>
            <AddToCalendar
              compact
              id={id}
              title={t('offer.title', { label: formatSpotLabel(spot) })}
              window={loan}
              place={estate.address || estate.name}
              link={links.loan(id)}
            />
            {!weekly && (
              <ActionButton
                compact
                look="quiet"
                label={t('loan.cancel')}
                busy={cancel.pending}
                onPress={askAndCancel}
              />
            )}
          </Row>
        )}
        {status === 'cancelled' && isBorrower && isAhead(loan.to) && (
          <Alternatives need={loan} fellThrough={(offer) => offer.spot.id === spot.id} />
        )}
      </ScrollBody>
      <LoanBar loan={loan} other={other} isBorrower={isBorrower} />
    </>
  );
}
