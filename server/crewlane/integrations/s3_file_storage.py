from typing import BinaryIO

import boto3
from botocore.config import Config

from crewlane.core.settings import Settings

CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Several S3-compatible stores reject the checksums that AWS's client adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3FileStorage:
    def __init__(self, settings: Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def save_file(self, key: str, source: BinaryIO) -> None:
        self._client.put_object(Bucket=self._bucket, Key=key, Body=source)

    def open_file(self, key: str) -> BinaryIO:
        stream: BinaryIO = self._client.get_object(Bucket=self._bucket, Key=key)["Body"]
        return stream

    def delete_file(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)
