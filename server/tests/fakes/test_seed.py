from dev.sample_account import SAMPLE_EMAIL
from dev.seed import seed_sample_data
from tests.sign_in import sign_in


def test_seeding_twice_leaves_one_poll_with_two_votes(client, context):
    seed_sample_data(context)
    seed_sample_data(context)

    polls = client.get("/polls", headers=sign_in(client, SAMPLE_EMAIL)).json()

    assert [(poll["optionCount"], poll["voteCount"]) for poll in polls] == [(3, 2)]
