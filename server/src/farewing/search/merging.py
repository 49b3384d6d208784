"""What each product kind implements so that the fan-out can merge its providers' responses."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol, TypeVar

import structlog
from pydantic import BaseModel, ValidationError
from pydantic_core import from_json

from farewing.providers.http import ProviderError
from farewing.providers.offers import ProviderOffer
from farewing.search.schemas import OfferCatalog, OfferPayload

BatchModel = TypeVar("BatchModel", bound=BaseModel)

logger = structlog.get_logger()


@dataclass(slots=True)
class MergedOffer:
    source: ProviderOffer
    item_id: str
    # In source.currency: source.price plus the extras that the query asks for.
    charge_price: Decimal
    payload: OfferPayload


@dataclass
class MergedBatch:
    offers: list[MergedOffer]
    # Only the records that no earlier batch of the search contained.
    new_records: OfferCatalog
    received_offer_count: int


class OfferMerger(Protocol):
    """Holds the state of one search."""

    def merge_batch(self, response_body: bytes) -> MergedBatch:
        """Validate one provider's response, omit its invalid offers, and give equal items equal ids."""


def parse_batch(model: type[BatchModel], response_body: bytes) -> BatchModel:
    """Validate a `model` whose fields are lists, omitting the invalid items.

    Raises ProviderError when the body itself is invalid or a list contains only invalid items.
    """
    try:
        return model.model_validate_json(response_body)
    except ValidationError as error:
        error_paths = [detail["loc"] for detail in error.errors()]

    if any(len(path) < 2 for path in error_paths):
        raise ProviderError(f"Response body is not a valid {model.__name__}")
    logger.warning("provider_items_invalid", error_count=len(error_paths), first_path=error_paths[0])

    invalid_indexes: dict[int | str, set[int | str]] = defaultdict(set)
    for field, index, *_ in error_paths:
        invalid_indexes[field].add(index)
    document = from_json(response_body)
    for field, indexes in invalid_indexes.items():
        document[field] = [item for index, item in enumerate(document[field]) if index not in indexes]
        if not document[field]:
            raise ProviderError(f"Every item of {model.__name__}.{field} is invalid")
    return model.model_validate(document)
