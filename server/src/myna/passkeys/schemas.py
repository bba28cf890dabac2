"""The JSON forms of WebAuthn's options and credentials, limited to the members that Myna uses."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from myna.schemas import ApiModel

Base64Url = Annotated[str, StringConstraints(max_length=16_384, pattern=r"^[A-Za-z0-9_=-]*$")]
OneTimeKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")]


class RelyingParty(ApiModel):
    id: str
    name: str


class PasskeyUser(ApiModel):
    id: str
    name: str
    display_name: str


class CredentialParameters(ApiModel):
    type: Literal["public-key"]
    alg: int


class CredentialDescriptor(ApiModel):
    type: Literal["public-key"]
    id: str


class AuthenticatorSelection(ApiModel):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class CreationOptions(ApiModel):
    challenge: str
    rp: RelyingParty
    user: PasskeyUser
    pub_key_cred_params: list[CredentialParameters]
    exclude_credentials: list[CredentialDescriptor]
    authenticator_selection: AuthenticatorSelection
    attestation: Literal["none"]
    timeout: int


class RequestOptions(ApiModel):
    challenge: str
    rp_id: str
    user_verification: Literal["required"]
    timeout: int


class RegistrationChallenge(ApiModel):
    kind: Literal["registration"] = "registration"
    options: CreationOptions


class AuthenticationChallenge(ApiModel):
    kind: Literal["authentication"] = "authentication"
    options: RequestOptions


Challenge = Annotated[RegistrationChallenge | AuthenticationChallenge, Field(discriminator="kind")]


class AuthenticatorResponse(ApiModel):
    """A registration sets `attestationObject`; an authentication sets the other optional members."""

    client_data_json: Base64Url = Field(alias="clientDataJSON")
    attestation_object: Base64Url | None = None
    authenticator_data: Base64Url | None = None
    signature: Base64Url | None = None
    user_handle: Base64Url | None = None


class PasskeyCredential(ApiModel):
    id: Base64Url
    raw_id: Base64Url
    type: Literal["public-key"]
    response: AuthenticatorResponse


class ChallengeAnswer(ApiModel):
    challenge: OneTimeKey
    credential: PasskeyCredential


class PasskeyRegistration(ChallengeAnswer):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]


class PasskeyResponse(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None


class BrowserAuthorization(ChallengeAnswer):
    code_challenge: OneTimeKey
    redirect_uri: str = Field(max_length=500)
    state: str = Field(max_length=200)


class BrowserRedirect(ApiModel):
    url: str


class CodeExchange(ApiModel):
    code: OneTimeKey
    code_verifier: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
