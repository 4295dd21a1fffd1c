from obstore.store import LocalStore, ObjectStore, from_url


def create_object_store(storage_url: str) -> ObjectStore:
    if storage_url.startswith("file://"):
        return LocalStore.from_url(storage_url, mkdir=True)
    return from_url(storage_url)
