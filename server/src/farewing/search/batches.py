"""A provider's result within a search, priced in the user's currency."""

from dataclasses import dataclass, field
from datetime import datetime

from farewing.currency.money import Rates, convert_amount, round_amount
from farewing.search.merging import MergedBatch
from farewing.search.schemas import Offer, OfferCatalog, ProviderState, Search


@dataclass
class OfferBatch:
    provider_code: str
    state: ProviderState
    offers: list[Offer] = field(default_factory=list)
    new_records: OfferCatalog = field(default_factory=OfferCatalog)
    # The provider's own reference by offer id. Never sent to clients.
    references: dict[str, str] = field(default_factory=dict)


def price_batch(
    search: Search, provider_code: str, merged_batch: MergedBatch, rates: Rates, now: datetime
) -> OfferBatch:
    """Convert each offer to the query's currency. An offer whose currency has no rate is withheld."""
    batch = OfferBatch(provider_code, "answered", new_records=merged_batch.new_records)
    id_prefix = f"{search.id}.{provider_code}"
    for index, merged_offer in enumerate(merged_batch.offers):
        source = merged_offer.source
        price = convert_amount(merged_offer.charge_price, source.currency, search.query.currency, rates)
        if price is None:
            continue
        offer = Offer(
            id=f"{id_prefix}.{index}",
            query_id=search.id,
            kind=search.query.kind,
            item_id=merged_offer.item_id,
            provider_code=provider_code,
            price=price,
            currency=search.query.currency,
            charge_price=round_amount(merged_offer.charge_price, source.currency),
            charge_currency=source.currency,
            deal_type=source.deal_type,
            bookable_in_app=source.bookable_in_app,
            payload=merged_offer.payload,
            fetched_at=now,
        )
        batch.offers.append(offer)
        batch.references[offer.id] = source.reference

    # A response of only unusable offers must not read as "nothing is available".
    if merged_batch.received_offer_count and not batch.offers:
        batch.state = "failed"
    if search.query.max_budget is not None:
        batch.offers = [offer for offer in batch.offers if offer.price <= search.query.max_budget]
    return batch
