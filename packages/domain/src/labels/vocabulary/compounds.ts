import type { WordClass } from './types.ts';

const COMPOUND = { role: 'compound', replacedBy: 'recipe', key: 'unlisted-compound' } as const;

/** Foods whose recipes vary, and often hold dairy, lard, meat or gelatin. Only a sub-list clears one. */
export const COMPOUND_CLASSES: WordClass[] = [
  // Sauces, spreads and mixes
  {
    ...COMPOUND,
    phrases: `
      adobo, aioli, baked beans, barbecue, barbeque, base, batter, battered, bbq, bisque, breaded, breader,
      breading, caesar, chimichurri, chowder, chutney, coated, coating, compound, condiment, covered,
      crusted, curry, dairy alternative, dip, dressing, filled, filling, fried, frosted, garnish, glaze,
      glazed, guacamole, gum base, gumbo, hummus, kimchi, margarine, marinade, marinara, marinara sauce,
      masala, meat tenderizer, mole, pate, predust, prefried, refried beans, roux, rub, sauce, seasoning,
      soup, spread, stew, stuffed, stuffing, tapenade, teriyaki, topped, topping, vinaigrette`,
  },
  // Bakery
  {
    ...COMPOUND,
    phrases: `
      bagel, baguette, biscotti, biscuit, bread, breadcrumb, breadstick, brownie, bun, burger bun, cake,
      ciabatta, cone, cookie, cornbread, cornflake, cracker, crackermeal, crepe, crouton, crumb, crumble,
      crust, cupcake, donut, dough, doughnut, filo, flatbread, focaccia, gingerbread, granola,
      hamburger bun, hot dog bun, ladyfinger, lavash, macaroon, muesli, muffin, naan, oreo, pancake, panko,
      pastry, phyllo, pie, pita, pizza, pretzel, puff, roll, scone, shortcake, sourdough, sponge, streusel,
      tart, tempura, toast, tortilla, wafer, waffle, wrap, wrapper`,
  },
  // Confectionery
  {
    ...COMPOUND,
    phrases: `
      apple crisp, ball, bar, beverage, bite, brittle, candy, caramel, cereal, chip, choc, choco, chocolate,
      chocolatey, chocolaty, cluster, cocktail, confection, confetti, couverture, crunch, decoration,
      dessert, drink, drizzle, drop, fondant, frappe, frosting, halva, horchata, icing, inclusion, jelly,
      jelly bean, lemon curd, lollipop, meringue, mocha, morsel, mousse, nonpareil, nougat, parfait,
      praline, pudding, punch, ripple, shake, smoothie, snack, sorbet, sprinkle, swirl, taffy, truffle,
      variegate`,
  },
  // Dishes
  {
    ...COMPOUND,
    phrases: `
      amaretti, animal cracker, bhaji, blintz, bruschetta, burrito, casserole, chicken stick,
      chicken tender, chow mein, cobbler, coleslaw, compote, cruller, dragee, dumpling, egg roll, eggroll,
      empanada, enchilada, enrobed, fajita, falafel, fish stick, fried rice, fries, frittata, fritter,
      gnocchi, grissini, gyoza, hash brown, hashbrown, hoagie, hotcake, houmous, lasagna, lasagne, lo mein,
      loaf, mashed potato, mochi, nacho, nugget, omelet, omelette, onion ring, pad thai, papadum, patty,
      pierogi, pilaf, poppadom, porridge, potsticker, quiche, quin, ramen, ravioli, risotto, salad, samosa,
      sandwich, scrambled egg, slaw, slider, spaetzle, spring roll, steak fries, steak sauce,
      steak seasoning, taco, tamale, tater tot, tortellini, trail mix, turkey stick, vegetable ghee,
      vegetable lard, vegetable suet, veloute, wonton,
      {burger|hamburger|sausage|hot dog} {sauce|seasoning|relish},
      {soy|soya|oat|cashew} {cream|yogurt|yoghurt|cheese},
      buffalo {sauce|hot sauce|wing|seasoning|style|flavor|flavored|chicken},
      turkey {bacon|ham|pepperoni|salami|pastrami},
      {salmon|tuna|fish|bean|impossible|beyond|garden} burger,
      {impossible|beyond} {sausage|meat|beef|meatball}`,
  },
];
