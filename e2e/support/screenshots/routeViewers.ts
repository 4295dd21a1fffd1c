export const ROUTE_VIEWERS = {};
