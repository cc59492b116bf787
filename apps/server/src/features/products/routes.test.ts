import { productRecordSchema } from '@alpha-gal/api';
import { CURATED_PRODUCTS } from '@alpha-gal/catalog';

import { createTestServer } from '../../../test/test-server.ts';

const { app, logLines } = await createTestServer();

test.each(['02177405', '2177405', '021000007745', '21000007745', '0021000007745', '00021000007745'])(
  'the barcode form %s finds the same product',
  async (value) => {
    const response = await app.inject(`/products/${value}`);

    expect(response.json()).toMatchObject({ gtin: '00021000007745', brand: 'Kraft' });
  },
);

test('every curated product is served under its own key', async () => {
  const responses = await Promise.all(CURATED_PRODUCTS.map(({ gtin }) => app.inject(`/products/${gtin}`)));

  expect(responses.map((response) => productRecordSchema.parse(response.json()))).toEqual(CURATED_PRODUCTS);
});

test('a valid barcode that the catalog lacks is not found', async () => {
  const response = await app.inject('/products/036000291452');

  expect(response.statusCode).toBe(404);
});

test('a wrong check digit is refused with that cause', async () => {
  const response = await app.inject('/products/036000291453');

  expect(response.statusCode).toBe(400);
  expect(response.json().error.message).toContain('wrong check digit');
});

test('the log holds no barcode', async () => {
  await app.inject('/products/036000291452');

  expect(logLines.join('')).toContain('/products/:gtin');
  expect(logLines.join('')).not.toContain('36000291452');
});
