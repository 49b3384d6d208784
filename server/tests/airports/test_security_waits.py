from dev.airports.security_waits import build_waits
from dev.provider_api import PROVIDER_KEY
from farewing.providers.http import ProviderError
from farewing.providers.security_waits import HttpSecurityWaitProvider
from farewing.settings import ProviderEndpoint

WAITS_PATH = "/airports/BOS/security-waits"


class RecordingProvider:
    def __init__(self, *, is_failing=False):
        self.is_failing = is_failing
        self.call_count = 0

    async def fetch_waits(self, iata):
        self.call_count += 1
        if self.is_failing:
            raise ProviderError("GET returned status 500")
        return build_waits(iata)


def test_waits_arrive_through_the_http_adapter(create_client, provider_api_url):
    provider = HttpSecurityWaitProvider(ProviderEndpoint(url=f"{provider_api_url}/waits", key=PROVIDER_KEY))

    [wait] = create_client(security_wait_provider=provider).get(WAITS_PATH).json()

    assert (wait["iata"], wait["checkpoint"], wait["terminal"]) == ("BOS", "Main checkpoint", "C")


def test_second_request_reuses_the_answer(create_client):
    provider = RecordingProvider()
    client = create_client(security_wait_provider=provider)

    client.get(WAITS_PATH)
    client.get(WAITS_PATH)

    assert provider.call_count == 1


def test_last_answer_is_served_while_the_provider_fails(create_client, context):
    provider = RecordingProvider()
    client = create_client(security_wait_provider=provider)
    expected_waits = client.get(WAITS_PATH).json()
    context.redis.delete(context.build_redis_key("security-waits", "BOS", "fresh"))
    provider.is_failing = True

    assert client.get(WAITS_PATH).json() == expected_waits
    assert provider.call_count == 2


def test_failing_provider_without_an_earlier_answer_is_unavailable(create_client):
    client = create_client(security_wait_provider=RecordingProvider(is_failing=True))

    assert client.get(WAITS_PATH).json()["code"] == "unavailable"


def test_missing_provider_is_reported_as_not_configured(create_client):
    assert create_client(security_wait_provider=None).get(WAITS_PATH).json()["code"] == "not_configured"
