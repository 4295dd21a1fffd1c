"""Draws the demo company's site photos, catalogue photos and signatures."""

from dev.server.seed.photos.palette import Palette
from dev.server.seed.photos.scenes import render_photo
from dev.server.seed.photos.signature import render_signature
from dev.server.seed.photos.textures import render_texture

__all__ = ["Palette", "render_photo", "render_signature", "render_texture"]
