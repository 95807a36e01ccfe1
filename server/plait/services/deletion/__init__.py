"""Account deletion and the removal of expired rows."""
