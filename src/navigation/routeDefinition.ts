import type { ComponentType } from 'react';

export interface RouteDefinition {
  component: ComponentType;
  /** Opens over the tab bar instead of inside the current tab. */
  isFullScreen?: boolean;
}

/** One definition for each route of an area's parameter list. */
export type RouteDefinitions<ParamList> = Record<
  keyof ParamList,
  RouteDefinition
>;
