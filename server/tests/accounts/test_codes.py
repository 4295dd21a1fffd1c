import pytest

from ridgecap.accounts.codes import hash_code, normalize_code


@pytest.mark.parametrize(
    "typed_code", ["ab01c1de", " AB01 C1DE ", "AB01-C1DE", "AB01–C1DE", "ABOICLDE", "aboiclde"]
)
def test_typed_variants_normalize_to_one_code(typed_code):
    assert normalize_code(typed_code) == "AB01C1DE"


def test_hash_depends_on_the_email(settings):
    first_hash = hash_code("AB01C1DE", email="first@example.com", settings=settings)

    assert hash_code("AB01C1DE", email="second@example.com", settings=settings) != first_hash
