from fastapi import APIRouter

from sunup.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("")
def push_mutations(body: PushRequest) -> PushResponse:
    raise NotImplementedError


@router.get("")
def pull_changes(since: str | None = None) -> PullResponse:
    raise NotImplementedError
