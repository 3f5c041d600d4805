import signal
import socket
import subprocess
import sys
from pathlib import Path

import httpx

from tests.data import CLIENT_ADDRESS

SERVER_DIRECTORY = Path(__file__).parent.parent
PUBLIC_HOST = "auth.zonelight.example"


class GunicornServer:
    """Runs gunicorn.conf.py on a free loopback port. `client` sends a TLS proxy's headers."""

    def __init__(self, environment, log_path):
        self.log_path = log_path
        with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
            self.address = listener.getsockname()
            self.process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"],
                cwd=SERVER_DIRECTORY,
                env=environment,
                pass_fds=[listener.fileno()],
                stdout=log_file,
                stderr=log_file,
            )
        self.client = httpx.Client(
            base_url=f"http://127.0.0.1:{self.address[1]}",
            headers={
                "Host": PUBLIC_HOST,
                "X-Forwarded-For": CLIENT_ADDRESS,
                "X-Forwarded-Proto": "https",
                "Connection": "close",
            },
            timeout=60,
            trust_env=False,
        )

    def stop(self):
        self.client.close()
        self.process.send_signal(signal.SIGTERM)
        self.process.wait()

    def read_final_log(self):
        self.stop()
        return self.log_path.read_text()
