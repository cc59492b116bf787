import type { DrugCodeError } from '@alpha-gal/domain';

export const NDC_HINT =
  'The NDC has 10 or 11 digits, such as 12345-678-90. Look for it on the label or the pharmacy’s leaflet.';

export const CODE_ERROR_TEXTS: Record<DrugCodeError, { title: string; message: string }> = {
  pharmacy: {
    title: 'That’s the pharmacy’s own barcode',
    message: 'It isn’t an NDC, so it doesn’t tell us the product. Type the NDC instead.',
  },
  'check-digit': {
    title: 'That code doesn’t add up',
    message: 'A digit may be wrong or missing. Check it, or type the NDC.',
  },
  format: { title: 'That isn’t an NDC', message: 'Check the number and type it again.' },
};
