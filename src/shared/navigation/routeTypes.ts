import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

type StaffTabName = 'Leads' | 'Quotes' | 'Jobs' | 'Maintenance' | 'More';
type CustomerTabName = 'Home' | 'Quotes' | 'Colours' | 'Progress' | 'Requests';
export type TabParams = Record<StaffTabName | CustomerTabName, undefined>;

declare global {
  namespace ReactNavigation {
    /** Each feature's `routes.ts` adds its own screens. */
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabParams> | undefined;
    }
  }
}

export type RouteName = keyof ReactNavigation.RootParamList;
export type RouteParams = { [Name in RouteName]: ReactNavigation.RootParamList[Name] };
export type RouteTarget = { [Name in RouteName]: { name: Name; params: RouteParams[Name] } }[RouteName];

export interface ScreenProps<Name extends RouteName> {
  route: { params: RouteParams[Name] };
}

/** The stack screens that a feature contributes. */
export type ScreenMap = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
