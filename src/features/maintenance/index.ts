export { maintenanceScreens } from './routes';
export const maintenanceMutations = [];
export { default as maintenanceStrings } from './strings.en.json';
export const MaintenanceScreen = (): null => null;
export const CustomerRequestsScreen = (): null => null;
