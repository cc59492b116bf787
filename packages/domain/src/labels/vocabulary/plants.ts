import type { WordClass } from './types.ts';

/** A plant can be the origin of the next word, as in "pea protein" or "lemon flavor". */
const PLANT = { role: 'ingredient', key: 'plant', qualifiers: ['plant'] } satisfies Partial<WordClass>;

export const PLANT_CLASSES: WordClass[] = [
  // Fruits
  {
    ...PLANT,
    phrases: `
      acai, acerola, amla, ananas, apple, apricot, aronia, avocado, banana, baobab, barberry, bergamot,
      berry, bignay, bilberry, blackberry, blackcurrant, blueberry, boysenberry, breadfruit, calamansi,
      calamata, cambogia, camu, cantaloupe, cassis, castelvetrano, cherimoya, cherry, chokeberry, citron,
      citrus, clementine, cloudberry, coconut, coffeeberry, coffeefruit, cranberry, cupuacu, currant,
      damson, date, deglet noor, dragonfruit, durian, elderberry, feijoa, fig, fruit, garcinia, goji,
      goldenberry, gooseberry, grape, grapefruit, guanabana, guava, haskap, hawthorn, honeydew, huckleberry,
      huito, jabuticaba, jackfruit, jamun, jujube, kalamata, kiwi, kiwifruit, kumquat, lemon, lime,
      lingonberry, litchi, lo han, lo han guo, loganberry, longan, loquat, lucuma, luo han guo, lychee,
      macapuno, mamey, mandarin, mango, mangosteen, manzanilla, maqui, maraschino, marionberry, mayhaw,
      medjool, medlar, melon, monk fruit, monkfruit, mulberry, muscadine, muskmelon, nectarine, noni, olive,
      orange, papaya, passion fruit, passionfruit, peach, pear, persimmon, physalis, pie cherry, pineapple,
      pitaya, plantain, plum, pluot, pomegranate, pomelo, prune, quince, raisin, rambutan, raspberry,
      redcurrant, rhubarb, rose hip, rosehip, rowan, salak, sapote, saskatoon, satsuma, schisandra,
      sea buckthorn, sloe, soursop, starfruit, strawberry, sudachi, sultana, superfood, superfruit,
      tamarillo, tamarind, tamarindo, tangerine, tart apple, tart cherry, tart montmorency, tart red,
      tayberry, ume, watermelon, wildberry, wolfberry, yumberry, yuzu`,
  },
  // Vegetables, roots and seaweeds
  {
    ...PLANT,
    phrases: `
      alfalfa, algae, algal, aloe, aloe vera, arame, arrow root, arrowroot, artichoke, arugula, asparagus,
      aubergine, bamboo, batata, beet, beetroot, bok choy, broccoli, broccoli rabe, broccolini, burdock,
      butternut, cabbage, cactus, callaloo, cardoon, carrot, cassava, cauliflower, celeriac, celery, chard,
      chayote, chicory, chlorella, choy, cocktail onion, cocoyam, collard, cornichon, courgette, cress,
      cucumber, daikon, dandelion, dulse, eggplant, endive, escallion, escarole, fiddlehead, frisee,
      gai lan, garlic, gherkin, gourd, gracilaria, greens blend, hijiki, horseradish, jicama, kale, kalette,
      kelp, kohlrabi, komatsuna, kombu, konjac, konnyaku, kudzu, kuzu, laver, leek, lettuce, lolla rosa,
      lolla rossa, lollo rossa, lollo rosso, lotus, maca, mache, malanga, manioc, microgreen, mirepoix,
      mixed greens, mizuna, moringa, nopal, nopales, nopalito, nori, okra, onion, pacaya, pak choi, parsnip,
      plant, porphyra, potato, pumpkin, purslane, radicchio, radish, ramp, rapini, rocket, romaine,
      romanesco, rutabaga, salad greens, salad onion, salsify, samphire, scallion, sea lettuce, seaweed,
      shallot, shungiku, sorrel, spinach, spirulina, sprout, squash, sunchoke, swede, sweetcorn,
      swiss chard, taro, tatsoi, tomatillo, tomato, turnip, ube, veg, vegetable, veggie, wakame, wasabi,
      water chestnut, watercress, wheatgrass, yacon, yam, yuca, yucca, zucchini`,
  },
  // Peppers
  {
    ...PLANT,
    phrases: `
      aji, ancho, arbol, bhut jolokia, capsicum, cascabel, cayenne, chile, chile de arbol, chili, chilies,
      chilli, chillies, chipotle, cubanelle, gochugaru, guajillo, habanero, jalapeno, morita, pasilla,
      peperoncini, pepper, pepperoncini, pequin, peri peri, pimento, pimiento, piquillo, piquin, poblano,
      rocoto, scotch bonnet, serrano, shishito, tabasco`,
  },
  // Legumes
  {
    ...PLANT,
    phrases: `
      aduki, adzuki, azuki, bean, bengal gram, black gram, borlotti, cannellini, ceci, chana, chick pea,
      chickpea, dal, edamame, faba, fava, flageolet, garbanzo, gram flour, haricot, legume, lentil, lupin,
      lupine, lupini, masoor, matpe, moong, mung, okara, pea, soy, soya, soyabean, soybean, soynut, tempeh,
      tofu, toor, urad, vegetable protein`,
  },
  // Grains
  {
    ...PLANT,
    phrases: `
      amaranth, barley, basmati, buckwheat, bulgar, bulgur, cereal grain, cereals containing gluten, corn,
      durum, einkorn, emmer, farro, fonio, freekeh, gluten, grain, hominy, kamut, kaniwa, khorasan, maize,
      malt, malted cereal, millet, milo, multigrain, oat, quinoa, rice, rye, seitan, sorghum, spelt, teff,
      triticale, wheat, wheatberry, wheatflake, wholegrain, wholewheat`,
  },
  // Nuts and seeds
  {
    ...PLANT,
    phrases: `
      acorn, almond, babassu, baru, beechnut, brazil, brazil nut, breadnut, cacao, camelina, candlenut,
      canola, carob, cashew, cashewnut, castor, chestnut, chia, cocoa, cocos nucifera, cotton, cottonseed,
      filbert, flax, flaxseed, grapeseed, groundnut, hazel, hazelnut, hemp, hempseed, illipe, jojoba, kokum,
      linseed, macadamia, mango kernel, mungbean, murumuru, nigella, nut, nutmeat, palm, peanut, pecan,
      pepita, pignoli, pignolia, pili, pine nut, pinenut, pistachio, poppy, poppyseed, psyllium, ramon,
      rape, rapeseed, sacha inchi, safflower, sal fat, salba, salvia hispanica, saviseed, seed, sesame,
      sesamum indicum, shea, sheanut, sunflower, theobroma, tiger nut, tigernut, tree nut, treenut, walnut`,
  },
  // Herbs and spices
  {
    ...PLANT,
    curing: 'seasoning',
    phrases: `
      achiote, ajwain, allspice, amchur, anise, aniseed, apple pie spice, asafetida, asafoetida, basil, bay,
      bayleaf, berbere, caper, caperberry, caraway, cardamom, cardamon, carom, cassia, chervil, chive,
      cilantro, cinnamomum, cinnamon, clove, comino, coriander, cubeb, culantro, cumin, curcuma, curry leaf,
      curry leaves, curry powder, curry spice, dill, dillweed, epazote, fennel, fenugreek, galangal,
      garam masala, ginger, grains of paradise, herb, herbal, herbes de provence, herbs de provence,
      italian seasoning, juniper, kalonji, laurel, lemongrass, licorice, liquorice, lovage, mace, mahlab,
      marjoram, mint, mustard, nutmeg, oregano, origanum, pandan, paprika, parsley, peppercorn, peppermint,
      perilla, pumpkin pie spice, ras el hanout, rosemary, saffron, sage, sansho, shiso, spearmint, spice,
      sumac, summer savory, tarragon, thyme, togarashi, tumeric, turmeric, vanilla, winter savory,
      wintergreen, zaatar`,
  },
  // Teas, flowers and botanicals
  {
    ...PLANT,
    phrases: `
      aloysia, angelica, angustifolia, annuum, arabica, ashwagandha, assam, astragalus, barbadensis,
      barbarum, borage, botanical, calendula, camellia, camomile, catnip, chai, chamomile, chickweed,
      chrysanthemum, cinchona, clover, coca, coffee, cornflower, damiana, darjeeling, earl grey, echinacea,
      elder, elderflower, eleuthero, espresso, eucalyptus, gardenia, gentian, ginkgo, ginseng, gotu kola,
      guarana, guayusa, hibiscus, honeybush, honeysuckle, hop, hyssop, jasmine, kava, kola, lapsang,
      lavender, lemon balm, lepidium meyenii, lily, linden, lycium, mallow, malva, marigold, matcha, mate,
      meadowsweet, melissa, mesona, morus alba, myrtle, nettle, officinalis, oolong, osmanthus, panax,
      passionflower, pekoe, peony, pu erh, puerh, punica granatum, purpurea, quillaia, quillaja, rhodiola,
      robusta, rooibos, rose, saponaria, sarsaparilla, sassafras, sativa, sencha, senna, sinensis,
      slippery elm, soapwort, souchong, speedwell, stinging nettle, tea, tilia, tuber aestivum,
      tuber melanosporum, tulsi, valerian, verbena, violet, vulgaris, wasabia, wildflower, wormwood, yarrow,
      yaupon, yerba mate`,
  },
  // Trees and their smoke
  {
    ...PLANT,
    curing: 'seasoning',
    phrases: `
      alder, alderwood, applewood, beech, beechwood, birch, cedar, fruitwood, hardwood, hickory, maple,
      mesquite, oak, pine, smoke, spruce, wood`,
  },
];
