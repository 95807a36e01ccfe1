from ipaddress import IPv6Address, IPv6Network

# A provider gives each subscriber at least one whole /64.
IPV6_PREFIX_LENGTH = 64


def get_network(ip_address: str) -> str:
    """Return the key that rate limits count by: an IPv4 address, or the /64 of an IPv6 one."""
    try:
        address = IPv6Address(ip_address)
    except ValueError:
        return ip_address
    network = IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
