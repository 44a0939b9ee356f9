from flask_limiter.util import get_remote_address

from chainring.api.blueprint import Blueprint
from chainring.auth import schemas, service
from chainring.auth.guard import get_current_session_id
from chainring.auth.sessions import revoke_session
from chainring.rate_limits import enforce_rate_limit

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@blueprint.public
@blueprint.arguments(schemas.CodeRequestSchema)
@blueprint.response(204)
def send_code(body: dict[str, str]) -> None:
    """Email a six-digit sign-in code."""
    enforce_rate_limit("RATE_LIMIT_SIGN_IN_IP", get_remote_address())
    service.send_code(body["email"])


@blueprint.post("/auth/verify")
@blueprint.public
@blueprint.arguments(schemas.CodeVerificationSchema)
@blueprint.response(200, schemas.SignInSchema)
def verify_code(body: dict[str, str]) -> service.SignIn:
    """Exchange a code for a session token. 400 `invalid_code`, or 429 `email_locked`."""
    enforce_rate_limit("RATE_LIMIT_SIGN_IN_IP", get_remote_address())
    return service.verify_code(body["email"], body["code"])


@blueprint.post("/auth/logout")
@blueprint.response(204)
def log_out() -> None:
    """Revoke the request's token."""
    revoke_session(get_current_session_id())
