/** Words that say nothing of a product's kind. Listed so that none is read as an abbreviation. */
export const descriptors = `
advanced, assorted, assortment, best, blend, bonus, brand, bulk, bundle,
  classic, club, collection, combo, complete, daily, deluxe, edition, essential,
  everyday, extra, family, fancy, flavor, flavored, fresh, gourmet, holiday,
  homestyle, imported, local, max, medley, mixed, multi, natural, new, original,
  party, platinum, plus, premium, price, pro, professional, pure, real, regular,
  reserve, seasonal, select, signature, simply, special, style, super, supreme,
  total, traditional, ultimate, ultra, value
bag, ball, block, bottle, box, can, carton, case, chunk, count, cube, double,
  duo, each, foot, gallon, half, inch, jar, kg, kit, lb, liter, ounce, oz, pack,
  packet, pad, pair, pint, pod, pop, pound, quart, quarter, refill, roll,
  single, size, slice, stick, strip, tray, trio, triple, tub, tube, wedge
big, colossal, deep, flat, free, full, giant, heavy, high, jumbo, large, less,
  lite, little, long, low, medium, mini, petite, reduced, round, slim, small,
  square, tall, thick, whole, wide, zero
black, blue, bright, brown, clear, color, dark, gold, golden, gray, green, navy,
  pink, purple, rainbow, red, silver, white, yellow
aged, boiled, chopped, coated, concentrate, cooked, covered, crumbled, crushed,
  cut, diced, dipped, dry, filled, foam, fried, frosted, glazed, grated,
  grilled, ground, iced, instant, liquid, marinated, minced, peeled, pickled,
  pitted, powder, prepared, raw, ready, seasoned, shaved, shelled, sliced,
  smoked, spray, sprouted, steamed, stuffed, toasted, whipped
applewood, barbecue, bold, buffalo, cajun, chipotle, chunky, clean, cold, cool,
  creamy, everything, firm, gentle, hard, hickory, hot, lavender, maple,
  mesquite, mild, mocha, peppermint, plain, rich, savory, sensitive, smooth,
  soft, sour, spicy, strong, sweet, sweetened, tangy, tender, teriyaki,
  tropical, unsweetened, zesty
calorie, energy, farm, fat, fed, fiber, grass, halal, healthy, kosher, paleo,
  power, raised, sodium, soy, vegan, wheat, wild
alaskan, american, asian, atlantic, australian, belgian, california, canadian,
  chinese, english, european, french, hawaiian, himalayan, indian, irish,
  italian, japanese, korean, mediterranean, mexican, norwegian, pacific,
  southwest, spanish, thai, tuscan
adult, air, baby, bath, breakfast, card, care, coast, comfort, control, country,
  day, dinner, eye, face, fall, food, gift, hand, harvest, heart, home, house,
  ice, indoor, infant, island, junior, kid, lunch, morning, mountain, nature,
  night, ocean, office, oven, performance, protection, river, sea, senior,
  sport, spring, star, summer, sun, travel, valley, wash, winter
adjustable, all, aluminum, cotton, easy, electric, five, four, glass, good,
  insulated, item, leather, metal, no, non, not, one, plastic, portable, quick,
  rechargeable, reusable, rubber, smart, three, two
after, alpine, amazing, ancient, any, arctic, aroma, authentic, auto, basic,
  beast, birthday, blast, bliss, bloom, blossom, border, break, brick, bridge,
  broad, burst, cabin, cafe, castle, center, chain, check, chill, chilled,
  circle, class, cloud, coarse, corner, cozy, cross, crust, custom, design,
  dipper, direct, dream, dual, eagle, east, easter, edge, elite, fast, favorite,
  festival, festive, field, fiesta, fine, flame, flow, fold, force, form,
  fortified, front, fusion, glow, grade, great, grove, heat, heritage, hero,
  ideal, imperial, jungle, limited, line, live, love, luxury, market, master,
  meadow, mega, micro, mist, modern, mother, orchard, outer, over, paradise,
  part, peak, pearl, pick, point, prairie, pretty, print, quality, rapid, rare,
  rest, ridge, rise, road, rock, season, serve, shape, share, shield, shine,
  shore, side, sky, solid, source, south, splash, split, spot, stack, start,
  state, store, storm, sunrise, sunset, system, team, touch, trim, true, twist,
  type, urban, valentine, village, vintage, warm, wave, wear, week, weight,
  well, west, world, year
action, angel, anti, art, autumn, back, balance, band, barrel, base, bay, beach,
  bear, bee, bell, better, bird, boat, breeze, brush, bubble, camp, canyon, cap,
  cedar, chef, city, coastal, core, cover, craft, creek, crispy, crown, crunchy,
  crystal, dash, delight, diamond, drop, duty, earth, end, express, fair, feast,
  fire, first, flex, forest, frost, fun, gem, gluten, grand, guard, happy, head,
  health, hill, hunter, joy, keto, lake, land, layer, leaf, level, life, lock,
  log, lucky, magic, moon, nacho, north, oak, old, organic, park, path, perfect,
  pine, planet, play, pocket, portion, press, rain, range, ring, roasted, root,
  royal, salted, scoop, shell, shot, simple, smoke, snap, snow, speed, step,
  stone, street, sunny, taste, tech, test, time, tip, toast, tower, town, treat,
  tri, unsalted, variety, velvet, way, wonder, work, young, zone
alive, bake, baked, blade, board, bomb, cane, charge, charm, clip, cloth, cone,
  cook, cord, cup, door, dust, eat, essence, extreme, fabulous, famous, fill,
  finger, fly, freestyle, globe, go, grab, grip, grow, heal, hearty, heavenly,
  hold, homemade, hunk, inside, juicy, keep, key, kind, lid, lift, lightly,
  loop, loose, lovers, made, magical, make, mash, match, move, net, off, open,
  out, outside, own, persian, picnic, pin, pit, pour, pull, push, run, sampler,
  seal, see, sip, soak, squeeze, stay, stem, stop, summit, swirl, take, tie,
  tin, turn, twisted, up, use, view, wand, wholesome, you, your
`;

/** Products that more often name another product's flavor. */
export const flavors = `
almond, bacon, balsamic, butter, cacao, caramel, cashew, cheddar, cheese, chili,
  chocolate, chocolate chip, churro, cinnamon, cocoa, cookie dough, cream,
  cream cheese, dark chocolate, dill pickle, fudge, garden, grain, ham,
  hazelnut, honey, jasmine, kimchi, matcha, milk chocolate, mozzarella, oat,
  olive, parmesan, peanut, pecan, pepperoni, pistachio, protein, ranch, rose,
  salt, salted caramel, sea salt, sesame, sharp cheddar, shrimp, sour cream,
  sriracha, sugar, taco, toffee, truffle, vanilla, walnut, white chocolate
`;

/** Brands that span every category. */
export const storeBrands = 'kirkland signature';

/** Products that more often name another product's form or packaging. */
export const containers = `
basket, bed, bowl, bucket, canister, cart, container, crate, grill, mug, pan,
  plate, pot, rack, sheet, snack, tablet, tote
`;
