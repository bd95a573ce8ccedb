import {
  applyDecorators,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  type ExecutionContext,
} from "@nestjs/common";
import {
  routes,
  successStatus,
  type RouteName,
  type RouteSpec,
} from "@yacht-charter/protocol";

const ROUTE = "route";

/** Binds a handler to its entry in the protocol's route table: method, path, access, input and status. */
export function Route(name: RouteName): MethodDecorator {
  const route: RouteSpec = routes[name];
  return applyDecorators(
    RequestMapping({ method: RequestMethod[route.method], path: route.path }),
    HttpCode(successStatus(route)),
    SetMetadata(ROUTE, route),
  );
}

export function routeOf(context: ExecutionContext): RouteSpec | undefined {
  return Reflect.getMetadata(ROUTE, context.getHandler()) as
    RouteSpec | undefined;
}
