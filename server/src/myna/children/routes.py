from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from myna.accounts.dependencies import CurrentAccount
from myna.accounts.errors import UnauthorizedError
from myna.children import service
from myna.children.schemas import Child, ChildCreation, ChildUpdate
from myna.children.service import ChildLimitError, ChildNotFoundError
from myna.database import DatabaseSession
from myna.errors import describe_errors

ChildId = Annotated[UUID, Path(alias="childId")]

router = APIRouter(prefix="/children", tags=["children"], responses=describe_errors(UnauthorizedError))


@router.get("")
def list_children(session: DatabaseSession, account: CurrentAccount) -> list[Child]:
    return [Child.model_validate(child) for child in service.list_children(session, account)]


@router.post("", status_code=201, responses=describe_errors(ChildLimitError))
def create_child(body: ChildCreation, session: DatabaseSession, account: CurrentAccount) -> Child:
    return Child.model_validate(service.create_child(session, account, body))


@router.patch("/{childId}", responses=describe_errors(ChildNotFoundError))
def update_child(
    child_id: ChildId, body: ChildUpdate, session: DatabaseSession, account: CurrentAccount
) -> Child:
    child = service.lock_child(session, account, child_id)
    service.update_child(child, body)
    return Child.model_validate(child)


@router.delete("/{childId}", status_code=204, responses=describe_errors(ChildNotFoundError))
def delete_child(child_id: ChildId, session: DatabaseSession, account: CurrentAccount) -> None:
    """Delete the child with all progress."""
    session.delete(service.lock_child(session, account, child_id))
