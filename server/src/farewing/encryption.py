"""Encryption at rest, for values that the server must read back: passport numbers and OAuth tokens."""

import base64
import hmac

from cryptography.fernet import Fernet, MultiFernet
from pydantic import SecretStr

from farewing.settings import Settings

# Key rotation and the data export find the columns that hold a ciphertext by this prefix.
ENCRYPTED_COLUMN_PREFIX = "encrypted_"


def derive_key(secret: SecretStr, purpose: str) -> bytes:
    """Return a 32-byte key from `secret` that is independent for each `purpose`."""
    return hmac.digest(secret.get_secret_value().encode(), purpose.encode(), "sha256")


def compute_digest(settings: Settings, purpose: str, text: str) -> str:
    """Return the HMAC of `text` in hexadecimal. It changes with ENCRYPTION_KEY."""
    return hmac.digest(derive_key(settings.encryption_key, purpose), text.encode(), "sha256").hex()


def create_cipher(settings: Settings) -> MultiFernet:
    """Encrypts with ENCRYPTION_KEY, and decrypts with it or one of ENCRYPTION_KEY_FALLBACKS."""
    secrets = [settings.encryption_key, *settings.encryption_key_fallbacks]
    return MultiFernet(Fernet(base64.urlsafe_b64encode(derive_key(key, "encryption"))) for key in secrets)


def encrypt_text(settings: Settings, plaintext: str) -> str:
    return create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return create_cipher(settings).decrypt(ciphertext).decode()
