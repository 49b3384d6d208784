"""Google's OAuth and Gmail endpoints as an httplib2 transport, so that the real client library runs."""

import base64
import json
import re
import secrets
from datetime import datetime, timedelta
from email.message import EmailMessage
from typing import Any
from urllib.parse import parse_qsl, urlsplit

from pydantic import SecretStr
from redis import Redis

from farewing.mail.gmail.authorization import compute_code_challenge
from farewing.providers.gmail import GmailEndpoint
from farewing.settings import GoogleOAuthClient, Settings
from farewing.web.pages import build_public_url

OAUTH_CLIENT = GoogleOAuthClient(client_id="farewing-dev", client_secret=SecretStr("dev-only-google-secret"))
MAILBOX_URL = "https://gmail.googleapis.com/gmail/v1/users/me/"
# Gmail may return fewer messages than `maxResults`.
MAX_PAGE_SIZE = 25

Reply = tuple[int, dict[str, Any]]


def build_error_reply(status: int, reason: str) -> Reply:
    return status, {"error": {"code": status, "message": reason, "errors": [{"reason": reason}]}}


def matches_query(message: dict[str, Any], query: str) -> bool:
    """Supports `after:` with epoch seconds, and alternatives of `subject:"..."`."""
    terms = re.findall(r'subject:"([^"]+)"', query)
    has_term = any(re.search(rf"\b{re.escape(term)}\b", message["subject"], re.IGNORECASE) for term in terms)
    is_recent = all(message["timestamp"] > int(value) for value in re.findall(r"after:(\d+)", query))
    return is_recent and (has_term or not terms)


class FakeGoogle:
    def __init__(self, settings: Settings) -> None:
        self._prefix = f"{settings.redis_key_prefix}:dev-google"
        self._redis: Any = Redis.from_url(settings.redis_url, decode_responses=True)

    def add_message(self, email: str, message: EmailMessage, received_at: datetime) -> None:
        record = {
            "id": secrets.token_hex(8),
            "subject": message["Subject"],
            "timestamp": received_at.timestamp(),
            "raw": base64.urlsafe_b64encode(bytes(message)).decode().rstrip("="),
        }
        self._redis.hset(f"{self._prefix}:messages:{email}", record["id"], json.dumps(record))

    def list_messages(self, email: str) -> list[dict[str, Any]]:
        records = map(json.loads, self._redis.hvals(f"{self._prefix}:messages:{email}"))
        return sorted(records, key=lambda record: record["timestamp"], reverse=True)

    def issue_code(self, email: str, parameters: dict[str, str]) -> str:
        """Record the consent of `email` to an authorization request with the query `parameters`."""
        code = f"4/{secrets.token_urlsafe()}"
        self._redis.set(
            f"{self._prefix}:code:{code}", json.dumps(parameters | {"email": email}), ex=timedelta(minutes=10)
        )
        return code

    def has_grant(self, email: str) -> bool:
        return email in self._redis.hvals(f"{self._prefix}:tokens")

    def revoke_grant(self, email: str) -> None:
        for token, owner in self._redis.hgetall(f"{self._prefix}:tokens").items():
            if owner == email:
                self._redis.hdel(f"{self._prefix}:tokens", token)

    def queue_error(self, status: int, reason: str) -> None:
        """Make one request fail. Requests for tokens are exempt."""
        self._redis.rpush(f"{self._prefix}:errors", json.dumps([status, reason]))

    def list_downloaded_subjects(self) -> list[str]:
        return list(self._redis.lrange(f"{self._prefix}:downloads", 0, -1))

    def close(self) -> None:
        self._redis.close()

    def request(
        self,
        uri: str,
        method: str = "GET",
        body: str | bytes | None = None,
        headers: dict[str, str] | None = None,
        **_: object,
    ) -> tuple[object, bytes]:
        from httplib2 import Response

        form = body.decode() if isinstance(body, bytes) else body
        fields = dict(parse_qsl(urlsplit(uri).query) + parse_qsl(form or ""))
        access_token = (headers or {}).get("authorization", "").removeprefix("Bearer ")
        status, content = self._route_request(uri.partition("?")[0], fields, access_token)
        return Response({"status": status, "content-type": "application/json"}), json.dumps(content).encode()

    def _route_request(self, url: str, fields: dict[str, str], access_token: str) -> Reply:
        if url == "https://oauth2.googleapis.com/token":
            return self._issue_tokens(fields)
        if error := self._redis.lpop(f"{self._prefix}:errors"):
            return build_error_reply(*json.loads(error))
        if url == "https://oauth2.googleapis.com/revoke":
            return self._revoke_token(fields["token"])
        email = self._find_token_owner(access_token)
        if email is None:
            return build_error_reply(401, "authError")
        match url.removeprefix(MAILBOX_URL).split("/"):
            case ["profile"]:
                return 200, {"emailAddress": email}
            case ["messages"]:
                return self._list_page(email, fields)
            case ["messages", message_id] if fields.get("format") == "raw":
                return self._get_message(email, message_id)
        return build_error_reply(404, "notFound")

    def _find_token_owner(self, token: str) -> str | None:
        email: str | None = self._redis.hget(f"{self._prefix}:tokens", token)
        return email

    def create_token(self, email: str) -> str:
        token = secrets.token_urlsafe()
        self._redis.hset(f"{self._prefix}:tokens", token, email)
        return token

    def _issue_tokens(self, fields: dict[str, str]) -> Reply:
        if fields.get("client_secret") != OAUTH_CLIENT.client_secret.get_secret_value():
            return 401, {"error": "invalid_client"}
        invalid_grant = (
            400,
            {"error": "invalid_grant", "error_description": "Token has been expired or revoked."},
        )
        if fields["grant_type"] == "refresh_token":
            email = self._find_token_owner(fields["refresh_token"])
            return (
                (200, {"access_token": self.create_token(email), "expires_in": 3599})
                if email
                else invalid_grant
            )
        consent = json.loads(self._redis.getdel(f"{self._prefix}:code:{fields['code']}") or "{}")
        if (
            consent.get("code_challenge") != compute_code_challenge(fields["code_verifier"])
            or consent["redirect_uri"] != fields["redirect_uri"]
        ):
            return invalid_grant
        return 200, {
            "access_token": self.create_token(consent["email"]),
            "refresh_token": self.create_token(consent["email"]),
            "scope": consent["scope"],
            "expires_in": 3599,
        }

    def _revoke_token(self, token: str) -> Reply:
        email = self._find_token_owner(token)
        if email is None:
            return 400, {"error": "invalid_token"}
        self.revoke_grant(email)
        return 200, {}

    def _list_page(self, email: str, fields: dict[str, str]) -> Reply:
        matches = [
            message for message in self.list_messages(email) if matches_query(message, fields.get("q", ""))
        ]
        start_index = int(fields.get("pageToken", 0))
        end_index = start_index + min(int(fields.get("maxResults", 100)), MAX_PAGE_SIZE)
        page: dict[str, Any] = {"resultSizeEstimate": len(matches)}
        if matches:
            page["messages"] = [
                {"id": item["id"], "threadId": item["id"]} for item in matches[start_index:end_index]
            ]
        if end_index < len(matches):
            page["nextPageToken"] = str(end_index)
        return 200, page

    def _get_message(self, email: str, message_id: str) -> Reply:
        record = json.loads(self._redis.hget(f"{self._prefix}:messages:{email}", message_id) or "null")
        if record is None:
            return build_error_reply(404, "notFound")
        self._redis.rpush(f"{self._prefix}:downloads", record["subject"])
        return 200, {"id": message_id, "raw": record["raw"]}


def build_fake_gmail_endpoint(settings: Settings) -> GmailEndpoint:
    return GmailEndpoint(
        OAUTH_CLIENT, build_public_url(settings, "/dev/google/consent"), lambda: FakeGoogle(settings)
    )
