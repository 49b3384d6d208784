"""How the server reaches Google. farewing/mail/gmail/client.py makes the requests."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TYPE_CHECKING

from farewing.settings import GoogleOAuthClient

if TYPE_CHECKING:
    from httplib2 import Http

GMAIL_SCOPE = "https://www.googleapis.com/auth/gmail.readonly"
REQUEST_TIMEOUT_SECONDS = 15


def create_network_transport() -> "Http":
    # Imported here, so that the API starts without Google's libraries.
    from httplib2 import Http

    return Http(timeout=REQUEST_TIMEOUT_SECONDS)


@dataclass(frozen=True)
class GmailEndpoint:
    oauth_client: GoogleOAuthClient
    authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    create_transport: Callable[[], "Http"] = create_network_transport
