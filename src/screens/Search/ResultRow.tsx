import { compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { Badge } from '../../components/Badge';
import { DealText } from '../../components/DealText';
import { ProductRow } from '../../components/ProductRow';
import { SaveButton } from '../../components/SaveButton';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import { getCategoryByName } from '../../libs/categories/byName';
import { formatDate } from '../../libs/dateFormat';
import { formatReadableName } from '../../libs/glossary/readableName';
import { formatMoney } from '../../libs/money';
import { pickBestOffer } from '../../libs/offers/bestOffer';
import {
  formatChannels,
  formatOfferDates,
  formatRegion,
} from '../../libs/offers/offerText';
import type { ProductSource } from '../../libs/search/sections';
import { formatCount, joinDetails } from '../../libs/text';
import type { Offer } from '../../types/offer';
import type { ItemNumber, LocalDate } from '../../types/primitives';
import type { PurchaseSummary, SearchProduct } from '../../types/search';
import { HighlightedName } from './HighlightedName';

interface Props {
  product: SearchProduct;
  source: ProductSource;
  matchedKeys: ReadonlySet<string>;
  onOpen(itemNumber: ItemNumber): void;
}

interface SourceContent
  extends Pick<ComponentProps<typeof ProductRow>, 'badges' | 'trailing'> {
  caption: string;
  dates?: string;
}

/** "12 times · last Dec 19" or "once · Jun 14" */
function describePurchases(
  { purchaseCount, lastPurchaseDate }: PurchaseSummary,
  today: LocalDate,
): string {
  if (lastPurchaseDate === null) {
    return 'returned';
  }
  const date = formatDate(lastPurchaseDate, today);
  return purchaseCount === 1
    ? joinDetails('once', date)
    : joinDetails(formatCount(purchaseCount, 'time'), `last ${date}`);
}

function RegionBadge({ offer }: { offer: Offer }) {
  const region = formatRegion(offer);
  return region === null ? null : <Badge tone="neutral" label={region} />;
}

function getPurchaseContent(
  purchase: PurchaseSummary,
  offers: Offer[],
  today: LocalDate,
): SourceContent {
  const offer = pickBestOffer(offers, today);
  return {
    caption: describePurchases(purchase, today),
    badges: offer && (
      <>
        <Badge label="On offer" />
        <RegionBadge offer={offer} />
      </>
    ),
    trailing: purchase.lastPaid !== null && (
      <Text isNumeric variant="bodyStrong">
        {formatMoney(purchase.lastPaid)}
      </Text>
    ),
  };
}

function getOfferContent(offer: Offer, today: LocalDate): SourceContent {
  return {
    caption: formatChannels(offer),
    badges: <RegionBadge offer={offer} />,
    dates: formatOfferDates(offer, today),
    trailing: <DealText offer={offer} caption={null} />,
  };
}

function getSourceContent(
  { purchase, offers }: SearchProduct,
  source: ProductSource,
  today: LocalDate,
): SourceContent {
  const [offer] = offers;
  if (purchase && source === 'bought') {
    return getPurchaseContent(purchase, offers, today);
  }
  return offer ? getOfferContent(offer, today) : { caption: 'not bought yet' };
}

export function ResultRow({ product, source, matchedKeys, onOpen }: Props) {
  const today = useToday();
  const { itemNumber, title, subtitle, purchase, offers } = product;
  const { caption, dates, ...content } = getSourceContent(
    product,
    source,
    today,
  );
  return (
    <ProductRow
      {...content}
      category={purchase?.category ?? getCategoryByName(subtitle ?? title)}
      title={<HighlightedName name={title} matchedKeys={matchedKeys} />}
      details={compact([
        subtitle ?? (purchase && formatReadableName(purchase.name)),
        joinDetails(itemNumber && `#${itemNumber}`, caption),
        dates,
      ])}
      {...(itemNumber !== null && {
        accessory: (
          <SaveButton itemNumber={itemNumber} name={offers[0]?.name ?? title} />
        ),
        onPress: () => onOpen(itemNumber),
      })}
    />
  );
}
