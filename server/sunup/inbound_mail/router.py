from fastapi import APIRouter

router = APIRouter(tags=["inbound_mail"])
