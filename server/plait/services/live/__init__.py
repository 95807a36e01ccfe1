"""The states that sockets subscribe to."""
