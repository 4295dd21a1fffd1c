import pytest

from ridgecap.common.phones import parse_phone
from tests.support.vectors import load_vectors


@pytest.mark.parametrize("vector", load_vectors("phones"), ids=lambda vector: vector["input"])
def test_phone_matches_shared_vector(vector):
    assert parse_phone(vector["input"], vector["country"]) == vector["expected"]
