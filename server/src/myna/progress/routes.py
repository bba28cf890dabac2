from fastapi import APIRouter

from myna.accounts.dependencies import CurrentAccount
from myna.accounts.errors import UnauthorizedError
from myna.children.service import ChildNotFoundError, lock_child
from myna.database import DatabaseSession
from myna.errors import describe_errors
from myna.progress import service
from myna.progress.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["progress"])


@router.post("/progress/sync", responses=describe_errors(UnauthorizedError, ChildNotFoundError))
def sync_progress(body: SyncRequest, session: DatabaseSession, account: CurrentAccount) -> SyncResponse:
    """Merge a device's queued operations and return the child's records written since its cursor.

    Needs no subscription. Each operation id is applied once, so a request can be repeated safely.
    """
    lock_child(session, account, body.child_id)
    return service.sync_progress(session, body)
