from fastapi import APIRouter

router = APIRouter()


@router.get("/health")
async def get_health() -> dict[str, str]:
    return {"status": "ok"}


@router.head("/health", status_code=204)
async def check_reachability() -> None:
    """Answer the app's connectivity probe."""
