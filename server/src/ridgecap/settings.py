from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Process configuration, read from environment variables of the same name."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr
    broker_url: SecretStr
    jwt_secret: SecretStr = Field(min_length=32)
    storage_url: str = "file:///var/lib/ridgecap/files"

    smtp_host: str
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: EmailStr
