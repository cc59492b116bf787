import type {
  BodySystem,
  Cofactor,
  ExposureKind,
  MealMethod,
  Severity,
  Symptom,
  Treatment,
} from '@alpha-gal/domain';

export const METHOD_LABELS: Record<MealMethod, string> = {
  text: 'Typed',
  voice: 'Voice',
  photo: 'Label',
  barcode: 'Barcode',
  menu: 'Menu',
};

export const BODY_SYSTEM_LABELS: Record<BodySystem, string> = {
  skin: 'Skin',
  digestive: 'Stomach',
  respiratory: 'Breathing and throat',
  circulatory: 'Heart and head',
};

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  hives: 'Hives',
  itching: 'Itching',
  flushing: 'Flushing',
  'face-swelling': 'Puffy face or eyes',
  'widespread-hives': 'Hives all over',
  'stomach-pain': 'Stomach pain',
  nausea: 'Nausea',
  vomiting: 'Vomiting',
  diarrhea: 'Diarrhea',
  'severe-stomach-pain': 'Severe stomach pain',
  'repeated-vomiting': 'Repeated vomiting or severe diarrhea',
  'runny-nose': 'Runny nose',
  'trouble-breathing': 'Trouble breathing, wheeze or cough',
  'throat-tightness': 'Tight throat',
  'tongue-swelling': 'Swollen tongue or lips',
  faintness: 'Faint or weak pulse',
  confusion: 'Confusion or sense of doom',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const TREATMENT_LABELS: Record<Treatment, string> = {
  epinephrine: 'Epinephrine',
  antihistamine: 'Antihistamine',
  inhaler: 'Inhaler',
  steroid: 'Steroid',
  'emergency-care': 'Emergency care',
};

export const COFACTOR_LABELS: Record<Cofactor, string> = {
  alcohol: 'Alcohol',
  exercise: 'Exercise',
  nsaid: 'Ibuprofen or other NSAID',
  illness: 'Illness',
  'tick-bite': 'Recent tick bite',
};

export const EXPOSURE_LABELS: Record<ExposureKind, string> = {
  medication: 'Medication dose',
  procedure: 'Procedure',
  fumes: 'Fumes',
  'tick-bite': 'Tick bite',
};
