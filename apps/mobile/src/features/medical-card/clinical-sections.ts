import type { DocumentSection } from '../medications/index.ts';

export const CONDITION_SUMMARY =
  'I have alpha-gal syndrome, an allergy to a sugar (galactose-α-1,3-galactose) in mammals and in products made from them. Injected products can cause anaphylaxis at once, and food usually after 2 to 6 hours.';

export const EMERGENCY_SECTION: DocumentSection = {
  title: 'In an emergency',
  lines: [
    'Give epinephrine for anaphylaxis without delay.',
    'Do not withhold life-saving treatment, such as antivenom. Be ready to treat a reaction.',
  ],
};

export const HIGH_RISK_SECTION: DocumentSection = {
  title: 'High-risk products',
  isList: true,
  lines: [
    'Cetuximab; also infliximab, abatacept and ustekinumab',
    'Gelatin plasma expanders, sponges and hemostats',
    'Vaccines with gelatin, such as MMR II, Varivax and RabAvert',
    'Heparin, above all at surgical doses',
    'Antivenom and other animal immune globulins',
    'Cow or pig heart valves, patches and mesh; gut sutures; bovine thrombin',
    'Pancreatic enzymes and desiccated thyroid',
  ],
};

export const PROCEDURE_SECTION: DocumentSection = {
  title: 'Ask before a procedure',
  isList: true,
  lines: [
    'Will heparin, gelatin, collagen or animal tissue be used? Is there an alternative?',
    'Can the pharmacy check each drug’s inactive ingredients by NDC?',
    'Do the surgeon, dentist and anesthesia team know about this allergy?',
    'Is epinephrine at hand, and will I be watched after a first dose?',
  ],
};
