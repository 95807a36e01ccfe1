"""Development tooling, excluded from the built package. Importing it loads the .env file."""

from pathlib import Path

from dotenv import load_dotenv

load_dotenv(Path(__file__).parents[2] / ".env")
