import pytest

from tests.support.results import ACCEPTED, get_error, get_outcome

MAX_BODY_BYTES = 2 * 1024 * 1024
EMPTY_PUSH = b'{"mutations": []}'


def post_body(client, account, content):
    headers = account.headers | {"Content-Type": "application/json"}
    return client.post("/sync", content=content, headers=headers)


@pytest.mark.parametrize(
    ("mutation_type", "other_fields", "name", "limit"),
    [
        ("task.create", {}, "title", 500),
        ("task.create", {"title": "A"}, "notes", 20_000),
        ("project.create", {}, "name", 60),
        ("tag.create", {}, "name", 40),
    ],
)
@pytest.mark.parametrize("character", ["🌅", "\ufdfa"])
def test_text_limit_counts_code_points(
    owner, mutation_type, other_fields, name, limit, character
):
    mutations = [
        owner.build_mutation(
            mutation_type, **other_fields, **{name: character * length}
        )
        for length in (limit, limit + 1)
    ]

    results = owner.push_mutations(*mutations)

    assert [get_outcome(result) for result in results] == [ACCEPTED, "textTooLong"]


def test_push_of_501_mutations_is_refused(owner):
    mutations = [owner.build_mutation("task.create", title="A") for _ in range(501)]

    response = owner.send_request("POST", "/sync", json={"mutations": mutations})

    assert get_error(response) == (413, "payloadTooLarge")


def test_body_of_2_mib_is_accepted(client, owner):
    assert post_body(client, owner, EMPTY_PUSH.ljust(MAX_BODY_BYTES)).status_code == 200


def test_body_over_2_mib_is_refused(client, owner):
    response = post_body(client, owner, EMPTY_PUSH.ljust(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "payloadTooLarge")


def test_chunked_body_over_2_mib_is_refused(client, owner):
    response = post_body(client, owner, iter([EMPTY_PUSH, b" " * MAX_BODY_BYTES]))

    assert get_error(response) == (413, "payloadTooLarge")


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff", b"[" * 100_000, b'{"mutations": [{"id": "\\ud800"}]}', b"1" * 5000],
    ids=["truncated", "not-utf-8", "deeply-nested", "surrogate-id", "long-number"],
)
def test_unreadable_body_is_refused(client, owner, content):
    assert post_body(client, owner, content).json()["errorCode"] == "invalidRequest"
