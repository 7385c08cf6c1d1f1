from contextlib import contextmanager

import boto3
from botocore.config import Config

from dev.processes import find_free_port, run_process, wait_for_port
from dev.settings import DevSettings

ACCESS_KEY = "test-access-key"
SECRET_KEY = "test-secret-key"
BUCKET = "crewlane"


@contextmanager
def run_object_store(directory):
    """Run SeaweedFS on loopback, and yield settings for its S3 interface."""
    ports = {
        f"{component}.{name}": find_free_port()
        for component in ("master", "volume", "filer", "s3")
        for name in ("port", "port.grpc")
    }
    command = [
        "weed",
        "-stderrthreshold=FATAL",
        "-alsologtostderr=false",
        f"-logdir={directory}",
        "server",
        "-s3",
        f"-dir={directory}",
        "-ip=127.0.0.1",
        "-ip.bind=127.0.0.1",
        "-master.telemetry=false",
        "-s3.port.iceberg=0",
        "-master.volumeSizeLimitMB=64",
        "-volume.max=20",
        *(f"-{option}={port}" for option, port in ports.items()),
    ]
    environment = {"AWS_ACCESS_KEY_ID": ACCESS_KEY, "AWS_SECRET_ACCESS_KEY": SECRET_KEY}
    with run_process(command, environment=environment) as process:
        wait_for_port(ports["s3.port"], process=process)
        endpoint_url = f"http://127.0.0.1:{ports['s3.port']}"
        client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name="us-east-1",
            aws_access_key_id=ACCESS_KEY,
            aws_secret_access_key=SECRET_KEY,
            config=Config(retries={"total_max_attempts": 8}),
        )
        client.create_bucket(Bucket=BUCKET)
        # The store accepts writes a moment after it listens, and this client retries until then.
        client.put_object(Bucket=BUCKET, Key="ready", Body=b"ready")
        yield DevSettings(
            s3_bucket=BUCKET,
            s3_endpoint_url=endpoint_url,
            s3_access_key_id=ACCESS_KEY,
            s3_secret_access_key=SECRET_KEY,
        )
        process.kill()
