import pytest

from tests.mail.extraction.messages import SAMPLES, build_sample_message, extract_summaries


@pytest.mark.parametrize("sample", SAMPLES.values(), ids=SAMPLES)
def test_sample_gives_its_segments(sample):
    assert extract_summaries(build_sample_message(sample)) == sample["expected"]
