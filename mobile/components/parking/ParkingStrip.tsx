import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Strip } from '@/components/ui/Strip';
import { space } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { useParkingSummary } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { formatWindow } from '@/lib/time/format';

/** Parking's news on the Feed. It hides when there is nothing to say, and takes one row however much there is. */
export function ParkingStrip(): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { freeNow = 0, neighboursInNeed = 0, waitingForMe = 0, nextRequest } = useParkingSummary().data ?? {};
  const open = (params: Record<string, string>): void => router.push({ pathname: '/parking', params });
  const strips = Children.toArray([
    waitingForMe > 0 && (
      <Strip
        key="waiting"
        quiet
        icon={Car}
        accent="brand"
        text={t('parking.waiting', { count: waitingForMe })}
        onPress={() => open({ tab: 'requests' })}
      />
    ),
    nextRequest && (
      <Strip
        key="needed"
        quiet
        icon={HandHelping}
        accent="brand"
        lead={t('parkingRequest.lend')}
        text={t('parking.needsSpot', {
          name: formatName(nextRequest.requester),
          when: formatWindow(nextRequest),
        })}
        onPress={() =>
          neighboursInNeed > 1 ? open({ tab: 'requests' }) : router.push(`/parking/lend/${nextRequest.id}`)
        }
      />
    ),
    freeNow > 0 && (
      <Strip
        key="free"
        quiet
        icon={Car}
        accent="success"
        text={t('parking.freeNow', { count: freeNow })}
        onPress={() => open({ when: 'now' })}
      />
    ),
  ]);
  if (strips.length < 2) return strips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.strips}
    >
      {Children.map(strips, (strip) => (
        <View style={styles.strip}>{strip}</View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strips scroll through the feed's gutters.
  row: { marginHorizontal: -space.lg },
  strips: { gap: space.sm, paddingHorizontal: space.lg },
  strip: { maxWidth: 250 },
});
