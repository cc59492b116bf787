/** Menu words that a label never uses, or uses in another sense. Model-labelled from US chain menus. */

/** Dishes that are beef or pork unless the word before them names another protein. */
// prettier-ignore
export const REPLACEABLE_MEAT_TERMS: Record<string, string[]> = {
  beef: [
    'burger', 'burgers', 'hamburger', 'hamburgers', 'steakburger', 'stackburger', 'butterburger', 'whopper',
    'whataburger', 'jumbo jack', 'patty melt', 'steak', 'steaks', 'philly',
  ],
  'beef,dairy': ['cheeseburger', 'cheeseburgers', 'cheesesteak', 'cheese steak', 'philly cheesesteak', 'cheese champ'],
  'unstated-meat': [
    'sausage', 'sausages', 'hot dog', 'hot dogs', 'corn dog', 'corn dogs', 'corn doggies', 'meatball',
    'meatballs', 'meatloaf', 'chili', 'chorizo',
  ],
};

// prettier-ignore
export const PLANT_PROTEINS = [
  'impossible', 'beyond', 'plant based', 'veggie', 'vegan', 'vegetarian', 'meatless', 'garden', 'bean',
  'portobello', 'cauliflower', 'tofu',
];

export const NON_MAMMAL_PROTEINS = ['turkey', 'chicken', 'salmon', 'tuna', 'ahi', 'swordfish', 'fish'];

/** Phrases by their comma-separated ingredient keys. */
// prettier-ignore
export const FIXED_TERMS: Record<string, string[]> = {
  beef: [
    'chicken fried steak', 'country fried steak', 'sirloin', 'ribeye', 'filet mignon', 'prime rib', 'brisket',
    'porterhouse', 't bone', 'carne asada', 'barbacoa', 'pot roast', 'reuben',
  ],
  pork: ['baconator', 'blt', 'carnitas', 'baby back', 'al pastor'],
  'mammal-meat': ['ribs', 'riblets'],
  'unstated-meat': ['au jus', 'cold cut', 'cold cuts', 'refried beans', 'cobb', 'gyro', 'meat lovers'],
  dairy: [
    'goat cheese', 'cream pie', 'coconut cream pie', 'cheesecake', 'cheesy', 'quesadilla', 'queso', 'alfredo',
    'milkshake', 'shake', 'sundae', 'custard', 'blizzard', 'frosty',
  ],
  gelatin: ['marshmallow', 'marshmallows'],
};

/** Phrases that hold a trigger's word and mean something else. */
// prettier-ignore
export const HARMLESS_TERMS = [
  'hamburger bun', 'burger bun', 'hot dog bun', 'burger sauce', 'steak fries', 'steak sauce', 'steak seasoning',
  'root beer', 'red bull', 'hush puppy', 'hush puppies', 'horsey sauce', 'apple butter', 'liquid butter',
  'peanut butter', 'cream soda', 'oat milk', 'almond milk', 'soy milk', 'coconut milk', 'sweet chili',
  'green chili', 'thai chili', 'chili lime', 'chili sauce', 'chili pepper', 'chili peppers', 'chili crisp',
  'chili garlic', 'chili flakes', 'bone in', 'buffalo', 'steak n shake', 'shake shack',
];
