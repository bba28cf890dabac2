from fastapi import APIRouter

router = APIRouter(tags=["image-sets"])
