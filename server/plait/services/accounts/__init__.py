"""Sign-in, tokens and user profiles."""
