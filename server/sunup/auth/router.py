from fastapi import APIRouter

from sunup.auth.schemas import CodeRequest, SessionResponse, VerifyRequest

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
def request_code(body: CodeRequest) -> None:
    raise NotImplementedError


@router.post("/verify")
def verify_code(body: VerifyRequest) -> SessionResponse:
    raise NotImplementedError


@router.delete("/session", status_code=204)
def delete_session() -> None:
    raise NotImplementedError
