from ridgecap.common.fields import Email, RequiredShortText
from ridgecap.common.schemas import RequestModel


class JointOwnerCreate(RequestModel):
    name: RequiredShortText
    email: Email
