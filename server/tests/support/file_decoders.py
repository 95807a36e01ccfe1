import os
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager


class SharedFileDecoder:
    """Keeps the processes of `decoder` running when one test's app shuts down."""

    def __init__(self, decoder):
        self.decode_file = decoder.decode_file

    def close(self):
        pass


@contextmanager
def block_decoder(decoder, kind, user_id, directory):
    """Keep the process of `kind` reading a pipe. Opening the pipe blocks until that read starts."""
    pipe_path = directory / "pipe"
    os.mkfifo(pipe_path)
    with ThreadPoolExecutor(1) as executor:
        executor.submit(decoder.decode_file, kind, user_id, pipe_path.read_bytes)
        with pipe_path.open("wb"):
            yield
