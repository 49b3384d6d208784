"""Encryption at rest, for values that the server must read back: passport numbers and OAuth tokens."""

import base64
import hmac

from cryptography.fernet import Fernet

from farewing.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Return a 32-byte key from ENCRYPTION_KEY that is independent for each `purpose`."""
    return hmac.digest(settings.encryption_key.get_secret_value().encode(), purpose.encode(), "sha256")


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(settings, "encryption")))


def encrypt_text(settings: Settings, plaintext: str) -> str:
    return create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return create_cipher(settings).decrypt(ciphertext).decode()
