"""The `flask rates` commands."""

from typing import BinaryIO

import click
from flask.cli import AppGroup

from keydue_server.rates import service
from keydue_server.rates.feed import FeedError

rates_commands = AppGroup("rates", help="Manage exchange rates.")


@rates_commands.command("load")
@click.argument("feed_file", type=click.File("rb"))
def load_rates(feed_file: BinaryIO) -> None:
    """Load rates from FEED_FILE, in the European Central Bank's XML format."""
    try:
        service.load_rates(feed_file.read())
    except FeedError as error:
        raise click.ClickException(str(error)) from error
    _print_publication_date()


@rates_commands.command("refresh")
def refresh_rates() -> None:
    """Load rates from RATES_FEED_URL."""
    try:
        service.refresh_rates()
    except FeedError as error:
        raise click.ClickException(str(error)) from error
    _print_publication_date()


def _print_publication_date() -> None:
    click.echo(f"Loaded the rates of {service.get_publication_date()}.")
