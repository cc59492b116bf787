import type { WordClass } from './types.ts';

/** The words around the names of foods. */
export const PROSE_CLASSES: WordClass[] = [
  // Function words, and the prose of statements and footnotes
  {
    role: 'modifier',
    phrases: `
      actual, addition, additionally, advice, after, agriculture, all, allergic, allergy, also, although,
      amount, an, antibiotic, any, apparent, are, area, as, at, attention, availability, average, based, be,
      been, before, bioengineered, biotechnology, bold type, both, by, can, capital, care, caution, center,
      chemical, cholesterol free, coarsely, combination, composed, considered, consist, consisting,
      contained, content, contribute, customers, day, depending, derivatives of, dietarily, due, during,
      each, effort, else, engineered, equivalent, ever, every, except, farming, finely, first, five,
      following, for, form, found, four, freshly, from, full, fully, genetically, greater, handled,
      handling, harmless, has, have, highlighted, highly, hormone, if, in bold, incl, include, included,
      indicated, information, inside, insignificant, inspected, into, is, it, its, just, least, less,
      letters, lightly, listed, love, made, made of, made with love, make, making, manufactured,
      manufacturing, marked, may, mechanically, method, min, minimally, minimum, month, more, mostly,
      necessary, negligible, never, nine, non, none, not, note, nothing, nothing else, nte, obtained,
      occasional, occasionally, occur, occuring, occurring, of, one, only, order of predominance,
      originating, other, our, out, pack, packaged, packaging, packet, part, partially, partly, people, per,
      percent, pesticide, phenylketonurics, please, possible, possibly, pouch, present, prior, produced,
      proportion, protected, provide, providing, rbgh, rbst, recipe, remain, remove, removed, responsible,
      risk, roughly, sachet, same, season, see, semi, seven, shared, shared with, shown, significant, site,
      six, slightly, small amounts, some, someone, source, sourced, species, sufferer, suitable, supplies,
      taken, than, that, that contain, thats all, thats it, the, their, then, thereof, these, they, thinly,
      this, those, three, through, to, total, trivial, two, underlined, up, use, used, using, variable,
      vary, varying, very, volume, warning, was, we, weight, were, when, where, which, which contains, will,
      year, you, your,
      {amount of|source of} {fat|cholesterol|saturated fat|trans fat|calories}`,
  },
  // Advice and claims that hold the name of a trigger
  {
    role: 'note',
    phrases: `
      breast milk substitute, complete milk food, complete milk replacement, main milk source,
      not tested on animals`,
  },
  // Plant foods in French and Spanish that hold the name of a trigger
  {
    role: 'unrecognized',
    phrases: `
      jus concentre, pur jus,
      jus {d|dananas|de|dorange},
      beurre {damande|darachide|de cacahuete|de cacao|de karite},
      lait {damande|davoine|de coco|de riz|de soja},
      leche de {almendra|coco|soya}`,
  },
  // Units of recipes and declared quantities
  {
    role: 'modifier',
    phrases: `
      about, approximately, bag, billion, bottle, box, bunch, cfu, cup, dash, fl, g, gallon, gram, handful,
      heaping, inch, iu, jar, kg, lb, lbs, liter, litre, mcg, mg, million, ml, ounce, oz, package, pinch,
      pint, pound, ppm, quart, scoop, serving, splash, tablespoon, tbs, tbsp, teaspoon, tsp, x`,
  },
  // How a recipe prepares the ingredient before it
  {
    role: 'note',
    phrases: `
      as needed, beaten, boneless, chilled, chopped, cored, crumbled, crushed, cubed, cut, cut into,
      deveined, diced, divided, drained, for garnish, for serving, grated, halved, if desired, juiced,
      julienne, julienned, lukewarm, melted, minced, optional, packed tightly, peeled, pitted, quartered,
      rinsed, room temperature, seeded, seedless, shaved, shredded, sifted, skinless, sliced, slivered,
      softened, taste, thawed, to serve, toasted, torn, trimmed, warm, well, zested`,
  },
  // What an additive is for
  {
    role: 'note',
    phrases: `
      a dough conditioner, a gelling agent, a humectant, a stabilizer, a sweetener, a thickener,
      a thickening agent, acidifier, acidifying, acidity, acidulant, add, adjustment, agent, aid,
      an emulsifier, anti, anti foaming agent, anti sticking, anticake, anticaking, antifoam, antifoaming,
      antimicrobial, antimycotic, antioxidant, antisticking, bleaching, browning, buffer, bulking, caking,
      clarity, clumping, consistency, control, corrector, crispness, defoaming, discoloration, emulsifying,
      enhance, ensure, extend, finishing, firming, firmness, flavor protector, flow, flowing, foam, foaming,
      for color, formation, freshness, gelling, help, hydration, imparts, improve, inhibit, inhibitor,
      juiciness, keep, leavener, maintain, maintaining, moisture, mold, mycotic, oxidant, oxidation,
      pasteurization, polishing, preservation, preservative, preserve, prevent, prevention, promote,
      protect, protectant, protection, raising, reconstitute, reconstitution, reduce, regulating, regulator,
      relaxer, release, retain, retard, retention, scorching, sediment, separation, sequestrant, shelf life,
      smoothness, solubility, sourness, spoilage, stability, stabilization, stabilize, stabilizing,
      standardizing, sticking, struvite, sufficient, surface, sweetness, tartness, tenderness, texture,
      thickening, thickness, whiteness, whitening,
      {protect|preserve|maintain|retain|enhance|for|protect the} {flavor|flavour},
      preserve the {flavor|flavour}`,
  },
];
