from urllib.parse import urlencode

from ridgecap.mail.outbox import enqueue_email
from ridgecap.members.models import Invite, Role
from ridgecap.transactions.context import WriteContext

INTRODUCTIONS = {
    Role.ADMIN: "Join as an admin to look after the team, the company's settings and every job.",
    Role.SALES: "Join as a sales consultant to record leads, send quotes and turn them into jobs.",
    Role.SUPERVISOR: "Join as a site supervisor to run stages, share site photos and hand over homes.",
    Role.CUSTOMER: (
        "Your builder shares your quote, colours, progress photos and invoices in the Ridgecap app. "
        "Join to see yours, and follow your new home all the way to the keys."
    ),
}


def enqueue_invite_email(context: WriteContext, invite: Invite, code: str) -> None:
    # Mail clients drop links with a custom scheme, so this one opens a page that links to the app.
    fragment = urlencode({"code": code, "email": invite.email})
    enqueue_email(
        context.session,
        recipient=invite.email,
        subject=f"{context.company.name} has invited you to Ridgecap",
        template_name="invite",
        variables={
            "company": context.company,
            "invite": invite,
            "introduction": INTRODUCTIONS[invite.role],
            "code": code,
            "link": f"{context.settings.public_url.rstrip('/')}/invite#{fragment}",
            "lifetime_days": (invite.expires_at - invite.created_at).days,
        },
        now=context.now,
    )
