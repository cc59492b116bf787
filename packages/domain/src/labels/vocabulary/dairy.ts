import type { WordClass } from './types.ts';

export const DAIRY_CLASSES: WordClass[] = [
  // Foods that have plant imitations, such as "vegan cheddar".
  {
    role: 'ingredient',
    key: 'dairy',
    acceptedQualifiers: ['dairy-free', 'dairy-animal'],
    phrases: `
      akkawi, appenzeller, asadero, asiago, bleu, bocconcini, boursin, brie, burrata, butter, buttercream,
      buttermilk, caciocavallo, caerphilly, cajeta, camembert, cantal, cheddar, cheese, cheesecake, cheesy,
      cheshire, chevre, chihuahua, colby, comte, cotija, cottage cheese, cream, cream cheese, crema,
      creme fraiche, dubliner, dulce de leche, edam, eggnog, emmental, emmentaler, emmenthal, feta, fontina,
      gelato, gloucester, gorgonzola, gouda, grana padano, graviera, gruyere, half and half, halloumi,
      havarti, ice cream, icecream, jarlsberg, kasseri, kefalotyri, kefir, labneh, lassi, limburger,
      maasdam, manchego, mascarpone, milk, milk chocolate, milkshake, mimolette, mizithra, montasio,
      monterey jack, morbier, mozzarella, muenster, munster, neufchatel, oaxaca, paneer, parm, parmesan,
      parmigiana, parmigiano, pecorino, pepper jack, pepperjack, provola, provolone, quark, queso, raclette,
      raita, reblochon, red leicester, reggiano, ricotta, romano, roquefort, scamorza, skyr, sour cream,
      stilton, stracciatella, swiss, taleggio, tilsit, tomme, tres leches, tzatziki, velveeta, wensleydale,
      white chocolate, yoghurt, yogourt, yogurt`,
  },
  {
    role: 'ingredient',
    key: 'dairy',
    phrases: `
      ayran, babeurre, beurre, boter, bufala, burro, buttered, butterfat, butteroil, butterreinfett, casein,
      caseinate, colostrum, cows not treated, creamery, curd, dahi, dairy, fed cows, formaggio, from cows,
      fromage, galacto oligosaccharide, galactooligosaccharide, ghee, joghurt, kaas, kase, khoa,
      lactalbumin, lactitol, lacto serum, lactoferrin, lactoglobulin, lactoperoxidase, lactosa, lactose,
      lactoserum, lactulose, lait, laitier, laitiere, latticini, leche, leite, maelk, magermilchpulver,
      malai, manchega, mantequilla, melk, melkpoeder, milch, milchpulver, milkfat, milky, mjolk, mleko,
      molke, molkenpulver, nata, natural and artificial butter, panna, permeate, queijo, recaldent, sahne,
      siero, smetana, sourcream, suero, sweetcream, treated cows, vollmilch, vollmilchpulver, weipoeder,
      whey, yaourt, yogur,
      {cow and|sheep and|goat and} {cow milk|sheep milk|goat milk|ewe milk},
      {cows|goats|sheeps|ewes|buffalo} {milk|cheese|butter|yogurt|mozzarella},
      {water buffalo|camel|yak} {milk|cheese|butter|yogurt|mozzarella}`,
  },
  // Cultures that are grown on milk, and then also used in plant yogurts.
  { role: 'ingredient', key: 'dairy-trace', phrases: '{yogurt|yoghurt|kefir} culture' },
  { role: 'ingredient', key: 'dairy-trace', phrases: 'milk traces' },
  // Foods whose usual recipe is dairy; a sub-list can show otherwise.
  {
    role: 'compound',
    replacedBy: 'recipe',
    key: 'dairy',
    acceptedQualifiers: ['dairy-free'],
    phrases: `
      alfredo, bearnaise, bechamel, brioche, buttercreme, butterscotch, buttery, cappuccino, carbonara,
      coffee whitener, creamed, creamer, creme, croissant, custard, flan, fondue, frappuccino, fudge,
      ganache, gratin, hollandaise, hot cocoa, korma, kreme, latte, mac and cheese, macchiato, nutella,
      peanut butter chip, peanut butter cup, pesto, quesadilla, ranch, scalloped, sherbet, shortbread,
      sundae, tiramisu, toffee, white chip,
      {coconut|almond|hemp} {yogurt|yoghurt},
      {almond|hazelnut|macadamia|rice|tofu} {cream|cheese|cream cheese|ice cream},
      {cashew|coconut|oat|soy|soya} {cream cheese|ice cream},
      {cheese|cheese and onion|cheese onion|butter} {flavor|flavour|flavored|flavoured} seasoning,
      {sour cream|sour cream and onion} {flavor|flavour|flavored|flavoured} seasoning`,
  },
];
