"""Configuration, read from environment variables of the same names. docs/deployment.md describes each."""

from pathlib import Path
from typing import Annotated

from pydantic import DirectoryPath, HttpUrl, SecretStr, UrlConstraints, field_validator, validate_email
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "insecure", "password", "placeholder", "replace", "secret")


class Settings(BaseSettings):
    """The settings that every entry point needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "kinspoon"
    secret_key: SecretStr
    # The base of invite links. Without it they use the address at which the request arrived.
    public_url: HttpUrl | None = None
    media_directory: Path


class ProductionSettings(Settings):
    public_url: Annotated[HttpUrl, UrlConstraints(allowed_schemes=["https"])]
    media_directory: DirectoryPath
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str
    apple_client_ids: Annotated[list[str], NoDecode] = []
    google_client_ids: Annotated[list[str], NoDecode] = []

    @field_validator("apple_client_ids", "google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("mail_sender")
    @classmethod
    def check_mail_sender(cls, mail_sender: str) -> str:
        validate_email(mail_sender)
        return mail_sender

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError("SECRET_KEY is too short or a placeholder; generate one with: openssl rand -hex 32")
        return secret_key
