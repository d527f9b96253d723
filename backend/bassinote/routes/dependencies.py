"""What routes depend on. Each dependency is async, since a sync one costs a thread hop."""

import ipaddress
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from bassinote.context import Context, UserContext
from bassinote.errors import UnauthenticatedError
from bassinote.runtime import Runtime
from bassinote.services import sessions

P = ParamSpec("P")
T = TypeVar("T")

SESSION_EXTENSION_INTERVAL = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

bearer_scheme = HTTPBearer(auto_error=False)


class Caller:
    """Runs services for the token's user. Each transaction first verifies the session."""

    def __init__(self, runtime: Runtime, claims: sessions.TokenClaims) -> None:
        self.runtime = runtime
        self.claims = claims

    async def read(
        self, service: Callable[Concatenate[UserContext, P], T], *args: P.args, **kwargs: P.kwargs
    ) -> T:
        return await self._run(self.runtime.read, lambda context: service(context, *args, **kwargs))

    async def write(
        self, service: Callable[Concatenate[UserContext, P], T], *args: P.args, **kwargs: P.kwargs
    ) -> T:
        return await self._run(
            self.runtime.write, lambda context: service(context, *args, **kwargs)
        )

    async def _run(
        self,
        run_transaction: Callable[
            [Callable[[Context], tuple[T, datetime]]], Awaitable[tuple[T, datetime]]
        ],
        service: Callable[[UserContext], T],
    ) -> T:
        def run_authenticated(context: Context) -> tuple[T, datetime]:
            last_used_at = sessions.require_session(context, self.claims)
            return service(UserContext(**vars(context), **vars(self.claims))), last_used_at

        result, last_used_at = await run_transaction(run_authenticated)
        if self.runtime.clock() - last_used_at > SESSION_EXTENSION_INTERVAL:
            self.runtime.start_background_task(
                self.runtime.write(sessions.extend_session, self.claims.session_id)
            )
        return result


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def get_caller(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise UnauthenticatedError
    runtime = await get_runtime(request)
    claims = sessions.decode_token(runtime.settings, credentials.credentials)
    await request.app.state.throttle.count_request(claims.user_id)
    return Caller(runtime, claims)


async def get_client_address(request: Request) -> str:
    """Return the rate-limit subject for the client.

    uvicorn applies X-Forwarded-For only when the peer is in FORWARDED_ALLOW_IPS.
    """
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    # One IPv6 subscriber controls a whole prefix.
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
CallerDependency = Annotated[Caller, Depends(get_caller)]
ClientAddress = Annotated[str, Depends(get_client_address)]
