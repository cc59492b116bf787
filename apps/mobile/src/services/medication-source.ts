import {
  type MedicationDetail,
  medicationDetailSchema,
  type MedicationSearchResponse,
  medicationSearchResponseSchema,
} from '@alpha-gal/api';
import type { AxiosInstance } from 'axios';

export type MedicationSource = {
  searchMedications(term: string, offset?: number): Promise<MedicationSearchResponse>;
  getIngredients(id: string): Promise<MedicationDetail>;
};

export function createBackendMedicationSource(http: AxiosInstance): MedicationSource {
  return {
    async searchMedications(term, offset) {
      const response = await http.get('/medications', { params: { term, offset } });
      return medicationSearchResponseSchema.parse(response.data);
    },
    async getIngredients(id) {
      const response = await http.get(`/medications/${encodeURIComponent(id)}`);
      return medicationDetailSchema.parse(response.data);
    },
  };
}
