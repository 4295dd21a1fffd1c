from typing import Annotated

from pydantic import StringConstraints

from ridgecap.common.schemas import RequestModel
from ridgecap.push.models import PushPlatform

# Limited to characters that are safe in a URL path segment, where the DELETE route takes the token.
PushTokenValue = Annotated[str, StringConstraints(max_length=512, pattern=r"^[A-Za-z0-9_:.~-]+$")]


class PushTokenRegister(RequestModel):
    token: PushTokenValue
    platform: PushPlatform
