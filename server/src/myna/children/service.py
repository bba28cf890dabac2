from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from myna.accounts.service import lock_account
from myna.accounts.sessions import SignedInAccount
from myna.children.models import ChildProfile
from myna.children.schemas import ChildCreation, ChildUpdate
from myna.errors import MynaError, NotFoundError

MAX_CHILD_COUNT = 6

_LOCKED_CHILD = (
    select(ChildProfile).filter_by(id=bindparam("id"), account_id=bindparam("account_id")).with_for_update()
)


class ChildNotFoundError(NotFoundError):
    code = "child_not_found"
    message = "The account has no child with this id."


class ChildLimitError(MynaError):
    status_code = 409
    code = "child_limit_reached"
    message = f"An account has at most {MAX_CHILD_COUNT} children."


def lock_child(session: Session, account: SignedInAccount, child_id: UUID) -> ChildProfile:
    """Return the child, or raise `ChildNotFoundError` if it is missing or belongs to another account.

    The row lock serializes the requests that write the child's rows, and the child's deletion.
    """
    child = session.scalar(_LOCKED_CHILD, {"id": child_id, "account_id": account.id})
    if child is None:
        raise ChildNotFoundError
    return child


def list_children(session: Session, account: SignedInAccount) -> Sequence[ChildProfile]:
    query = select(ChildProfile).where(ChildProfile.account_id == account.id)
    return session.scalars(query.order_by(ChildProfile.created_at)).all()


def create_child(session: Session, account: SignedInAccount, creation: ChildCreation) -> ChildProfile:
    lock_account(session, account.id)
    if len(list_children(session, account)) >= MAX_CHILD_COUNT:
        raise ChildLimitError
    child = ChildProfile(account_id=account.id, **creation.model_dump())
    session.add(child)
    session.flush()
    return child


def update_child(child: ChildProfile, update: ChildUpdate) -> None:
    for field_name, value in update.model_dump(exclude_none=True).items():
        setattr(child, field_name, value)
