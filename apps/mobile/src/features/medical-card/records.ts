import { z } from 'zod';

import { defineSetting, useAppSelector } from '../../store/index.ts';

export const MAX_NAME_LENGTH = 80;
export const MAX_ALLERGIES_LENGTH = 500;
export const MAX_PHONE_LENGTH = 24;

/** An empty string is a field that the user has not filled in. */
const medicalDetailsSchema = z.object({
  fullName: z.string().max(MAX_NAME_LENGTH),
  otherAllergies: z.string().max(MAX_ALLERGIES_LENGTH),
  contactName: z.string().max(MAX_NAME_LENGTH),
  contactPhone: z.string().max(MAX_PHONE_LENGTH),
});
export type MedicalDetails = z.infer<typeof medicalDetailsSchema>;

const EMPTY_DETAILS: MedicalDetails = { fullName: '', otherAllergies: '', contactName: '', contactPhone: '' };

export const medicalDetails = defineSetting({
  name: 'medical-details',
  label: 'your medical card’s details',
  schema: medicalDetailsSchema,
});

export function useMedicalDetails(): MedicalDetails {
  return useAppSelector(medicalDetails.select) ?? EMPTY_DETAILS;
}
