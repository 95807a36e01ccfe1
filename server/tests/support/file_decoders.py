import os
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager


@contextmanager
def block_decoder(decoder, kind, directory):
    """Keep the process of `kind` reading a pipe. Opening the pipe blocks until that read starts."""
    pipe_path = directory / "pipe"
    os.mkfifo(pipe_path)
    with ThreadPoolExecutor(1) as executor:
        executor.submit(decoder.decode_file, kind, pipe_path.read_bytes)
        with pipe_path.open("wb"):
            yield
