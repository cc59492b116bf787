import { once } from 'es-toolkit';
import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Sends only the fields of the route's schema. A compiled schema does that several times faster on large menus. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const getCompiledSchema = once(() => z.compile(schema));
  return (body) => JSON.stringify(getCompiledSchema().parse(body));
};
