import type { RouteTarget } from './routes';

export function isSameRoute(
  route: { name: string; params?: object } | undefined,
  target: RouteTarget,
): boolean {
  return (
    route?.name === target.name && JSON.stringify(route.params) === JSON.stringify(target.params)
  );
}
