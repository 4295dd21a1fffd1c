import type { HouseColors } from '../../../shared/ui';

const ROOF_COLORS = ['#3A4048', '#2F4A5E', '#7B3428', '#6F7B62', '#8E8C86'];
const WALL_COLORS = ['#C9B8A3', '#A8553F', '#ECE8DF', '#A9ABA8', '#5B6068', '#8A6F60', '#A9C0D1'];
const DOOR_COLORS = ['#A8672F', '#D9A441', '#22344F'];

/** Colours that tell one template's thumbnail from the next. They depend only on `templateId`, a UUID. */
export function getThumbnailColors(templateId: string): Partial<HouseColors> {
  // The list lengths are coprime, so one seed reaches every combination.
  const seed = parseInt(templateId.slice(-6), 16);
  const roof = ROOF_COLORS[seed % ROOF_COLORS.length];
  return {
    roof,
    garageDoor: roof,
    walls: WALL_COLORS[seed % WALL_COLORS.length],
    frontDoor: DOOR_COLORS[seed % DOOR_COLORS.length],
  };
}
