"""Sending a stored object as a download, without holding all of it in memory."""

from collections.abc import AsyncIterator

from fastapi.responses import StreamingResponse
from obstore.store import ObjectStore

from ridgecap.common.errors import NotFoundError

STREAM_CHUNK_BYTES = 4 * 1024 * 1024


async def create_streaming_response(
    store: ObjectStore, key: str, *, media_type: str, content_disposition: str
) -> StreamingResponse:
    try:
        size_bytes = (await store.head_async(key))["size"]
    except FileNotFoundError:
        raise NotFoundError("the content of the requested file is not in the object store") from None
    return StreamingResponse(
        stream_object(store, key, size_bytes),
        media_type=media_type,
        headers={
            "Content-Disposition": content_disposition,
            "Content-Length": str(size_bytes),
            # Access can be revoked, so an HTTP cache must not answer for the server.
            "Cache-Control": "no-store",
            "X-Content-Type-Options": "nosniff",
        },
    )


async def stream_object(store: ObjectStore, key: str, size_bytes: int) -> AsyncIterator[bytes]:
    # One request for each chunk: obstore ends a request after 30 s, however slow the consumer is.
    for start in range(0, size_bytes, STREAM_CHUNK_BYTES):
        end = min(start + STREAM_CHUNK_BYTES, size_bytes)
        yield bytes(await store.get_range_async(key, start=start, end=end))
