from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet
from pydantic import SecretStr

from sunup.core.keys import derive_key


class TextCipher:
    """Encrypts secrets that the server must read again. Each `purpose` has its key."""

    def __init__(self, secret_key: SecretStr, purpose: str) -> None:
        self._fernet = Fernet(urlsafe_b64encode(derive_key(secret_key, purpose)))

    def encrypt_text(self, plaintext: str) -> str:
        return self._fernet.encrypt(plaintext.encode()).decode()

    def decrypt_text(self, ciphertext: str) -> str:
        return self._fernet.decrypt(ciphertext).decode()
