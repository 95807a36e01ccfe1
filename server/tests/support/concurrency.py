from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, arguments):
    """Call `function` once per argument, all threads starting together, and return the results."""
    arguments = list(arguments)
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def count_outcomes(responses):
    """Count `responses` by error code, with "success" for a 2xx status."""
    return Counter(
        "success" if response.is_success else response.json()["code"] for response in responses
    )
