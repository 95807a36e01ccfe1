import re

MAX_NOTE_LENGTH = 500


def split_name(name: str) -> list[str]:
    """Also splits at apostrophes and hyphens, which keyboards and people type differently."""
    return re.findall(r"[^\s'’-]+", name)


def join_notes(*notes: str) -> str:
    """Return the distinct, non-empty lines of `notes`, in order."""
    lines = (line for note in notes for line in note.splitlines() if line)
    return "\n".join(dict.fromkeys(lines))
