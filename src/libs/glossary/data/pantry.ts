import type { CategoryData } from '../types';

export const pantry: CategoryData = {
  products: `
coffee: arabica, breakfast blend, cappuccino, coffee bean, coffee pod,
  colombian, dark roast, decaf, espresso, french roast, ground coffee,
  house blend, instant coffee, kona, light roast, medium roast, pacific bold,
  pike place, sumatra, whole bean
tea: black tea, chai, chamomile, earl grey, green tea, herbal tea, matcha,
  oolong, rooibos, tea bag
cereal: corn flakes, granola, honey nut, muesli, raisin bran
oatmeal: instant oatmeal, overnight oat, quick oat, rolled oat, steel cut
bread: bagel thin, brioche, brioche bun, butter bread, dinner bun,
  english muffin, flatbread, hamburger bun, hawaiian bread, hawaiian roll,
  hoagie roll, hot dog bun, keto bread, lavash, naan, pita, potato bread,
  potato bun, potato roll, raisin bread, sandwich bread, sandwich thin,
  seed bread, sprouted bread, sweet roll, taco shell, tortilla, tostada,
  wheat bread, white bread, whole wheat, wrap
tortilla: carb balance, corn tortilla, flour tortilla, soft taco
pasta: angel hair, bucatini, casarecce, cavatappi, ditalini, elbow, farfalle,
  fettuccine, fusilli, gemelli, lasagna noodle, linguine, macaroni, orecchiette,
  orzo, pappardelle, penne, rigatoni, rotini, spaghetti, tagliatelle, ziti
noodle: chow mein, cup noodle, egg noodle, glass noodle, instant noodle,
  japchae, konjac, laksa, noodle bowl, pad thai, pho, ramen, rice noodle, soba,
  somen, udon, vermicelli
grain: barley, bran, buckwheat, bulgur, couscous, farro, grits, millet, oat,
  polenta, quinoa, rice
rice: arborio, basmati, brown rice, calrose, jasmine, long grain, short grain,
  sona masoori, sticky rice, sushi rice, white rice, wild rice
bean: baked bean, black bean, cannellini, chana, chickpea, dal, kidney bean,
  lentil, madras lentil, moong, mung, mung bean, pinto, refried bean, toor, urad
cooking oil: algae oil, avocado oil, beef tallow, canola, coconut oil,
  cooking spray, corn oil, grapeseed, olive oil, peanut oil, sesame oil,
  soybean oil, sunflower oil, vegetable oil
oil: cooking oil
olive oil: extra virgin, extra virgin olive oil
vinegar: apple cider vinegar, balsamic, red wine vinegar, rice vinegar,
  white vinegar
sauce: alfredo, barbecue sauce, buffalo sauce, chili oil, chimichurri, chutney,
  coconut amino, cranberry sauce, curry paste, curry sauce, enchilada sauce,
  fish sauce, glaze, gravy, harissa, hoisin, hot sauce, marinade, mirin, mole,
  oyster sauce, passata, pasta sauce, ponzu, simmer sauce, soy sauce,
  steak sauce, sweet chili, tahini, tamari, tartar sauce, teriyaki sauce,
  tomato sauce, wing sauce, worcestershire
pasta sauce: marinara
hot sauce: chili crisp, gochujang, sriracha
condiment: aioli, horseradish, ketchup, mayonnaise, mustard, relish, wasabi
mustard: dijon
dressing: caesar dressing, italian dressing, ranch, vinaigrette
nut butter: almond butter, cashew butter, mixed nut butter, peanut butter,
  pistachio cream, sunflower butter
jam: fig spread, fruit spread, marmalade, preserves, raspberry spread,
  strawberry spread
sweetener: agave, honey, monk fruit, stevia, sucralose, sugar, syrup
sugar: brown sugar, cane sugar, jaggery, powdered sugar
syrup: maple syrup
baking: baking chocolate, baking mix, baking powder, baking soda, brownie mix,
  cake mix, chocolate chip, chocolate morsel, cocoa, coconut flake,
  condensed milk, corn syrup, cornmeal, cornstarch, evaporated milk, flour,
  frosting, gelatin, marshmallow, molasses, muffin mix, pancake mix,
  pie filling, powdered milk, shortening, sprinkles, vanilla, waffle mix, yeast
flour: all purpose flour, almond flour, besan, bread flour, coconut flour, masa,
  wheat flour
vanilla: vanilla extract
spice: adobo, allspice, anise, bagel seasoning, bay leaf, black pepper,
  cardamom, cayenne, chili flakes, chili powder, chopped onion, cinnamon, clove,
  crushed red pepper, cumin, curry powder, furikake, garam masala,
  garlic powder, garlic salt, granulated garlic, ground pepper,
  italian seasoning, lemon pepper, montreal steak, no salt seasoning, nutmeg,
  onion powder, oregano, paprika, pepper flakes, peppercorn, saffron, salt,
  sazon, seasoned salt, steak seasoning, sumac, taco seasoning, turmeric, zaatar
salt: himalayan salt, kosher salt, pink salt, sea salt
broth: beef base, beef broth, bone broth, bouillon, chicken base, chicken broth,
  dashi, vegetable base, vegetable broth
soup: chicken noodle, chili, miso
fish: anchovy, sardine, tuna
tuna: albacore, chunk light, skipjack
canned tomato: crushed tomato, diced tomato, san marzano, stewed tomato,
  tomato paste
olive: kalamata
pickle: baby dill, cornichon, dill pickle, gherkin, giardiniera, pepperoncini,
  pickle spear
snack: cheese ball, chip, choco pie, coconut cluster, coconut roll, cookie,
  corn nut, cracker, dried fruit, fruit snack, jerky, nut, nut cluster,
  pani puri, papad, pineapple cake, popcorn, pork floss, pork rind, pretzel,
  rice cake, rice crisp, rice roller, roasted edamame, seaweed, snack bar,
  trail mix, veggie stick
chip: apple chip, baked chip, banana chip, cheese puff, chicharron, corn chip,
  kettle chip, naan chip, nacho cheese, pita chip, plantain chip, potato chip,
  shrimp chip, sweet potato chip, tortilla chip, vegetable straw, veggie chip,
  veggie straw
cookie: baklava, biscotti, biscuit, butter cookie, chocolate chip cookie,
  cookie tin, galette, gingerbread, ladyfinger, meringue, mooncake, pirouette,
  pizzelle, sandwich cookie, shortbread, snickerdoodle, stroopwafel, wafer,
  wafer roll
cracker: almond cracker, animal cracker, breadstick, cheese crisp, crispbread,
  crostini, graham, matzo, rice cracker, saltine, soda cracker, water cracker
popcorn: kettle corn, microwave popcorn
pretzel: peanut butter pretzel
jerky: beef jerky, beef stick, biltong, meat stick, pork jerky, steak strip,
  turkey jerky, turkey stick
snack bar: cereal bar, chewy bar, chewy protein, energy bar, fig bar,
  granola bar, nut bar, oat bar, protein ball, protein bar
dried fruit: dried apricot, dried blueberry, dried cherry, dried cranberry,
  dried fig, dried mango, freeze dried, prune, raisin, sun dried
fruit snack: fruit leather, fruit pouch, fruit strip
nut: almond, brazil nut, cashew, chestnut, hazelnut, macadamia, mixed nut,
  peanut, pecan, pine nut, pistachio, walnut
seed: chia, flax, hemp heart, pepita, pumpkin seed, sesame, sunflower seed
candy: bark, bonbon, breath mint, brittle, butterscotch, candy bar, candy cane,
  candy corn, candy mix, caramel, chocolate, chocolate egg, fruit chew, fudge,
  fun size, gum, gumball, gummy bear, gummy worm, hard candy, jawbreaker,
  jelly bean, licorice, lollipop, marzipan, nougat, peppermint bark,
  salted caramel, taffy, toffee, turron
chocolate: chocolate bar, dark chocolate, milk chocolate, peanut butter cup,
  praline, truffle, white chocolate
plant milk: almond milk, coconut milk, oat milk, rice milk, soy milk
canned vegetable: canned corn, cut green bean, green chile, hominy, kernel corn,
  pumpkin puree, roasted red pepper, sun dried tomato, sweet pea
canned fruit: diced peach, fruit cocktail, maraschino, pineapple chunk,
  sliced peach
canned meat: canned chicken, chunk chicken, luncheon meat, vienna sausage
drink: coconut water, juice
juice: apple juice, carrot juice, cider, cranberry juice, grape juice,
  juice box, mango nectar, nectar, pineapple juice, pomegranate juice,
  prune juice, punch, tart cherry, tomato juice, vegetable juice
bakery: bread
pastry: madeleine, palmier
cake: panettone
peanut butter: creamy peanut, crunchy peanut
honey: clover honey, hot honey, manuka, raw honey, wildflower honey
black pepper: ground pepper, malabar, peppercorn, tellicherry
cocoa: cacao
oat: oatmeal
bouillon: beef base, chicken base, vegetable base
seaweed: nori
coffee pod: nespresso pod
applesauce, artichoke heart, bacon bits, bacon crumbles, bread crumbs,
  candy variety, caper, chocolate almond, chocolate raisin, coconut cream,
  cookie butter, crepe, crouton, drink mix, dulce de leche, fried onion,
  fruit cup, ghee, gift basket, hazelnut spread, hearts of palm, hot chocolate,
  instant potato, lemon juice, lime juice, mac and cheese, maseca,
  minced garlic, nut mix, pancake, pasta, pickle, poha, popping corn,
  rice paper, salad topper, salsa, sauce, snack cake, snack mix, snack pack,
  stuffing, tapioca, toaster pastry
`,
  brands: `
almond milk: almond breeze
applesauce: gogo, gogo squeez, motts
barbecue sauce: bachans, sweet baby ray
bean: bushs, tasty bite
bread: alfaros, alpine valley, angelic bakehouse, arnold, bimbo, brownberry,
  canyon bakehouse, daves killer, ezekiel, franz, grandma sycamore, heiners,
  inked, josephs, kings hawaiian, maiers, martins, mrs bairds, natures own,
  old tyme, oroweat, sara lee, schmidt, st pierre, stroehmann, thomas, toufayan,
  wonder bread
broth: better than bouillon, knorr, swanson
candy: airheads, albanese, blow pop, brachs, dum dums, gimbals, haribo, hi chew,
  hot tamales, jelly belly, jolly rancher, laffy taffy, life savers, mike ike,
  milk duds, nerds, now later, peeps, pez, razzles, red vines, ring pop,
  skittles, smarties, sour patch, sour punch, starburst, swedish fish,
  sweetarts, tootsie, trolli, twizzlers, warheads, werthers, whoppers,
  wiley wallaby, yum earth, zolli
canned meat: spam
canned tomato: cento, contadina, hunts, mutti, rotel
canned vegetable: green giant, le sueur, libbys
cereal: apple jacks, capn crunch, catalina crunch, cheerios, chex,
  cinnamon toast crunch, cocoa pebbles, cocoa puffs, corn pops, froot loops,
  frosted flakes, fruity pebbles, general mills, golden grahams, grape nuts,
  great grains, honey bunches, kashi, kelloggs, kix, life cereal, love crunch,
  lucky charms, magic spoon, mini wheats, natures path, purely elizabeth,
  seven sundays, special k, three wishes, trix, weetabix
chip: bugles, calbee, cape cod, cheetos, chesters, deep river, doritos,
  food should taste good, frito lay, fritos, funyuns, garden of eatin,
  harvest snaps, jacksons, kettle brand, late july, lays, munchies,
  off the eaten path, paqui, popchips, popcorners, pringles, ruffles, sabritas,
  sensible portions, siete, stacys, sun chips, takis, terra, tostitos, utz,
  wilde, zapps
chocolate: almond joy, almond roca, andes, baby ruth, bark thins, bouchard,
  brookside, butterfinger, cadbury, chocxo, dilettante, edward marc, feastables,
  ferrero, ghirardelli, godiva, guylian, hawaiian host, hershey, kinder, kisses,
  kit kat, lindor, lindt, maltesers, meiji, merci, milka, milky way, mms,
  raffaello, raisinets, reeses, ritter sport, rocher, rolo, russell stover,
  sees candies, snickers, three musketeers, toblerone, tonys chocolonely,
  turtles, twix, unreal, utah truffles
coconut water: vita coco
coffee: black rifle, bustelo, camerons, caribou, community coffee, death wish,
  donut shop, dunkin, eight oclock, folgers, gevalia, green mountain, illy,
  joses, kauai, kicking horse, lacas, lavazza, maxwell house, mayorga, mccafe,
  mt comfort, nescafe, peets, philz, pilon, ruta maya, san francisco bay,
  seattles best, starbucks, stumptown, tasters choice, tim hortons, vinacafe,
  yuban
cookie: bahlsen, barnums, bauducco, belvita, biscoff, chips ahoy, delacre,
  desobry, famous amos, gamesa, grandmas, hello panda, keebler, kelsen,
  le petit ecolier, loacker, lotus, mcvities, milano, mothers cookies,
  muddy bites, newtons, nilla, nonnis, nutter butter, oreo, pepero, pepperidge,
  pirouline, pocky, royal dansk, tates, teddy grahams, tim tam, voortman,
  walkers
cooking oil: chosen foods, crisco, mazola, pam, wesson
cracker: breton, carrs, cheez it, club cracker, crunchmaster, firehook,
  goldfish, honey maid, la panzanella, lance, lesley stowe, marys gone,
  raincoast, ritz, simple mills, sky flakes, town house, triscuit, wasa,
  wheat thins, whisps
dressing: kens, newmans, olive garden, wish bone
dried fruit: craisins, made in nature, mariani, philippine brand, solely,
  sun maid, sunsweet
drink mix: country time, crystal light, kool aid, milo, nesquik, nido, ovaltine,
  tang
flour: bobs red mill, king arthur
fruit snack: black forest, fruit by the foot, fruit roll up, gushers, thats it
granola bar: clif, kind bar, larabar, made good, nature valley, nutri grain,
  zbar
gum: altoids, dentyne, eclipse, ice breakers, mentos, orbit, tic tac, trident,
  wrigley
hazelnut spread: nutella
hot chocolate: swiss miss
hot sauce: cholula, franks red hot, tabasco, tapatio
jam: bonne maman, smuckers
jerky: archer, chomps, golden island, jack links, oberto, old trapper, slim jim
juice: apple eve, capri sun, honest kids, izze, juicy juice, jumex, kerns,
  langers, martinellis, minute maid, ocean spray, sunny d, v8
ketchup: heinz
mac and cheese: annies, easy mac, goodles, kraft mac, velveeta
mayonnaise: best foods, hellmanns, kewpie
mustard: frenchs mustard, grey poupon, guldens, maille
nut: blue diamond, wonderful
nut butter: adams, maranatha, nuttzo
oat milk: oatly
oatmeal: quaker
olive oil: bertolli, california olive ranch, carapelli, cobram, colavita,
  filippo berio, graza, pompeian, terra delyssa
pancake mix: bisquick, kodiak, krusteaz
pasta: banza, barilla, de cecco, garofalo, la molisana, ronzoni, rummo
pasta sauce: carbone, paesana, prego, ragu, raos, victoria
peanut butter: jif, pbfit, skippy
pickle: mt olive, vlasic
popcorn: angies, boom chicka pop, cretors, lesser evil, orville, pop secret,
  popcornopolis, skinny pop, smartfood
potato chip: boulder canyon, cape cod, herrs, kettle brand, lays, miss vickies,
  pringles, ruffles, utz
pretzel: dots, snack factory, snyders
protein bar: barebells, built bar, fitcrunch, perfect bar, power crunch,
  pure protein, quest, rxbar, think thin, zone perfect
ramen: buldak, indomie, lotus foods, maruchan, nissin, nongshim, ottogi, paldo,
  samyang, sapporo ichiban, shin ramyun
ranch: hidden valley
rice: bens original, botan, daawat, homai, kokuho, lundberg, mahatma,
  minute rice, nishiki, rice a roni, seeds of change, tamanishiki, tilda
salsa: herdez, pace
sauce: chick fil a, lea perrins, lee kum kee, mae ploy, maggi, pataks, prego,
  primal kitchen, soy vay, stubbs, yoshida
seaweed: gimme
snack: aussie bites, bobos, chex mix, heavenly hunks, hippeas, nature bakery,
  pirates booty, pop tarts, rice krispies, yoggies
snack cake: entenmanns, hostess, little bites, little debbie, twinkies
soup: campbells, progresso
soy sauce: kikkoman
spice: badia, kinders, lawrys, mccormick, morton, mrs dash, old bay,
  spice islands, tajin, tones
sugar: domino
sweetener: splenda, truvia
tea: bigelow, celestial, harney, ito en, lipton, stash, tazo, tetley,
  traditional medicinals, twinings, yogi
tortilla: guerrero, la banderita, mission, romeros
tortilla chip: doritos, late july, siete, takis, tostitos
tuna: bumble bee, chicken of the sea, genova, safe catch, starkist, wild planet
vinegar: bragg
betty crocker, carnation, cheez whiz, chef boyardee, del monte, duncan hines,
  goya, hamburger helper, idahoan, kraft, mars, nabisco, nestle, old el paso,
  pillsbury, stove top, welchs
`,
  hints: `
bar, bite, canned, carb, chewy, cluster, crisp, crunch, dried, drizzle, extract,
  flake, kernel, kettle, mix, morsel, nibs, paste, pouch, puff, rub,
  seasoning blend, spread, squeezable, stix, thins, yogurt covered
`,
};
