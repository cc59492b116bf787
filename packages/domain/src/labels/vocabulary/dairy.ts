import { combineWords } from './combine-words.ts';
import type { WordClass } from './types.ts';

export const DAIRY_CLASSES: WordClass[] = [
  // Foods that have plant imitations, such as "vegan cheddar".
  {
    role: 'ingredient',
    key: 'dairy',
    acceptedQualifiers: ['dairy-free', 'dairy-animal'],
    phrases: `milk, cream, butter, cheese, yogurt, yoghurt, yogourt, kefir, buttermilk, sour cream, cream cheese, ice cream, icecream
      half and half, creme fraiche, crema, milk chocolate, white chocolate, milkshake, buttercream, cheesecake, gelato, eggnog, cheesy
      cheddar, mozzarella, parmesan, parmigiano, reggiano, parm, romano, pecorino, asiago, provolone, ricotta, mascarpone, feta, gouda, edam
      brie, camembert, gruyere, emmental, emmentaler, emmenthal, gorgonzola, roquefort, stilton, havarti, muenster, munster, colby, fontina, manchego
      monterey jack, pepper jack, pepperjack, cotija, queso, asadero, paneer, halloumi, burrata, neufchatel, grana padano, chevre, comte, taleggio
      swiss, cottage cheese, reblochon, raclette, wensleydale, red leicester, boursin, bocconcini, provola, velveeta, bleu, maasdam, dubliner, gloucester, cheshire, caerphilly, limburger, tilsit, appenzeller, cantal, mimolette, morbier, tomme, montasio, scamorza, stracciatella, caciocavallo, kefalotyri, graviera, akkawi, oaxaca, chihuahua, parmigiana, mizithra, kasseri, jarlsberg, quark, skyr, labneh, lassi, raita, tzatziki, dulce de leche, cajeta, tres leches`,
  },
  {
    role: 'ingredient',
    key: 'dairy',
    phrases: `dairy, whey, casein, caseinate, lactose, lactalbumin, lactoglobulin, lactoferrin, lactoperoxidase, lactitol, lactulose, colostrum
      curd, ghee, milkfat, butterfat, butteroil, sweetcream, buttered, creamery, khoa, recaldent, galactooligosaccharide, galacto oligosaccharide
      ${combineWords('cow and, sheep and, goat and', 'cow milk, sheep milk, goat milk, ewe milk')}
      natural and artificial butter, permeate, lacto serum, bufala, manchega, sourcream, malai, dahi, smetana, ayran, milky, from cows, cows not treated, treated cows, fed cows
      ${combineWords('cows, goats, sheeps, ewes, buffalo, water buffalo, camel, yak', 'milk, cheese, butter, yogurt, mozzarella')}
      lait, laitier, laitiere, lactoserum, beurre, babeurre, fromage, yaourt, leche, mantequilla, suero, lactosa, milch, vollmilch
      vollmilchpulver, magermilchpulver, milchpulver, sahne, molke, kase, melk, kaas, burro, formaggio, leite, queijo, latticini, panna, siero, nata, mjolk, mleko, maelk, melkpoeder, weipoeder, boter, molkenpulver, butterreinfett, joghurt, yogur`,
  },
  // Cultures that are grown on milk, and then also used in plant yogurts.
  { role: 'ingredient', key: 'dairy-trace', phrases: combineWords('yogurt, yoghurt, kefir', 'culture') },
  // Foods whose usual recipe is dairy; a sub-list can show otherwise.
  {
    role: 'compound',
    replacedBy: 'recipe',
    key: 'dairy',
    acceptedQualifiers: ['dairy-free'],
    phrases: `creme, kreme, buttercreme, creamed, buttery, frappuccino, korma, creamer, custard, alfredo, bechamel, hollandaise, bearnaise, carbonara, ranch, ganache, toffee, butterscotch, fudge, latte
      cappuccino, macchiato, sherbet, sundae, flan, tiramisu, shortbread, brioche, croissant, quesadilla, gratin, pesto, nutella, peanut butter cup, peanut butter chip, white chip, hot cocoa, coffee whitener, scalloped, fondue, mac and cheese,
      ${combineWords('coconut, almond, hemp', 'yogurt, yoghurt')}
      ${combineWords('cheese, cheese and onion, cheese onion, sour cream, sour cream and onion, butter', 'flavor seasoning, flavour seasoning, flavored seasoning, flavoured seasoning')}`,
  },
];
