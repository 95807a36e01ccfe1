"""The public salon lists and pages."""
