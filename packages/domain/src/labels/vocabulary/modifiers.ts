import { combineWords } from './combine-words.ts';
import type { WordClass } from './types.ts';

/** Words that name no substance. An item made of these alone is never harmless. */
export const MODIFIER_CLASSES: WordClass[] = [
  // Forms that any substance can take
  {
    role: 'generic',
    phrases: `oil, olein, powder, extract, extractive, essence, juice, concentrate, isolate, hydrolysate, distillate, puree, paste, pulp, solid, blend, mix, mixture, medley, premix,
      acid, ester, wax, resin, gel, liquor, nectar, meal, mash, mass, emulsion, solution, infusion, reduction, preparation, derivative, product, substance, material, component,
      fraction, complex, spray, liqueur, starter, sour, jam, glycoside, oligosaccharide, chelate,
      shell, pomace, dispersion, replacement, supplement, dha, epa, omega`,
  },
  // Classes of additives
  {
    role: 'generic',
    phrases: `additive, emulsifier, stabilizer, stabiliser, thickener, humectant, sweetener, conditioner, dough conditioner, dough strengthener, dough improver, improver, enhancer, flavor enhancer,
      flavour enhancer, binder, carrier, filler, extender, excipient, coagulant, texturizer, tenderizer, nutrient, yeast nutrient, yeast food, enrichment, glazing, prebiotic,
      flour treatment, processing aid,
 ${combineWords('gelling, thickening, bulking, emulsifying, stabilizing, foaming, whipping, binding, clarifying, fining', 'agent')}`,
  },
  // Parts of plants, and shapes
  {
    role: 'modifier',
    phrases: `aril, bark, blossom, bud, bulb, cob, core, floret, flower, grass, head, hull, husk, kernel, leaf, leaves, nib, peel, petal, pod, pollen, rind, root, sap, shoot, spear, sprig, stalk, stem,
      tip, top, tree, tuber, vine, weed, zest, bit, block, button, chunk, crystal, cube, curl, dice, elbow, flake, fragment, granule, half, halves, layer,
      pearl, pellet, piece, portion, quarter, ribbon, ring, section, segment, sheet, shred, slice, sliver, stick, straw, string, strip, thread, tidbit, wedge, shaving, claw, sac, rhizome, calyx, calyces, flavedo, middlings, cell, cap, end, gem, sector, tendril, twist, hoop, disc, diamond, brick, bead, snowflake, link, coin, crinkle`,
  },
  // Processing
  {
    role: 'modifier',
    phrases: `acetylated, acidified, activated, active, added, aerated, aged, alkalized, anhydrous, autolysed, autolyzed, baked, baking, blanched, bleached, blended, boiled, bottled, brew, brewed, brewers,
      brewing, broken, bromated, brominated, browned, buffered, burnt, candied, canned, caramelised, caramelized, carbonated, charred, churned, clarified, colored, coloured, compressed, concentrated,
      condensed, cooked, cooking, cracked, crisped, crystalline, crystallised, crystallized, cultivated, cultured, deactivated, deboned, decaf, decaffeinated, defatted, degermed, degerminated, dehulled,
      dehydrated, deionized, demineralized, deodorized, derived, desiccated, dessicated, diluted, dissolved, distillation, distilled, dried, dry, dusted, dusting, dutch, dutched, electrolytic, emulsified,
      encapsulated, enriched, esterified, ethoxylated, evaporated, expeller, extracted, extruded, farmed, fermentation, fermented, filter, filtered, finished, fire, flaked, flame, flavored, flavoured,
      formed, fortified, fractionated, fractioned, freeze, frozen, frying, gelatinized, granular, granulated, grilled, grind, ground, grown, harvested, heat, homogenized, hulled, hydrated, hydrogenated,
      hydrolized, hydrolysed, hydrolyzed, hydroxylated, iced, inactivated, inactive, infused, instant, interesterified, invert, inverted, iodised, iodized, isolated, kibbled, kippered, lipolyzed, liquid, live,
      malted, mashed, micro, microcrystalline, microfiltered, microground, milled, mixed, modified, osmosis, oven, oxidized, packed, parboiled, pasteurised, pasteurized, pasturized, pearled, picked, pickled,
      pickling, polished, popped, popping, powdered, precooked, pregelatinized, prepared, preserved, press, pressed, prewashed, process, processed, processing, puffed, pulled, pulverized, pureed, purified,
      reconstituted, redistilled, reduced, refined, refiners, refinery, rehydrated, rendered, reverse, ripened, roast, roasted, rolled, rotisserie, salted, sauteed, scrambled, seared, seasoned, separated, shaped,
      shelled, skim, skimmed, smoked, soaked, soured, sparkling, spiced, split, sprayed, sprouted, squeezed, stabilized, standardized, steam, steamed, steeped, sterilized, stewed, stone, stoneground, strained,
      sugared, sulfured, sundried, sweetened, textured, texturized, thickened, treated, ultrafiltered, uht, washed, whipped, whipping, caught, raised, fed, tumbled, poached, germinated, enhanced, solar, pan, grill, chargrilled, broiled, charbroiled, braised, simmered, blackened, micron, deoiled, dewatered, expressed, stirred, shaken, improved, creaming, grating, melting, rising, enriching, culturing, essenced, chunked, nibbed, stemmed, deseeded, gutted, hulless, bolted, limed, irradiated, precipitated, phosphated, microencapsulated, micromilled, homogenised, unheated, sulphured, unsulfited, unsweet, crystalized, caffeinated, deproteinized, handpicked, handcrafted, pastured, misted, curled, loose, living, drinking, chewing, pop, amorphous, odorless, nonalcoholic, vapor, air, barrel, kettle, stir, folded, cleaned, fired, demineralised, crystalised, pearlized, portioned, comminuted, comminute, decorating, caramelizing, dissolving, char, flamebroiled, with attached skin, red skin, high fat, medium fat, pre, re, de,
      unblanched, unbleached, unbromated, uncooked, unenriched, unfiltered, unflavored, unhulled, unmodified, unpasteurized, unpeeled, unprocessed, unrefined, unroasted, unsalted, unsmoked,
      unsulfured, unsulphured, unsweetened, untreated, cured, cure, uncured, rubbed, injected, basted, marinated, brined`,
  },
  // Color, size, texture and taste
  {
    role: 'modifier',
    phrases: `amber, black, blonde, blue, bright, brown, clear, dark, gold, golden, gray, green, grey, light, pale, pink, purple, rainbow, red, ruby, silver, tricolor, white, yellow, pearlescent,
      baby, big, broad, colossal, fine, coarse, flat, giant, jumbo, large, little, long, medium, mini, miniature, petite, round, short, small, square, thick, thin, tiny, young, mature, old, new, ripe,
      acidic, aromatic, bitter, bittersweet, bold, chewy, chunky, cold, cool, creamy, crisp, crispy, crunchy, firm, hard, heavy, hot, juicy, lean, lite, mild, rich, robust, savory, savoury, semisweet,
      sharp, smoky, smooth, soft, spicy, sticky, sweet, tangy, tender, waxy, glutinous, zesty, soluble, insoluble, resistant, digestive, dietary, edible,
      nonfat, lowfat, fatty, saturated, unsaturated, monounsaturated, polyunsaturated, nutritive, nonnutritive, nutritional, aqueous, alkaline, alcoholic, caustic, boiling,
      ${combineWords('non, low, no, reduced, full, half', 'fat')}
      fat free, fat reduced, high oleic, mid oleic, oleic, high protein, red tart, skin on, with skin, bone in`,
  },
  // Grades, varieties and claims
  {
    role: 'modifier',
    phrases: `organic, organically, org, natural, naturally, artificial, artificially, imitation, synthetic, identical, certified, kosher, halal, pareve, passover, fair, trade, fairtrade, gmo, nongmo, rspo, usda,
      biodynamic, sustainable, sustainably, ethically, responsibly, rainforest alliance, artisan, assorted, best, brand, choice, classic, domestic, essential, extra, fancy, finest, food, fresh, genuine, gourmet,
      grade, heirloom, high, low, imported, local, native, original, plain, premium, proprietary, pure, purpose, quality, quick, raw, real, regular, select, selected, special, standard, strength, style, super,
      traditional, true, type, ultra, variety, virgin, vital, whole, wild, ancient, double, single, triple, multi, table, sea, rock, spring, artesian, mountain, ocean, farm, field, forest, garden, sun, steel,
      summer, winter, tropical, caster, confectioners, confectionery, sanding, blackstrap, spirit, bakers, free raised, free run, old fashioned, full spectrum, black strap, eco, wildcrafted, nonorganic, regenerative, paleo, keto, grainless, og, ip, diet, custom, supreme, superior, royal, simple, ready, complete, balanced, signature, homestyle, house, handmade, hand, crafted, seasonal, permitted, approved, specially, carefully, gently, slow, slowly, supersweet, superfine, refrigerated, unfortified, fresh pack, deep, jet, cage free, free range, free roaming, free flowing, free flow, grassfed, pasture, vegetarian fed, vegetarian diet,
      bell, bird eye, blackeye, blackeyed, eye, eyed, navy, northern, great, pinto, lima, snap, snow, turtle, russet, yukon, roma, san marzano, vidalia, iceberg, napa, nappa, savoy, brussels, hass,
      concord, thompson, montmorency, morello, bing, fuji, gala, granny smith, honeycrisp, delicious, bartlett, valencia, navel, seville, meyer, key, kaffir, alphonso, marion, zante, muscat, queen, king,
      anaheim, hatch, fresno, ghost, scorpion, tellicherry, arborio, carnaroli, calrose, marcona, manuka, star, tango, prickly, dragon, passion, holy, port, stout, picholine, nicoise, arbequina, amfissa, halkidiki, gaeta, cerignola, genovese, gravenstein, pink lady, mcintosh, jonagold, braeburn, anjou, bosc, cavendish, mission, calimyrna, smyrna, rainier, balaton, japonica, texmati, jasmati, wehani, red fife, beluga, puy, peruano, mayocoba, bengal, buttercup, kabocha, delicata, butterfly, amarillo, panca, piquante, aleppo, espelette, lacinato, heritage, marzano, maldon, roman, speckled, anasazi, fordhook, canary, redskin, manzano, borettane, bermuda, mammoth, dwarf, crimson, bramley, cripps, blenheim, kesar, gordal, datterino, trebbiano, venere, criollo, lowbush, tupelo, naga, jolokia, savina, florina, swimming, razor, littleneck, ahi, needle, confectionary, everything, authentic, homemade, exotic, specialty, hybrid, highest, smokey, minty, salty, piquant, semisoft, pdo, igp, dop, gf, gm, club, tonic, kashmiri, ceremonial, rustic, premier, freshwater, nocellara, largueta, cipolline, cipollini, mother, smokehouse, fluid, curly, velvet, argentinian, erucic, grained, glace, rbd, zero, fleur de sel, blanc,
      breakfast, deli, sushi, dipping`,
  },
  // Places of origin
  {
    role: 'modifier',
    phrases: `african, alaska, alaskan, american, arctic, argentina, asian, atlantic, australian, bavarian, belgian, brazilian, british, california, californian, canada, canadian, caribbean, celtic, ceylon,
      chilean, china, chinese, colombian, costa rica, ecuador, english, european, florida, france, french, georgia, german, greece, greek, gulf, hawaiian, himalayan, hungarian, idaho, india, indian, indonesia,
      indonesian, irish, italian, italy, jamaican, japan, japanese, jerusalem, kona, korean, louisiana, madagascan, madagascar, maine, mediterranean, mexican, mexico, michigan, modena, moroccan, norwegian,
      northwest, oregon, pacific, persian, peru, peruvian, philippine, saigon, scottish, siberian, sichuan, sicilian, spain, spanish, tahitian, texas, thai, thailand, turkish, tuscan,
      uk, us, usa, vermont, vietnam, vietnamese, virginia, washington, wisconsin, zealand, carolina, minnesota, ohio, new york, ny, state, maui, hawaii, sonoma, java, sumatra, sumatran, ethiopian, guatemalan, dominican, venezuela, ghana, tanzania, kenyan, provence, andean, australia, egyptian, israeli, dead sea, kerala, cajun, creole, southern, western, southwest, coast, river, desert, united states, united kingdom, eu, tennessee, kentucky, colorado, mississippi, appalachian, chesapeake, klamath, america, africa, belgium, colombia, portuguese, russian, crete, cornish, welsh, swedish, trinidad, tibet, tibetan, papua, pakistani, hunan, malabar, camargue, styrian, normandy, brittany, salvadorian, lebanese, szechuan, yucatan, baja, central, region, north, south, east, west, island, valley, origin, country`,
  },
  // Chemical prefixes and letters, as in "dl-alpha-tocopherol" and "vitamin K"
  {
    role: 'modifier',
    phrases: `a, b, c, d, e, k, l, s, u, aa, dl, alpha, beta, delta, gamma, apo, mono, di, tri, tetra, poly, ortho, meta, hexa, dibasic, tribasic, monobasic, monohydrate, dihydrate, chain, ii, iii, iv, ph, tm, n, m, carboxy, hydroxy, tripoly, tert, tertiary, gbi, mtcc, sp, ssp, strain, spore, usp, fcc, fcf, pentahydrate, heptahydrate, acetyl, diacetyl, methoxyl, hexameta, octyl, glucosyl, subsp, spp, var`,
  },
  // Function words, and the prose of statements and footnotes
  {
    role: 'modifier',
    phrases: `an, the, of, from, to, for, as, by, at, into, per, than, that, which, this, these, our, your, we, it, its, is, are, be, been, has, have, may, can, not, non, all, also, any, each, both, some, other,
      only, just, more, less, least, up, following, part, partially, partly, fully, highly, lightly, slightly, freshly, finely, thinly, roughly, coarsely, mechanically, minimally, semi, made, make, used, using, use,
      include, included, consist, consisting, composed, provide, supplies, based, source, sourced, produced, manufactured, packaged, handled, shared, occurring, occuring, present, content, amount, minimum, min, total,
      percent, vary, allergy, allergic, sufferer, see, bold type, in bold, antibiotic, hormone, rbst, rbgh, bioengineered, genetically, engineered, trivial, negligible, insignificant, significant, dietarily,
      occasional, caution, warning, phenylketonurics, suitable, one, two, three, four, five, seven, love, nothing else, thats all, thats it, packet, pack, pouch, sachet, center, that contain, found, contribute, additionally, made of, if, when, will, was, were, they, their, you, people, those, someone, customers, due, method, manufacturing, packaging, information, note, please, attention, advice, listed, shown, highlighted, underlined, proportion, varying, variable, depending, season, availability, weight, volume, equivalent, average, farming, agriculture, chemical, pesticide, ever, never, inside, occasionally, occur, although, care, taken, remove, removed, remain, every, effort, thereof, marked, capital, letters, protected, actual, addition, combination, mostly, very, greater, nte, apparent, making, providing, responsible, handling, biotechnology, possible, possibly, where, site, area, small amounts, shared with, derivatives of, risk, none, except, then, after, before, during, out, through, same, first, six, nine, full, nothing, else, made with love, inspected, obtained, originating, contained, indicated, order of predominance, necessary, considered, harmless, form, recipe, incl, prior, day, month, year, species,
      ${combineWords('amount of, source of', 'fat, cholesterol, saturated fat, trans fat, calories')}
      cholesterol free`,
  },
  // Units of recipes and declared quantities
  {
    role: 'modifier',
    phrases: `cup, tablespoon, teaspoon, tbsp, tbs, tsp, ounce, oz, fl, pound, lb, lbs, g, gram, kg, mg, mcg, ml, liter, litre, pint, quart, gallon, inch, pinch, dash, handful, bunch, jar, bottle, box, bag, package,
      scoop, splash, heaping, about, approximately, serving, iu, ppm, cfu, billion, million, x`,
  },
  // How a recipe prepares the ingredient before it
  {
    role: 'note',
    phrases: `beaten, chilled, chopped, cored, crumbled, crushed, cubed, cut, deveined, diced, divided, drained, grated, halved, juiced, julienned, melted, minced, optional, peeled, pitted, quartered, rinsed,
      seeded, shaved, shredded, sifted, sliced, slivered, softened, thawed, toasted, torn, trimmed, zested, warm, lukewarm, boneless, skinless, seedless, julienne, packed tightly, to serve, if desired, cut into, well, taste, as needed, room temperature, for garnish, for serving`,
  },
  // What an additive is for
  {
    role: 'note',
    phrases: `preservative, antioxidant, oxidant, acidulant, acidifier, acidity, regulator, agent, aid, anti, anticaking, anticake, caking, antifoam, antifoaming, foaming, foam, antimicrobial, mycotic, antimycotic, mold, inhibitor,
      sequestrant, buffer, firming, gelling, thickening, raising, bulking, emulsifying, stabilizing, bleaching, acidifying, flow, flowing, sticking, clumping, spoilage, oxidation, browning, separation, discoloration,
      freshness, tartness, sweetness, firmness, crispness, whiteness, moisture, texture, stability, retention, protectant, control, help, protect, preserve, prevent, maintain, promote, retain, retard, reduce, inhibit,
      enhance, ensure, improve, stabilize, keep, add, reconstitute, sufficient, shelf life, thickness, consistency, clarity, corrector, regulating, preservation, prevention, protection, whitening, polishing, release, anti sticking, antisticking, leavener, scorching, anti foaming agent, a thickening agent, a gelling agent, imparts, extend, relaxer, smoothness, tenderness, juiciness, solubility, stabilization, standardizing, reconstitution, pasteurization, hydration, defoaming, sourness, maintaining, adjustment, sediment, formation, struvite, finishing, surface, a sweetener, an emulsifier, a stabilizer, a thickener, a humectant, a dough conditioner,
      ${combineWords('protect, preserve, maintain, retain, enhance, for, protect the, preserve the', 'flavor, flavour')}
      flavor protector, for color`,
  },
];
