"""The version that orders the states of a branch's queue.

Every transaction that changes what a queue shows increments it, after its other writes. The row
stays locked until commit, so whatever is read after the increment includes every lower version.
"""

from functools import partial

from sqlalchemy import bindparam, insert, literal, select, update

from plait.models.queue import QueueMetadata
from plait.models.salons import Branch
from plait.services.common.channels import get_branch_channel
from plait.services.common.unit_of_work import UnitOfWork, read_only

_IS_OF_BRANCH = QueueMetadata.branch_id == bindparam("id")
_SELECT_VERSION = select(QueueMetadata.version).where(_IS_OF_BRANCH)
_INCREMENT_VERSION = (
    update(QueueMetadata).where(_IS_OF_BRANCH).values(version=QueueMetadata.version + 1)
)


def publish_branch_change(work: UnitOfWork, branch_id: str) -> None:
    """Make the subscribers of the branch's queue reload it after commit."""
    channel = get_branch_channel(branch_id)
    work.run_before_commit(channel, partial(increment_version, work, branch_id))
    work.publish_after_commit(channel)


def increment_version(work: UnitOfWork, branch_id: str, **columns: object) -> None:
    """The same statement stores `columns` of `QueueMetadata`."""
    work.session.flush()
    connection, parameters = work.session.connection(), {"id": branch_id, **columns}
    if connection.execute(_INCREMENT_VERSION, parameters).rowcount == 0:
        work.retry_on_key_violation()
        # Selects no row when this transaction has deleted the branch.
        initial_row = select(Branch.id, literal(0)).where(Branch.id == branch_id)
        connection.execute(insert(QueueMetadata).from_select(["branch_id", "version"], initial_row))
        connection.execute(_INCREMENT_VERSION, parameters)


@read_only
def load_version(work: UnitOfWork, branch_id: str) -> int:
    return work.session.connection().scalar(_SELECT_VERSION, {"id": branch_id}) or 0
