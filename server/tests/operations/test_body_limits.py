import pytest

from ridgecap.request_id import REQUEST_ID_HEADER
from tests.support.responses import get_error

MEBIBYTE = 1024 * 1024
PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'


class StreamedBody:
    """A multipart body that counts how much of it the server has read."""

    def __init__(self, size_mebibytes):
        self.size_mebibytes = size_mebibytes
        self.read_mebibytes = 0

    async def __aiter__(self):
        while self.read_mebibytes < self.size_mebibytes:
            self.read_mebibytes += 1
            yield (PART_HEADER if self.read_mebibytes == 1 else b"").ljust(MEBIBYTE)


async def post_body(client, path, body, *, has_content_length=True):
    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    if has_content_length:
        headers["Content-Length"] = str(body.size_mebibytes * MEBIBYTE)
    return await client.post(path, content=body, headers=headers)


@pytest.mark.parametrize(("path", "size_mebibytes"), [("/auth/login", 5), ("/leads", 5), ("/files", 21)])
async def test_declared_length_above_the_limit_is_refused_unread(sales_client, path, size_mebibytes):
    body = StreamedBody(size_mebibytes)

    response = await post_body(sales_client, path, body)

    assert (response.status_code, body.read_mebibytes) == (413, 0)


@pytest.mark.parametrize(("path", "expected_mebibytes"), [("/leads", 5), ("/files", 21)])
async def test_chunked_body_is_read_only_until_it_exceeds_the_limit(sales_client, path, expected_mebibytes):
    body = StreamedBody(100)

    response = await post_body(sales_client, path, body, has_content_length=False)

    assert (response.status_code, body.read_mebibytes) == (413, expected_mebibytes)


@pytest.mark.parametrize("path", ["/leads", "/files"])
async def test_refusal_has_a_request_id(sales_client, path):
    response = await post_body(sales_client, path, StreamedBody(100))

    assert REQUEST_ID_HEADER in response.headers


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_unauthenticated_upload_is_refused_unread(anonymous_client, headers):
    anonymous_client.headers.update(headers)
    body = StreamedBody(10)

    response = await post_body(anonymous_client, "/files", body)

    assert (get_error(response), body.read_mebibytes) == ((401, "invalid_token"), 0)
