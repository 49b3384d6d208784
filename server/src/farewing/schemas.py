"""The base class and the field types that API schemas share."""

from decimal import Decimal
from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )


class ApiRecord:
    """Base of dataclasses that serialize like an ApiModel but are constructed without validation.

    For response records that the server builds by the thousand from data that it has already validated.
    """

    __slots__ = ()
    __pydantic_config__ = ApiModel.model_config


ProductKind = Literal["flight", "hotel", "car"]
Cabin = Literal["economy", "premiumEconomy", "business", "first"]
DealType = Literal["none", "private", "inApp"]

Amount = Annotated[Decimal, Field(ge=0, lt=10**12)]
LocationCode = Annotated[str, StringConstraints(to_upper=True, min_length=1, max_length=16)]
