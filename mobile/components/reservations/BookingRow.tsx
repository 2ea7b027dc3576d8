import { bookingApi, type Booking } from '@estate/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddToCalendar } from '@/components/shared/AddToCalendar';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatClocks, formatRun } from '@/lib/reservations/format';
import { isAhead } from '@/lib/time/wall-clock';
import { formatDay } from '@/lib/time/format';
import { confirm } from '@/lib/utils/confirm';
import { SpaceDisc } from './SpaceDisc';

function Standing({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const cancel = useWrite(bookingApi.cancel);
  const named = { name: booking.spaceName, time: formatRun(booking) };

  async function askAndCancel(): Promise<void> {
    const question = {
      title: t('reservations.cancelTitle'),
      body: t('reservations.cancelBody', named),
      action: t('reservations.cancelAction'),
      destructive: true,
    };
    if (await confirm(question)) await cancel.run({ id: booking.id });
  }

  if (booking.status === 'cancelled') return <Tag label={t('reservations.cancelled')} />;
  if (!isAhead(booking.start))
    return isAhead(booking.end) && <Tag accent="success" label={t('reservations.started')} />;
  return (
    <ActionButton
      compact
      look="danger"
      label={t('reservations.cancel')}
      aria-label={t('reservations.cancelNamed', named)}
      busy={cancel.pending}
      onPress={askAndCancel}
    />
  );
}

export function BookingRow({ booking }: { booking: Booking }): ReactNode {
  useClock();
  const { estate } = useResident();
  return (
    <Card>
      <Row wrap style={styles.row}>
        <Row gap="md" style={styles.facts}>
          <SpaceDisc kind={booking.spaceKind} />
          <Column style={styles.facts}>
            <AppText>{booking.spaceName}</AppText>
            <AppText kind="fact" color="faint">
              {`${formatDay(booking.start)}\n${formatClocks(booking)}`}
            </AppText>
          </Column>
        </Row>
        <Standing booking={booking} />
      </Row>
      {booking.status === 'confirmed' && isAhead(booking.start) && (
        <AddToCalendar
          compact
          id={booking.id}
          title={booking.spaceName}
          window={{ from: booking.start, to: booking.end }}
          place={estate.name}
          link="/reservations/mine"
        />
      )}
    </Card>
  );
}

// The button moves to a line of its own before it would squeeze the name.
const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  facts: { flexGrow: 1, flexShrink: 1 },
});
