"""Coupons, their holders and campaigns."""
