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


def retry_after_503(send_request, attempt_count=3):
    """Repeat a request that timed out waiting for a lock, which depends on the machine's speed."""
    for _ in range(attempt_count):
        response = send_request()
        if response.status_code != 503:
            break
    return response


def count_outcomes(responses):
    """Count `responses` by error code, with "success" for a 2xx status."""
    return Counter(
        "success" if response.is_success else response.json()["code"] for response in responses
    )
