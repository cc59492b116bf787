import type { WordClass } from './types.ts';

/** A plant can be the origin of the next word, as in "pea protein" or "lemon flavor". */
const PLANT = { role: 'ingredient', key: 'plant', qualifiers: ['plant'] } satisfies Partial<WordClass>;

export const PLANT_CLASSES: WordClass[] = [
  // Fruits
  {
    ...PLANT,
    phrases: `fruit, berry, acai, acerola, amla, apple, apricot, aronia, avocado, banana, baobab, barberry, bergamot, bilberry,
      blackberry, blackcurrant, blueberry, boysenberry, breadfruit, calamansi, camu, cantaloupe, cherimoya, cherry, chokeberry, citron, citrus,
      clementine, coconut, coffeeberry, coffeefruit, cranberry, cupuacu, currant, date, dragonfruit, durian, elderberry, fig, goji, goldenberry,
      gooseberry, grape, grapefruit, guanabana, guava, hawthorn, honeydew, huckleberry, jackfruit, jujube, kiwi, kiwifruit, kumquat, lemon, lime,
      lingonberry, litchi, loganberry, longan, loquat, lucuma, lychee, macapuno, mamey, mandarin, mango, mangosteen, maqui, marionberry, mayhaw,
      melon, monk fruit, monkfruit, luo han guo, lo han guo, lo han, mulberry, muscadine, nectarine, noni, olive, orange, papaya, passion fruit, passionfruit, peach, pear,
      persimmon, physalis, pineapple, pitaya, plantain, plum, pomegranate, pomelo, prune, quince, raisin, rambutan, raspberry, redcurrant,
      rhubarb, rosehip, rose hip, schisandra, sea buckthorn, soursop, starfruit, strawberry, sudachi, sultana, superfruit, tamarind, tangerine, ume,
      watermelon, wildberry, wolfberry, yumberry, yuzu, kalamata, calamata, manzanilla, castelvetrano, medjool, deglet noor, maraschino, tart cherry, tart apple, tart montmorency, tart red, tamarindo, ananas, superfood, pluot, feijoa, jabuticaba, saskatoon, cloudberry, haskap, tayberry, damson, tamarillo, huito, pie cherry, jamun, sapote, salak, bignay, medlar, sloe, rowan, muskmelon, cassis, satsuma, garcinia, cambogia`,
  },
  // Vegetables, roots and seaweeds
  {
    ...PLANT,
    phrases: `vegetable, veggie, veg, plant, alfalfa, aloe, aloe vera, arrowroot, artichoke, arugula, asparagus, aubergine, bamboo, beet, beetroot,
      bok choy, pak choi, choy, broccoli, broccolini, broccoli rabe, burdock, butternut, cabbage, cactus, carrot, cassava, cauliflower, celeriac, celery,
      chard, chayote, chicory, collard, cornichon, courgette, cress, cucumber, daikon, dandelion, eggplant, endive, escarole, frisee, garlic,
      gherkin, gourd, greens blend, horseradish, jicama, kale, kohlrabi, komatsuna, konjac, leek, lettuce, lolla rosa, lollo rossa, lolla rossa, lollo rosso,
      lotus, maca, mache, manioc, microgreen, mirepoix, mizuna, moringa, nopal, nopales, okra, onion, parsnip, potato, pumpkin, radicchio, radish,
      rapini, rocket, romaine, rutabaga, scallion, escallion, shallot, sorrel, spinach, sprout, squash, sunchoke, swede, sweetcorn, taro, tatsoi,
      tomatillo, tomato, turnip, ube, wasabi, watercress, wheatgrass, yacon, yam, yuca, yucca, zucchini, mixed greens, swiss chard, arrow root, kalette, salsify, samphire, malanga, cocoyam, batata, gai lan, callaloo, pacaya, kuzu, kudzu, konnyaku, nopalito, romanesco, cardoon, porphyra, gracilaria, sea lettuce, cocktail onion, purslane, shungiku, fiddlehead, ramp, water chestnut, salad onion, salad greens,
      seaweed, algae, algal, arame, chlorella, dulse, hijiki, kelp, kombu, laver, nori, spirulina, wakame`,
  },
  // Peppers
  {
    ...PLANT,
    phrases: `pepper, aji, ancho, arbol, chile de arbol, bhut jolokia, capsicum, cascabel, cayenne, chile, chili, chilies, chilli, chillies, chipotle,
      cubanelle, gochugaru, guajillo, habanero, jalapeno, morita, pasilla, peperoncini, pepperoncini, pequin, piquin, peri peri, pimento, pimiento, piquillo,
      poblano, rocoto, scotch bonnet, serrano, shishito, tabasco`,
  },
  // Legumes
  {
    ...PLANT,
    phrases: `legume, adzuki, azuki, bean, borlotti, cannellini, chana, chick pea, chickpea, dal, edamame, faba, fava, flageolet, garbanzo, gram flour,
      haricot, lentil, lupin, lupine, lupini, matpe, moong, mung, pea, soy, soya, soyabean, soybean, soynut, urad, aduki, ceci, black gram, bengal gram, toor, masoor, okara, tofu, tempeh`,
  },
  // Grains
  {
    ...PLANT,
    phrases: `grain, multigrain, wholegrain, amaranth, barley, basmati, buckwheat, bulgar, bulgur, corn, durum, einkorn, emmer, farro, fonio, freekeh,
      gluten, hominy, kamut, kaniwa, khorasan, maize, malt, millet, oat, quinoa, rice, rye, seitan, sorghum, spelt, teff, triticale, wheat, wholewheat, wheatberry, cereal grain, cereals containing gluten, wheatflake, milo, malted cereal`,
  },
  // Nuts and seeds
  {
    ...PLANT,
    phrases: `nut, tree nut, treenut, acorn, almond, brazil nut, candlenut, cashew, cashewnut, chestnut, filbert, groundnut, hazelnut, macadamia, nutmeat,
      peanut, pecan, pignoli, pignolia, pine nut, pinenut, pistachio, tigernut, tiger nut, walnut,
      seed, canola, castor, chia, cotton, cottonseed, flax, flaxseed, grapeseed, hemp, hempseed, illipe, kokum, linseed, nigella, palm, pepita, poppy, poppyseed, psyllium,
      rape, rapeseed, sacha inchi, safflower, saviseed, sesame, shea, sheanut, sunflower, cacao, cocoa, carob, brazil, baru, pili, salba, salvia hispanica, camelina, babassu, murumuru, sal fat, mango kernel, mungbean, theobroma, hazel, jojoba, ramon, sesamum indicum, cocos nucifera, breadnut, beechnut`,
  },
  // Herbs and spices
  {
    ...PLANT,
    curing: 'seasoning',
    phrases: `herb, herbal, spice, achiote, ajwain, allspice, anise, aniseed, asafetida, asafoetida, basil, bay, bayleaf, caper, caperberry, caraway, cardamom,
      cardamon, carom, cassia, chervil, chive, cilantro, cinnamon, clove, comino, coriander, culantro, cumin, curcuma, dill, dillweed, epazote, fennel, fenugreek,
      galangal, ginger, juniper, kalonji, laurel, lemongrass, licorice, liquorice, lovage, mace, marjoram, mint, mustard, nutmeg, oregano, pandan, paprika,
      parsley, peppercorn, peppermint, perilla, rosemary, saffron, sage, shiso, spearmint, sumac, tarragon, thyme, tumeric, turmeric, vanilla, wintergreen,
      curry powder, curry leaf, curry leaves, garam masala, herbes de provence, zaatar, herbs de provence, pumpkin pie spice, apple pie spice, curry spice, italian seasoning, ras el hanout, mahlab, amchur, berbere, cubeb, togarashi, sansho, grains of paradise, origanum, cinnamomum, winter savory, summer savory`,
  },
  // Teas, flowers and botanicals
  {
    ...PLANT,
    phrases: `coffee, espresso, arabica, robusta, tea, assam, chai, darjeeling, earl grey, matcha, oolong, pekoe, sencha, rooibos, honeybush, yerba mate, guayusa, guarana,
      kola, coca, ashwagandha, astragalus, botanical, calendula, camellia, camomile, chamomile, chrysanthemum, clover, cornflower, echinacea, elder, elderflower, eleuthero,
      eucalyptus, gardenia, gentian, ginkgo, ginseng, panax, gotu kola, hibiscus, honeysuckle, hop, jasmine, lavender, lemon balm, lily, linden, marigold, myrtle, nettle,
      passionflower, peony, quillaia, quillaja, rhodiola, rose, sarsaparilla, sassafras, tulsi, valerian, verbena, violet, wildflower, sinensis, purpurea, angustifolia, officinalis, vulgaris, barbadensis, lycium, barbarum, saponaria, soapwort, senna, damiana, mate, puerh, pu erh, yarrow, borage, mallow, meadowsweet, slippery elm, catnip, chickweed, hyssop, angelica, cinchona, wormwood, kava, yaupon, lapsang, souchong, tilia, malva, melissa, speedwell, osmanthus, aloysia, mesona, stinging nettle, lepidium meyenii, morus alba, punica granatum, sativa, annuum, wasabia, tuber aestivum, tuber melanosporum`,
  },
  // Trees and their smoke
  {
    ...PLANT,
    curing: 'seasoning',
    phrases:
      'maple, smoke, alder, alderwood, applewood, beech, beechwood, birch, cedar, fruitwood, hardwood, hickory, mesquite, oak, pine, spruce, wood',
  },
];
