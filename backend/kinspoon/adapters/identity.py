"""Verification of the OpenID Connect ID tokens that Apple and Google issue to the app."""

import hashlib
import math
import threading
import time
from dataclasses import dataclass
from typing import Protocol

import requests
from authlib.oidc.core import IDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from kinspoon.enums import IdentityProvider
from kinspoon.errors import ApiError, ErrorCode

ALGORITHMS = ["RS256"]
CLOCK_LEEWAY_SECONDS = 60
KEY_SET_TIMEOUT_SECONDS = 5
KEY_SET_MAX_AGE_SECONDS = 3600
# An unknown key id triggers a refresh, but no more often than this.
KEY_SET_MIN_AGE_SECONDS = 60


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    subject: str
    verified_email: str | None
    given_name: str | None


class IdentityVerifier(Protocol):
    def verify_token(self, id_token: str, *, nonce: str | None) -> VerifiedIdentity:
        """Return the identity that id_token proves, or raise ApiError. The token must hold the SHA-256 of nonce."""


@dataclass(frozen=True)
class ProviderMetadata:
    provider: IdentityProvider
    issuers: tuple[str, ...]
    key_set_url: str


APPLE = ProviderMetadata(
    provider=IdentityProvider.APPLE,
    issuers=("https://appleid.apple.com",),
    key_set_url="https://appleid.apple.com/auth/keys",
)
GOOGLE = ProviderMetadata(
    provider=IdentityProvider.GOOGLE,
    issuers=("https://accounts.google.com", "accounts.google.com"),
    key_set_url="https://www.googleapis.com/oauth2/v3/certs",
)


class OpenIdVerifier:
    def __init__(self, metadata: ProviderMetadata, client_ids: list[str]) -> None:
        self._metadata = metadata
        self._client_ids = client_ids
        self._key_set = KeySet([])
        self._key_set_fetch_time = -math.inf
        self._key_set_lock = threading.Lock()

    def verify_token(self, id_token: str, *, nonce: str | None) -> VerifiedIdentity:
        if not self._client_ids:
            raise self._create_unavailable_error()
        try:
            claims = self._validate_claims(self._decode_token(id_token), nonce)
        except (JoseError, ValueError) as error:
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN) from error
        # Apple sends email_verified as a boolean or as a string.
        is_email_verified = "email" in claims and claims.get("email_verified") in (True, "true")
        return VerifiedIdentity(
            provider=self._metadata.provider,
            subject=claims["sub"],
            verified_email=claims["email"].lower() if is_email_verified else None,
            given_name=claims.get("given_name"),
        )

    def _decode_token(self, id_token: str) -> jwt.Token:
        try:
            return jwt.decode(id_token, self._get_key_set(KEY_SET_MAX_AGE_SECONDS), ALGORITHMS)
        except InvalidKeyIdError:
            return jwt.decode(id_token, self._get_key_set(KEY_SET_MIN_AGE_SECONDS), ALGORITHMS)

    def _validate_claims(self, token: jwt.Token, nonce: str | None) -> IDToken:
        # No client_id parameter: Authlib would compare it with azp, which differs from aud in Google's Android tokens.
        claims = IDToken(
            token.claims,
            token.header,
            options={
                "iss": {"essential": True, "values": list(self._metadata.issuers)},
                "aud": {"essential": True, "values": self._client_ids},
            },
            params={} if nonce is None else {"nonce": hashlib.sha256(nonce.encode()).hexdigest()},
        )
        claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
        return claims

    def _get_key_set(self, max_age_seconds: int) -> KeySet:
        with self._key_set_lock:
            if time.monotonic() - self._key_set_fetch_time >= max_age_seconds:
                self._key_set = self._fetch_key_set()
                self._key_set_fetch_time = time.monotonic()
            return self._key_set

    def _fetch_key_set(self) -> KeySet:
        try:
            response = requests.get(self._metadata.key_set_url, timeout=KEY_SET_TIMEOUT_SECONDS)
            response.raise_for_status()
            return KeySet.import_key_set(response.json())
        except requests.RequestException as error:
            raise self._create_unavailable_error() from error

    def _create_unavailable_error(self) -> ApiError:
        message = f"{self._metadata.provider.title()} sign-in isn't available right now. Use your e-mail address."
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)
