from datetime import UTC, datetime

from keydue_server.api.blueprint import ApiBlueprint
from keydue_server.errors import ApiError, ErrorCode
from keydue_server.rates.schemas import RatesSchema
from keydue_server.rates.service import list_rates

blueprint = ApiBlueprint("rates", __name__, description="Exchange rates.")


@blueprint.get("/rates")
@blueprint.operation(public=True, errors=[ErrorCode.RATES_UNAVAILABLE])
@blueprint.response(200, RatesSchema)
def get_rates() -> dict[str, object]:
    """Return the last good exchange rates."""
    rates = list_rates()
    if not rates:
        raise ApiError(ErrorCode.RATES_UNAVAILABLE, "no rates feed has been loaded")
    fetched_at = datetime.fromtimestamp(rates[0].fetched_at // 1000, UTC)
    return {
        "base": "USD",
        "rates": {rate.currency: rate.units_per_usd for rate in rates},
        "fetched_at": f"{fetched_at:%Y-%m-%dT%H:%M:%SZ}",
    }
