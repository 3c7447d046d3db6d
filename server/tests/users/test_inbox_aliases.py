from sunup.users.inbox_aliases import issue_inbox_alias, reserve_inbox_alias


def test_issued_alias_cannot_be_reserved_again(database):
    with database.begin_transaction() as session:
        alias = issue_inbox_alias(session)

        assert reserve_inbox_alias(session, alias) is False
