import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParams, RouteTarget } from './routeTypes';

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}

/** For a destination that is computed as data. */
export function useOpenRoute(): (target: RouteTarget) => void {
  const navigation = useAppNavigation();
  return ({ name, params }) =>
    navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
}
