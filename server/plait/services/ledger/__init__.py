"""The only package that changes a balance."""
