import type { HouseColors } from '../../../shared/ui';

// The first scheme is the house's default colours.
const COLOR_SCHEMES: Partial<HouseColors>[] = [
  {},
  { roof: '#8E8C86', walls: '#A8553F', garageDoor: '#ECE8DF', frontDoor: '#22344F' },
  { roof: '#2F4A5E', walls: '#ECE8DF', garageDoor: '#2F4A5E', frontDoor: '#D9A441' },
  { roof: '#7B3428', walls: '#E6DCC3', garageDoor: '#5C4638', frontDoor: '#2F4A3C' },
  { roof: '#1C1E22', walls: '#5B6068', garageDoor: '#A8672F', frontDoor: '#A8672F' },
  { roof: '#6F7B62', walls: '#C4C7CB', garageDoor: '#6F7B62', frontDoor: '#7B3428' },
];

/** Colours that tell the template at `index` in the list from its neighbours. */
export function getThumbnailColors(index: number): Partial<HouseColors> {
  return COLOR_SCHEMES[index % COLOR_SCHEMES.length] ?? {};
}
