"""The development worker, which accepts fake receipts: `celery -A dev.server.worker`."""

from dev.server.fake_receipt_verifier import FakeReceiptVerifier
from myna.subscriptions.verifier import install_receipt_verifier
from myna.worker import celery_app

install_receipt_verifier(FakeReceiptVerifier())

app = celery_app
