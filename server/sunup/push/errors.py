from sunup.core.errors import InvalidRequestError


class PushUnsupportedError(InvalidRequestError):
    """The server has no key for the transport, or may not send to the endpoint."""

    error_code = "pushUnsupported"
