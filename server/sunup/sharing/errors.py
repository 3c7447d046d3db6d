from http import HTTPStatus

from sunup.core.errors import ForbiddenError, ServiceError


class AlreadyMemberError(ServiceError):
    status_code = HTTPStatus.CONFLICT
    error_code = "alreadyMember"


class MemberLimitError(ServiceError):
    status_code = HTTPStatus.CONFLICT
    error_code = "memberLimitReached"


class InviteExpiredError(ServiceError):
    status_code = HTTPStatus.CONFLICT
    error_code = "inviteExpired"


class InviteRevokedError(ServiceError):
    status_code = HTTPStatus.CONFLICT
    error_code = "inviteRevoked"


class InviteUsedError(ServiceError):
    status_code = HTTPStatus.CONFLICT
    error_code = "inviteUsed"


class WrongAccountError(ForbiddenError):
    error_code = "wrongAccount"
