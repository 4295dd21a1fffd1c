import type { Schemas } from '../../api';
import type { ColorScheme } from '../theme/ThemeProvider';

export type HousePart = Schemas['HousePart'];
export type HouseColors = Record<HousePart, string>;

export const DEFAULT_HOUSE_COLORS: HouseColors = {
  roof: '#3A4048',
  walls: '#C9B8A3',
  windows: '#262B33',
  portico: '#F4F1EA',
  frontDoor: '#A8672F',
  garageDoor: '#4A515B',
  driveway: '#DDDFE3',
};

export const MATERIAL_COLORS = {
  slab: '#A9AFB8',
  stud: '#C8975A',
  truss: '#B07F42',
  trunk: '#8B7560',
  handle: '#1F2937',
  highlight: '#FFFFFF',
  shadow: '#000000',
};

const DAY_SCENERY = {
  skyTop: '#CFE3FB',
  skyBottom: '#F4F8FD',
  cloud: '#FFFFFF',
  hill: '#DCE9E2',
  soil: '#DCC9AC',
  lawn: '#B5D3A7',
  foliage: '#7FA98A',
  foliageLight: '#96BD9D',
  shrub: '#5E9470',
  shrubLight: '#7BAE84',
  glass: '#BFDDF3',
};

export type Scenery = typeof DAY_SCENERY;

export const SCENERIES: Record<ColorScheme, Scenery> = {
  light: DAY_SCENERY,
  dark: {
    skyTop: '#1A2450',
    skyBottom: '#3B4677',
    cloud: '#3A4470',
    hill: '#26384A',
    soil: '#9C8D75',
    lawn: '#4F7355',
    foliage: '#2F5A47',
    foliageLight: '#3C6D55',
    shrub: '#2F5A47',
    shrubLight: '#3C6D55',
    glass: '#FCD77F',
  },
};
