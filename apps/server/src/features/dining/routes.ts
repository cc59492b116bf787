import {
  chainListSchema,
  cityListSchema,
  citySearchRequestSchema,
  diningIdSchema,
  ingredientReferenceSchema,
  menuRequestSchema,
  menuResponseSchema,
  restaurantPageSchema,
  restaurantSchema,
  restaurantSearchRequestSchema,
} from '@alpha-gal/api';
import {
  BRANDS,
  INGREDIENTS,
  type Restaurant,
  searchCities,
  searchRestaurants,
  SOURCES,
} from '@alpha-gal/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { sendEncodedJson } from '../../http/encoded-json.ts';
import { createCityIndex, findRestaurant } from './queries.ts';
import { createResponseCache } from './response-cache.ts';
import { createRestaurantIndex } from './restaurant-index.ts';

export const diningRoutes: FastifyPluginCallbackZod<ServerDependencies> = (
  app,
  { database, clock },
  done,
) => {
  const responseCache = createResponseCache(database);

  async function getRestaurant(id: string): Promise<Restaurant> {
    const restaurant = await findRestaurant(database, id);
    if (!restaurant) throw new ApiError(404, 'not_found', `No restaurant has id ${id}`);
    return restaurant;
  }

  app.get(
    '/restaurants',
    { schema: { querystring: restaurantSearchRequestSchema, response: { 200: restaurantPageSchema } } },
    ({ query: { lat, lng, ...query } }) => {
      const center = lat === undefined || lng === undefined ? undefined : { lat, lng };
      return searchRestaurants({ ...query, center }, createRestaurantIndex(database));
    },
  );

  app.get(
    '/restaurants/:id',
    { schema: { params: z.object({ id: diningIdSchema }), response: { 200: restaurantSchema } } },
    ({ params }) => getRestaurant(params.id),
  );

  app.get('/chains', { schema: { response: { 200: chainListSchema } } }, async (_request, reply) =>
    sendEncodedJson(reply, await responseCache.getChainListJson()),
  );

  app.get(
    '/menuItems',
    { schema: { querystring: menuRequestSchema, response: { 200: menuResponseSchema } } },
    async ({ query: { restaurantId, chainKey = '' } }, reply) => {
      const key = restaurantId === undefined ? chainKey : (await getRestaurant(restaurantId)).chainKey;
      const json = await responseCache.findMenuJson(key, clock.getCurrentDate());
      if (!json) throw new ApiError(404, 'not_found', `No chain has key ${key}`);
      return sendEncodedJson(reply, json);
    },
  );

  app.get(
    '/cities',
    { schema: { querystring: citySearchRequestSchema, response: { 200: cityListSchema } } },
    async ({ query }) => ({ cities: await searchCities(query.term, createCityIndex(database)) }),
  );

  app.get('/ingredients', { schema: { response: { 200: ingredientReferenceSchema } } }, () => ({
    ingredients: INGREDIENTS.map((ingredient) => ({ ...ingredient, source: SOURCES[ingredient.sourceKey] })),
    brands: BRANDS,
  }));
  done();
};
