def get_error(response):
    """Return (status code, error code)."""
    return response.status_code, response.json().get("code")


def list_ids(records):
    return [record["id"] for record in records]
