import { API_PREFIX, type Route } from '@campus/domain/contract/route';
import { ROUTES, type RouteName } from '@campus/domain/contract/routes';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const BINARY = { type: 'string', format: 'binary' };
const FILE_FORM = {
  consumes: ['multipart/form-data'],
  body: { type: 'object', required: ['file'], properties: { file: BINARY } },
};
const JPEG_REPLY = { 200: { description: 'The photo', content: { 'image/jpeg': { schema: BINARY } } } };
const EMPTY_REPLY = { 204: { description: 'Done', type: 'null' } };

/** Must be registered before the routes that it describes. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Campus Safety', version: '1' },
      servers: [{ url: API_PREFIX }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const name = input.schema?.operationId as RouteName | undefined;
      if (!name) return { url: input.url, schema: { hide: true } };
      const route: Route = ROUTES[name];
      const { url, schema } = jsonSchemaTransform(input);
      const response = {
        ...(!route.response && (route.jpeg ? JPEG_REPLY : EMPTY_REPLY)),
        ...(schema.response as object),
      };
      return { url, schema: { ...schema, ...(route.upload && FILE_FORM), response } };
    },
  });
  app.get(`${API_PREFIX}/openapi.json`, () => app.swagger());
}
