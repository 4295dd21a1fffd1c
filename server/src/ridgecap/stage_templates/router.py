from fastapi import APIRouter

router = APIRouter(tags=["stage templates"])
