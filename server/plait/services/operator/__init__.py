"""The operator's overview, the approval of salons and customer support."""
