"""The outcomes of mutations, in a form that is short to compare."""

ACCEPTED = "accepted"


def get_outcome(result):
    """Return ACCEPTED, or the error code of a rejected mutation."""
    return result["errorCode"] if result["status"] == "rejected" else result["status"]


def get_error(response):
    return response.status_code, response.json()["errorCode"]
