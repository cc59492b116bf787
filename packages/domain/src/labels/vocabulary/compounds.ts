import { combineWords } from './combine-words.ts';
import type { WordClass } from './types.ts';

const COMPOUND = { role: 'compound', replacedBy: 'recipe', key: 'unlisted-compound' } as const;

/** Foods whose recipes vary, and often hold dairy, lard, meat or gelatin. Only a sub-list clears one. */
export const COMPOUND_CLASSES: WordClass[] = [
  // Sauces, spreads and mixes
  {
    ...COMPOUND,
    phrases: `sauce, seasoning, dressing, marinade, base, dip, spread, margarine, vinaigrette, aioli, soup, stew, chowder, bisque, roux, rub
      filling, topping, coating, glaze, stuffing, batter, breading, garnish, compound, condiment, marinara, mole, gumbo, pate, refried beans, baked beans
 curry, masala, teriyaki, barbecue, barbeque, bbq, adobo, chutney, guacamole, hummus, kimchi, chimichurri, tapenade, caesar, marinara sauce, predust, breader, breaded, battered, fried, prefried, stuffed, filled, coated, covered, glazed, frosted, topped, crusted, gum base`,
  },
  // Bakery
  {
    ...COMPOUND,
    phrases: `bread, breadcrumb, crumb, crouton, dough, crust, pastry, pie, tart, cake, cupcake, cookie, biscuit, cracker, wafer, waffle, pancake, crepe
      brownie, muffin, scone, donut, doughnut, bagel, bun, roll, baguette, ciabatta, focaccia, flatbread, naan, pita, tortilla, wrap, wrapper, toast
      panko, crackermeal, sourdough, lavash, breadstick, gingerbread, shortcake, cornflake, tempura, oreo, macaroon, ladyfinger, phyllo, filo, puff, pretzel, cone, crumble, streusel, sponge, cornbread, biscotti, pizza, granola, muesli, hamburger bun, hot dog bun, burger bun`,
  },
  // Confectionery
  {
    ...COMPOUND,
    phrases: `chocolate, chocolatey, chocolaty, couverture, caramel, candy, confection, frosting, icing, fondant, nougat, praline, brittle, sprinkle, nonpareil
      swirl, variegate, ripple, inclusion, drizzle, cluster, crunch, bar, snack, drink, beverage, cocktail, punch, ball, bite, chip, drop, morsel, parfait, apple crisp, cereal, truffle, mocha, choco, choc, lollipop, taffy, halva, decoration, confetti, frappe, horchata, jelly, pudding, mousse, dessert, meringue, sorbet, smoothie, shake, jelly bean, lemon curd`,
  },
  // Dishes
  {
    ...COMPOUND,
    phrases: `salad, coleslaw, slaw, sandwich, taco, burrito, enchilada, tamale, dumpling, gyoza, wonton, ravioli, tortellini, lasagna, gnocchi, risotto, omelet, omelette
      scrambled egg, onion ring, fish stick, chicken tender, turkey stick, chicken stick, tater tot, pad thai, lo mein, chow mein, falafel, houmous, bhaji, mochi, loaf, dragee, grissini, papadum, poppadom, eggroll, bruschetta, amaretti, veloute, enrobed, quin, vegetable ghee, vegetable suet, vegetable lard, spaetzle, fajita, blintz, porridge, compote, hashbrown, hotcake, cruller, cobbler, slider, hoagie, trail mix, pilaf, quiche, frittata, nacho, potsticker, samosa, empanada, pierogi, lasagne, patty, nugget, fritter, fries, hash brown, mashed potato, casserole, ramen, egg roll, spring roll, fried rice, steak sauce, steak fries, steak seasoning
      animal cracker, buffalo
      ${combineWords('burger, hamburger, sausage, hot dog', 'sauce, seasoning, relish')}
      ${combineWords('soy, soya, oat, cashew', 'cream, yogurt, yoghurt, cheese')}
      ${combineWords('turkey', 'bacon, ham, pepperoni, salami, pastrami')}
      ${combineWords('salmon, tuna, fish, bean, impossible, beyond, garden', 'burger')}
      ${combineWords('impossible, beyond', 'sausage, meat, beef, meatball')}`,
  },
];
