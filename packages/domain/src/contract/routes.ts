import { accountRoutes } from './account-routes.ts';
import { captureRoutes } from './capture-routes.ts';
import { documentRoutes } from './document-routes.ts';
import { syncRoutes } from './sync-routes.ts';

/** The HTTP contract. The API serves it, the app calls it and the OpenAPI document is made from it. */
export const routes = { ...accountRoutes, ...captureRoutes, ...documentRoutes, ...syncRoutes };
export type Routes = typeof routes;
export type RouteName = keyof Routes;
