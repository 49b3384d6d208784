"""Requests to Google's OAuth endpoints and the Gmail API. Every call blocks."""

import base64
import json
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from http.client import HTTPException
from typing import Any
from urllib.parse import urlencode

from google.auth.exceptions import GoogleAuthError, RefreshError
from google.oauth2.credentials import Credentials
from google_auth_httplib2 import AuthorizedHttp
from googleapiclient.discovery import build
from googleapiclient.errors import HttpError
from httplib2 import HttpLib2Error

from farewing.providers.gmail import GMAIL_SCOPE, GmailEndpoint
from farewing.providers.http import ProviderError

TOKEN_URL = "https://oauth2.googleapis.com/token"
REVOCATION_URL = "https://oauth2.googleapis.com/revoke"
PAGE_SIZE = 500
# The library retries 429, 5xx and rate-limit 403 responses, with exponential backoff.
RETRY_COUNT = 3


class GrantError(ProviderError):
    """The authorization code or the refresh token is invalid, or does not cover GMAIL_SCOPE."""


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except HttpError as error:
        raise ProviderError(
            f"Gmail returned status {error.status_code}", status_code=error.status_code
        ) from error
    except (GoogleAuthError, HttpLib2Error, HTTPException, OSError, json.JSONDecodeError) as error:
        if isinstance(error, RefreshError) and str(error.args[0]).startswith("invalid_grant"):
            raise GrantError("Google refused the refresh token") from error
        raise ProviderError(f"Request to Google failed with {type(error).__name__}") from error


def post_form(endpoint: GmailEndpoint, url: str, fields: dict[str, str]) -> dict[str, Any]:
    headers = {"Content-Type": "application/x-www-form-urlencoded"}
    with translate_errors(), closing(endpoint.create_transport()) as transport:
        response, content = transport.request(url, "POST", body=urlencode(fields), headers=headers)
        body: dict[str, Any] = json.loads(content or "{}")
    if body.get("error") in ("invalid_grant", "invalid_token"):
        raise GrantError(f"Google returned {body['error']}")
    if response.status != 200:
        raise ProviderError(f"Google returned status {response.status}", status_code=response.status)
    return body


def exchange_code(endpoint: GmailEndpoint, code: str, code_verifier: str, redirect_uri: str) -> str:
    """Return the refresh token for an authorization `code`."""
    fields = {
        "grant_type": "authorization_code",
        "code": code,
        "code_verifier": code_verifier,
        "redirect_uri": redirect_uri,
        "client_id": endpoint.oauth_client.client_id,
        "client_secret": endpoint.oauth_client.client_secret.get_secret_value(),
    }
    tokens = post_form(endpoint, TOKEN_URL, fields)
    if GMAIL_SCOPE not in tokens.get("scope", "").split() or "refresh_token" not in tokens:
        raise GrantError("The grant lacks the Gmail scope or offline access")
    return str(tokens["refresh_token"])


def revoke_token(endpoint: GmailEndpoint, refresh_token: str) -> None:
    """A token that is already invalid is not an error."""
    with suppress(GrantError):
        post_form(endpoint, REVOCATION_URL, {"token": refresh_token})


class GmailMailbox:
    def __init__(self, endpoint: GmailEndpoint, refresh_token: str) -> None:
        credentials = Credentials(  # type: ignore[no-untyped-call]
            token=None,
            refresh_token=refresh_token,
            token_uri=TOKEN_URL,
            client_id=endpoint.oauth_client.client_id,
            client_secret=endpoint.oauth_client.client_secret.get_secret_value(),
        )
        transport = AuthorizedHttp(credentials, endpoint.create_transport())
        self._service = build("gmail", "v1", http=transport, static_discovery=True, cache_discovery=False)
        self._messages = self._service.users().messages()

    def close(self) -> None:
        self._service.close()

    def fetch_address(self) -> str:
        with translate_errors():
            return str(self._service.users().getProfile(userId="me").execute(num_retries=1)["emailAddress"])

    def list_message_ids(self, query: str, max_count: int) -> list[str]:
        """Return the ids of the messages that match `query`, newest first."""
        message_ids: list[str] = []
        request = self._messages.list(userId="me", q=query, maxResults=PAGE_SIZE)
        while request is not None and len(message_ids) < max_count:
            with translate_errors():
                page = request.execute(num_retries=RETRY_COUNT)
            message_ids += [message["id"] for message in page.get("messages", [])]
            request = self._messages.list_next(request, page)
        return message_ids[:max_count]

    def fetch_raw_message(self, message_id: str) -> bytes | None:
        """Return None if the message has been deleted."""
        request = self._messages.get(userId="me", id=message_id, format="raw")
        try:
            with translate_errors():
                message = request.execute(num_retries=RETRY_COUNT)
        except ProviderError as error:
            if error.status_code == 404:
                return None
            raise
        return base64.urlsafe_b64decode(message["raw"] + "=" * (-len(message["raw"]) % 4))
