"""Names of the `EventBroker` channels. After an event without a payload, subscribers reload."""

from plait.schemas.realtime import Resource

# Changes to which salons are listed, and where.
PUBLIC_LISTING_CHANNEL = "public:listing"
# A statement that may have changed any public data.
PUBLIC_BULK_WRITE_CHANNEL = "public:bulk"


def get_branch_channel(branch_id: str) -> str:
    """Changes to a branch's queue: its tickets, shifts, pause switch or settings.

    Publish it through `queue_versions.publish_branch_change`. A payload is a `ChannelStates`.
    """
    return f"branch:{branch_id}"


def get_summary_channel(user_id: str) -> str:
    """Changes to a user's balance, open orders, pending top-up or active ticket."""
    return f"summary:{user_id}"


def get_order_channel(order_id: str) -> str:
    """Changes to an order's status."""
    return f"order:{order_id}"


def get_access_channel(user_id: str) -> str:
    """Revocation of one of a user's sign-ins or staff permissions."""
    return f"access:{user_id}"


def get_resource_channel(resource: Resource, owner_id: str) -> str:
    """Changes to the `resource` of the user or salon `owner_id`."""
    return f"resource:{resource}:{owner_id}"


def get_public_channel(owner_id: str) -> str:
    """Changes to the public rows of the salon, branch, service, ticket or user `owner_id`."""
    return f"public:{owner_id}"


def get_public_tickets_channel(branch_id: str) -> str:
    """Changes to a branch's tickets, which are too frequent to share the branch's channel."""
    return f"public:tickets:{branch_id}"
