export { maintenanceMutations } from './application/maintenanceMutations';
export { AreaField } from './components/AreaField';
export { RequestStatusPill } from './components/RequestStatusPill';
export { MAX_REQUEST_PHOTO_COUNT } from './domain/requestSchemas';
export { isUnassigned, isUrgent } from './domain/requestStatus';
export { maintenanceScreens } from './routes';
export { CustomerRequestsScreen } from './screens/CustomerRequestsScreen';
export { MaintenanceScreen } from './screens/MaintenanceScreen';
export { default as maintenanceStrings } from './strings.en.json';
