from tests.support.identity_fixtures import identity_services, provider, provider_url

__all__ = ["identity_services", "provider", "provider_url"]
