import { RefusalBody } from '@fba/core/api/refusals';
import type { Route } from '@fba/core/api/route';
import { routes } from '@fba/core/api/routes';
import { TIER_NAMES } from '@fba/core/rules/plans';
import type { JsonSchema, Type } from 'arktype';
import { PRODUCT_NAME } from '../product';
import { takesQuery } from './handlers';

/** What JSON Schema can't say, such as a check in code, is left to the server's refusal. */
const schemaOf = (shape: Type): JsonSchema =>
  shape.toJsonSchema({ dialect: null, fallback: ({ base }) => base });

const json = (schema: object): object => ({ content: { 'application/json': { schema } } });

function parameters(shape: Type | undefined, place: 'path' | 'query'): object[] {
  if (!shape) return [];
  const { properties = {}, required = [] } = schemaOf(shape) as JsonSchema.Object;
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operation(operationId: string, route: Route): object {
  const { summary, access, params, input, output } = route;
  const [query, body] = takesQuery(route) ? [input, undefined] : [undefined, input];
  return {
    operationId,
    summary,
    ...(access !== 'public' && {
      description: `Needs a session on the ${TIER_NAMES[access]} plan or above.`,
      security: [{ session: [] }],
    }),
    parameters: [...parameters(params, 'path'), ...parameters(query, 'query')],
    ...(body && { requestBody: { required: true, ...json(schemaOf(body)) } }),
    responses: {
      200: { description: 'Done', ...json(schemaOf(output)) },
      default: { description: 'Refused', ...json({ $ref: '#/components/schemas/Refusal' }) },
    },
  };
}

/** The route table as an OpenAPI 3.1 document. */
export function describeApi(publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[route.method.toLowerCase()] = operation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: PRODUCT_NAME, version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      schemas: { Refusal: schemaOf(RefusalBody) },
      securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}
