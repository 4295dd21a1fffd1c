from pydantic import EmailStr, Field, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Process configuration, read from environment variables of the same name."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr
    broker_url: SecretStr
    jwt_secret: SecretStr = Field(min_length=32)
    storage_url: str = Field(default="file:///var/lib/ridgecap/files", pattern="^(file|s3)://")
    # The API's own address, for links in e-mails.
    public_url: str = Field(pattern=r"^https?://[^\s?#]+$")
    # Shown on the public pages. Defaults to `smtp_from`.
    contact_email: EmailStr | None = None

    max_failures_per_email: PositiveInt = 10
    max_failures_per_address: PositiveInt = 100
    max_codes_per_email: PositiveInt = 5
    max_codes_per_address: PositiveInt = 30

    smtp_host: str
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: EmailStr

    @field_validator("database_url", "broker_url")
    @classmethod
    def check_has_scheme(cls, url: SecretStr) -> SecretStr:
        if "://" not in url.get_secret_value():
            raise ValueError("expected a URL of the form scheme://...")
        return url


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names every missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit(f"Invalid environment variables. {'; '.join(problems)}") from None
