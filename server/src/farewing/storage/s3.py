from collections.abc import Iterator
from contextlib import contextmanager

import boto3
import structlog
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from farewing.settings import Settings
from farewing.storage.object_store import ObjectStoreError, StoredObject

CLIENT_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    connect_timeout=3,
    read_timeout=8,
    retries={"mode": "standard", "total_max_attempts": 2},
)

logger = structlog.get_logger()


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        reason = (
            error.response["Error"].get("Code") if isinstance(error, ClientError) else type(error).__name__
        )
        logger.error("object_store_unavailable", reason=reason)
        raise ObjectStoreError from error


class S3ObjectStore:
    def __init__(self, settings: Settings) -> None:
        self.bucket = settings.s3_bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=str(settings.s3_endpoint_url),
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key,
            aws_secret_access_key=settings.s3_secret_key.get_secret_value()
            if settings.s3_secret_key
            else None,
            config=CLIENT_CONFIG,
        )

    @translate_errors()
    def put_object(self, key: str, body: bytes, content_type: str) -> None:
        self.client.put_object(Bucket=self.bucket, Key=key, Body=body, ContentType=content_type)

    @translate_errors()
    def get_object(self, key: str) -> StoredObject | None:
        try:
            response = self.client.get_object(Bucket=self.bucket, Key=key)
        except self.client.exceptions.NoSuchKey:
            return None
        return StoredObject(response["Body"].read(), response["ContentType"])

    @translate_errors()
    def delete_object(self, key: str) -> None:
        self.client.delete_object(Bucket=self.bucket, Key=key)

    @translate_errors()
    def delete_objects(self, prefix: str) -> None:
        for page in self.client.get_paginator("list_objects_v2").paginate(Bucket=self.bucket, Prefix=prefix):
            for summary in page.get("Contents", []):
                self.delete_object(summary["Key"])
