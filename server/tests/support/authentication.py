from httpx import Auth

from ridgecap.accounts.access_tokens import AccessClaims, encode_access_token


class MemberAuth(Auth):
    """Signs a new token for each request, so that a test can advance the clock."""

    def __init__(self, member, resources):
        self.claims = AccessClaims(member.auth_uid, member.id, login_session_id=member.id)
        self.resources = resources

    def create_token(self):
        return encode_access_token(self.claims, settings=self.resources.settings, now=self.resources.clock())

    def auth_flow(self, request):
        request.headers["Authorization"] = f"Bearer {self.create_token()}"
        yield request
