from farewing.schemas import ApiModel


class Currency(ApiModel):
    code: str
    name: str
