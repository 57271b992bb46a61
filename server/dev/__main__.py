"""Runs the dev server: `python -m dev`."""

from gevent import monkey

# Must precede every import of socket, ssl or threading.
monkey.patch_all()

from dev.server import run_dev_server  # noqa: E402

run_dev_server()
