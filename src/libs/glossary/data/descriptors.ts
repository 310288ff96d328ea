/** Words that say nothing of a product's kind. Listed so that none is read as an abbreviation. */
export const descriptors = `
signature, organic, natural, fresh, premium, classic, original,
  regular, select, deluxe, gourmet, fancy, supreme, ultimate, ultra, advanced,
  complete, essential, plus, pro, max, super, extra, pure, real, simply, best,
  new, special, traditional, homestyle, imported, local, value, family, party,
  club, bulk, bonus, combo, bundle, assorted, assortment, variety, mixed, blend,
  medley, multi, collection, edition, style, flavor, flavored, brand, price,
  platinum, professional, reserve, total, daily, everyday, holiday, seasonal
pop, pack, count, box, bag, bottle, can, jar, tub, tube, tray, case, carton, roll,
  stick, slice, strip, chunk, cube, block, wedge, ball, pod, pac, pad, refill,
  kit, packet, single, double, triple, duo, trio, half, quarter, pair, size,
  ounce, oz, pound, lb, gallon, quart, pint, liter, ml, kg, inch, foot, each
mini, small, medium, large, jumbo, giant, big, little, petite, colossal, tall,
  long, wide, thick, slim, heavy, lite, full, whole, low, high, zero, free,
  less, reduced, round, square, flat, deep
black, blue, brown, gold, golden, gray, green, navy, pink, purple, red, silver,
  white, yellow, clear, dark, bright, color, rainbow
raw, cooked, roasted, grilled, fried, smoked, steamed, toasted, boiled, glazed,
  marinated, seasoned, stuffed, filled, covered, coated, dipped, frosted,
  whipped, sliced, diced, chopped, minced, crushed, crumbled, grated, shaved,
  ground, peeled, pitted, shelled, sprouted, pickled, aged, cut, dry, instant,
  ready, prepared, liquid, powder, spray, foam, concentrate, iced
salted, unsalted, sweet, sweetened, unsweetened, sour, spicy, hot, cold, cool,
  mild, plain, bold, rich, creamy, crunchy, crispy, chunky, smooth, soft, hard,
  firm, tender, lean, savory, tangy, zesty, strong, gentle, sensitive, clean,
  scented, unscented, tropical, lavender, peppermint, maple, mocha, hickory,
  applewood, mesquite, barbecue, buffalo, cajun, chipotle, teriyaki, everything
wild, farm, grass, fed, raised, gluten, vegan, keto, paleo, kosher, halal,
  healthy, fat, sodium, calorie, fiber, wheat, multigrain, soy, energy, power
american, alaskan, asian, atlantic, australian, belgian, california, canadian,
  chinese, english, european, french, hawaiian, himalayan, indian, irish,
  italian, japanese, korean, mediterranean, mexican, norwegian, pacific,
  southwest, spanish, thai, tuscan
adult, baby, infant, junior, kid, senior, home, house, office, indoor,
  travel, sport, country, mountain, valley, island, ocean, sea, river, coast,
  nature, harvest, sun, star, spring, summer, fall, winter, day, night,
  morning, breakfast, lunch, dinner, food, gift, card, heart, hand, face, eye,
  air, ice, oven, bath, wash, care, comfort, control, protection, performance
cotton, glass, leather, metal, plastic, rubber, aluminum, electric, portable,
  rechargeable, reusable, insulated, adjustable, smart, quick, easy, good,
  all, one, two, three, four, five, no, non, not, item
`;

/** Products that more often name another product's flavor. */
export const flavors = `
almond, bacon, caramel, cheddar, chili, chocolate, cinnamon, cocoa,
  dark chocolate, fudge, hazelnut, honey, jasmine, milk chocolate, oat,
  parmesan, pecan, protein, ranch, rose, salt, sea salt, sesame, sugar, toffee,
  truffle, vanilla, white chocolate
`;

/** Brands that span every category. */
export const storeBrands = 'kirkland signature';
