import ssl

import click


@click.command("smtp")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=2525, show_default=True)
@click.option("--certificate", type=click.Path(exists=True, dir_okay=False), help="PEM chain for STARTTLS.")
@click.option("--private-key", type=click.Path(exists=True, dir_okay=False), help="PEM key of --certificate.")
def run_smtp(host: str, port: int, certificate: str | None, private_key: str | None) -> None:
    """Receive forwarded mail."""
    from farewing.adapters import build_adapters
    from farewing.logs import configure_logging
    from farewing.mail.smtp.server import serve_smtp
    from farewing.settings import load_settings

    tls_context = None
    if certificate:
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(certificate, private_key)
    configure_logging()
    settings = load_settings()
    serve_smtp(settings, build_adapters(settings), host, port, tls_context)
