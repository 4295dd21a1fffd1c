"""The photos that the files in `data/` refer to by name."""

from collections.abc import Callable

from dev.server.seed.photos import defects, exterior, rooms, structure
from dev.server.seed.photos.canvas import Camera, Canvas
from dev.server.seed.photos.palette import Palette

FRONT_CAMERA = Camera(7, 1.8, -16.8, horizon=0.63)
LEFT_CAMERA = Camera(-5.5, 1.9, -14.5, yaw=33, focal_length=1.17, horizon=0.65)
RIGHT_CAMERA = Camera(20, 1.9, -14, yaw=-35, focal_length=1.15, horizon=0.65)
CLOSE_CAMERA = Camera(-1.5, 1.7, -8, yaw=30, horizon=0.66)
HIGH_LEFT_CAMERA = Camera(-3, 5, -13, yaw=29, horizon=0.27)
HIGH_RIGHT_CAMERA = Camera(17, 4.5, -13.5, yaw=-28, horizon=0.3)

SCENES: dict[str, tuple[Callable[[Canvas, Palette], None], Camera]] = {
    "site": (lambda canvas, _: structure.draw_set_out(canvas), HIGH_LEFT_CAMERA),
    "formwork": (lambda canvas, _: structure.draw_formwork(canvas), HIGH_LEFT_CAMERA),
    "slab": (lambda canvas, _: structure.draw_poured_slab(canvas), HIGH_RIGHT_CAMERA),
    "wall_frames": (lambda canvas, _: structure.draw_wall_frames(canvas), RIGHT_CAMERA),
    "frame_left": (lambda canvas, _: structure.draw_frame(canvas), LEFT_CAMERA),
    "frame_close": (lambda canvas, _: structure.draw_frame(canvas), CLOSE_CAMERA),
    "roof_left": (exterior.draw_roofed_frame, LEFT_CAMERA),
    "roof_right": (exterior.draw_roofed_frame, RIGHT_CAMERA),
    "brickwork_left": (exterior.draw_brickwork, LEFT_CAMERA),
    "brickwork_right": (exterior.draw_brickwork, RIGHT_CAMERA),
    "brickwork_front": (exterior.draw_brickwork, FRONT_CAMERA),
    "brickwork_windows": (exterior.draw_brickwork, CLOSE_CAMERA),
    "lock_up": (exterior.draw_locked_house, FRONT_CAMERA),
    "finished_left": (exterior.draw_finished_house, LEFT_CAMERA),
    "finished_right": (exterior.draw_finished_house, RIGHT_CAMERA),
    "plaster": (rooms.draw_plaster, Camera(3.4, 1.4, -5.2, yaw=-12, focal_length=0.8)),
    "kitchen": (rooms.draw_kitchen, Camera(3.4, 1.5, -5, yaw=-6, focal_length=0.82, horizon=0.45)),
    "skirting": (defects.draw_paint_run, Camera(3.05, 0.5, -1.1, horizon=0.05)),
    "sliding_door": (defects.draw_sliding_door, Camera(3.4, 1.3, -4.4, yaw=-7, horizon=0.44)),
    "cracked_tile": (defects.draw_cracked_tile, Camera(2.7, 1.35, -1.3, yaw=12)),
    "tap": (defects.draw_dripping_tap, Camera(3.1, 1.35, -1.5, horizon=0.15)),
    "ceiling_stain": (defects.draw_ceiling_stain, Camera(1.3, 1.4, -3.2, horizon=1.05)),
    "wall_crack": (defects.draw_wall_crack, Camera(3, 1.7, -1.6, horizon=0.92)),
    "hot_water": (defects.draw_water_heater, Camera(2.2, 1.2, -3.8, yaw=13, horizon=0.42)),
}


def render_photo(scene_name: str, palette: Palette) -> bytes:
    draw_scene, camera = SCENES[scene_name]
    canvas = Canvas(camera, random_seed=f"{scene_name} {palette}")
    draw_scene(canvas, palette)
    return canvas.encode_image()
