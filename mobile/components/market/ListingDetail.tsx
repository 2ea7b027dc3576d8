import type { Listing } from '@estate/contract';
import Clock from 'lucide-react-native/icons/clock';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ContactButton } from '@/components/shared/ContactButton';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { LinkedText } from '@/components/mentions/LinkedText';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import { PersonLine } from '@/components/shared/PersonLine';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { AppText } from '@/components/ui/AppText';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatCategory } from '@/lib/market/format';
import { formatAge } from '@/lib/time/format';
import { ListingLead } from './ListingLead';
import { SellerActions } from './SellerActions';

export function ListingDetail({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { id, sellerId, description } = listing;
  const isMine = useResident().user.id === sellerId;
  return (
    <>
      <ScrollView>
        <PhotoCarousel large photos={listing.photos} />
        <Column gap="xl" padding="lg">
          <Column gap="sm">
            <ListingLead listing={listing} />
            <AppText kind="header">{listing.title}</AppText>
            <Row wrap gap="md">
              <Fact icon={Shapes} text={formatCategory(listing.category)} />
              <Fact icon={Clock} text={formatAge(listing.createdAt)} />
            </Row>
          </Column>
          {description !== '' && (
            <Section title={t('market.description')}>
              <LinkedText folds rich={description} />
            </Section>
          )}
          <Section title={t('market.seller')}>
            <Row>
              <PersonLine person={listing.seller} />
            </Row>
          </Section>
        </Column>
      </ScrollView>
      <StickyBar>
        {isMine ? (
          <SellerActions listing={listing} />
        ) : (
          <ContactButton
            look="filled"
            label={t('market.messageSeller')}
            about={{ memberIds: [sellerId], listingId: id }}
          />
        )}
      </StickyBar>
    </>
  );
}
