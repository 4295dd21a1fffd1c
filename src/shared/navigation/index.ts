export type { RouteName, RouteParams, RouteTarget, ScreenMap, ScreenProps, TabParams } from './routeTypes';
export { renderScreenLayout, StackNavigator } from './StackNavigator';
export { useAppNavigation, useOpenRoute } from './useAppNavigation';
