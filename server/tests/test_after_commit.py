from farewing.after_commit import run_after_commit


def test_callback_waits_for_the_outermost_commit(context):
    calls = []

    with context.database.begin() as session:
        with session.begin_nested():
            run_after_commit(session, lambda: calls.append("callback"))
        calls.append("savepoint released")

    assert calls == ["savepoint released", "callback"]


def test_rollback_discards_the_callback(context):
    calls = []

    with context.database() as session:
        session.begin()
        run_after_commit(session, lambda: calls.append("callback"))
        session.rollback()
        session.commit()

    assert calls == []
