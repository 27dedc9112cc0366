"""Every router of the server: the `router` of each feature module whose name ends in router.py."""

from importlib import import_module
from pathlib import Path

from fastapi import APIRouter

ROUTERS: list[APIRouter] = [
    import_module(f"app.{module_path.parent.name}.{module_path.stem}").router
    for module_path in sorted(Path(__file__).parent.glob("*/*router.py"))
]
