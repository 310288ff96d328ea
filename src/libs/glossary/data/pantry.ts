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
oatmeal: instant oatmeal, rolled oat, steel cut
bread: butter bread, english muffin, hamburger bun, hawaiian roll, hot dog bun,
  keto bread, lavash, potato bun, raisin bread, sandwich bread, sweet roll,
  taco shell, tortilla, tostada, wheat bread, white bread, whole wheat, wrap
tortilla: corn tortilla, flour tortilla
pasta: angel hair, bucatini, elbow, farfalle, fettuccine, fusilli, gemelli,
  linguine, macaroni, orzo, pappardelle, penne, rigatoni, rotini, spaghetti,
  tagliatelle, ziti
noodle: chow mein, cup noodle, egg noodle, noodle bowl, pad thai, pho, ramen,
  rice noodle, soba, udon, vermicelli
grain: barley, bran, buckwheat, bulgur, couscous, farro, grits, millet, oat,
  polenta, quinoa, rice
rice: arborio, basmati, brown rice, calrose, jasmine, sticky rice, white rice
bean: baked bean, black bean, chickpea, kidney bean, lentil, pinto, refried bean
cooking oil: avocado oil, canola, coconut oil, cooking spray, corn oil,
  grapeseed, olive oil, peanut oil, sesame oil, vegetable oil
oil: cooking oil
olive oil: extra virgin, extra virgin olive oil
vinegar: apple cider vinegar, balsamic
sauce: alfredo, barbecue sauce, chimichurri, chutney, cranberry sauce,
  curry sauce, enchilada sauce, fish sauce, glaze, gravy, hoisin, hot sauce,
  marinade, mole, oyster sauce, pasta sauce, ponzu, soy sauce, steak sauce,
  sweet chili, tahini, tartar sauce, teriyaki sauce, tomato sauce,
  worcestershire
pasta sauce: marinara
hot sauce: chili crisp, gochujang, sriracha
condiment: aioli, horseradish, ketchup, mayonnaise, mustard, relish, wasabi
mustard: dijon
dressing: caesar dressing, ranch, vinaigrette
nut butter: almond butter, peanut butter, sunflower butter
jam: fig spread, fruit spread, marmalade, preserves, raspberry spread,
  strawberry spread
sweetener: agave, honey, monk fruit, stevia, sucralose, sugar, syrup
sugar: brown sugar, cane sugar, powdered sugar
syrup: maple syrup
baking: baking chocolate, baking powder, baking soda, brownie mix, cake mix,
  chocolate chip, chocolate morsel, cocoa, coconut flake, condensed milk,
  corn syrup, cornmeal, cornstarch, evaporated milk, flour, frosting, gelatin,
  marshmallow, molasses, muffin mix, pancake mix, pie filling, powdered milk,
  shortening, sprinkles, vanilla, waffle mix, yeast
flour: all purpose flour, almond flour, bread flour, masa
vanilla: vanilla extract
spice: adobo, allspice, anise, bay leaf, black pepper, cardamom, cayenne,
  chili powder, chopped onion, cinnamon, clove, crushed red pepper, cumin,
  curry powder, garam masala, garlic powder, garlic salt, granulated garlic,
  ground pepper, lemon pepper, montreal steak, nutmeg, onion powder, oregano,
  paprika, pepper flakes, peppercorn, saffron, salt, sazon, seasoned salt,
  steak seasoning, taco seasoning, turmeric
salt: himalayan salt, kosher salt, pink salt, sea salt
broth: beef base, beef broth, bone broth, bouillon, chicken base, chicken broth,
  chicken stock, vegetable base, vegetable broth
soup: chicken noodle, chili, miso
fish: anchovy, sardine, tuna
tuna: albacore, chunk light, skipjack
canned tomato: crushed tomato, diced tomato, san marzano, stewed tomato,
  tomato paste
olive: kalamata
pickle: baby dill, cornichon, dill pickle, gherkin, giardiniera, pepperoncini,
  pickle spear
snack: chip, cookie, cracker, dried fruit, fruit snack, jerky, nut, popcorn,
  pork rind, pretzel, rice cake, rice roller, seaweed, snack bar, trail mix
chip: apple chip, cheese puff, chicharron, corn chip, pita chip, plantain chip,
  potato chip, tortilla chip, vegetable straw, veggie straw
cookie: baklava, biscotti, biscuit, butter cookie, chocolate chip cookie,
  galette, gingerbread, ladyfinger, meringue, mooncake, pirouette, pizzelle,
  shortbread, snickerdoodle, stroopwafel, wafer
cracker: animal cracker, breadstick, cheese crisp, crispbread, crostini, graham,
  matzo, rice cracker, saltine
popcorn: kettle corn
pretzel: peanut butter pretzel
jerky: beef jerky, beef stick, biltong, meat stick, steak strip
snack bar: cereal bar, chewy bar, chewy protein, energy bar, fig bar,
  granola bar, nut bar, protein bar
dried fruit: dried apricot, dried cranberry, dried fig, dried mango, prune,
  raisin, sun dried
fruit snack: fruit leather, fruit pouch, fruit strip
nut: almond, brazil nut, cashew, chestnut, hazelnut, macadamia, mixed nut,
  peanut, pecan, pine nut, pistachio, walnut
seed: chia, flax, hemp heart, pumpkin seed, sesame, sunflower seed
candy: bark, bonbon, breath mint, brittle, butterscotch, candy bar, candy cane,
  candy corn, caramel, chocolate, fudge, fun size, gum, gumball, gummy bear,
  jawbreaker, jelly bean, licorice, lollipop, marzipan, nougat, taffy, toffee,
  turron
chocolate: chocolate bar, dark chocolate, milk chocolate, peanut butter cup,
  praline, truffle, white chocolate
plant milk: almond milk, coconut milk, oat milk, rice milk, soy milk
canned vegetable: canned corn, cut green bean, green chile, hominy, kernel corn,
  roasted red pepper, sun dried tomato, sweet pea
canned fruit: diced peach, fruit cocktail, maraschino, pineapple chunk,
  sliced peach
canned meat: canned chicken, chunk chicken, vienna sausage
applesauce, artichoke heart, bacon bits, bacon crumbles, bread crumbs,
  candy variety, caper, chocolate almond, chocolate raisin, crouton, drink mix,
  dulce de leche, fried onion, fruit cup, ghee, gift basket, hazelnut spread,
  hearts of palm, hot chocolate, lemon juice, lime juice, mac and cheese,
  maseca, minced garlic, nut mix, pancake, salsa, snack cake, snack mix,
  snack pack, stuffing, toaster pastry
`,
  brands: `
almond milk: almond breeze, califia
applesauce: gogo squeez, motts
barbecue sauce: bachans, sweet baby ray
bean: bushs, tasty bite
bread: arnold, bimbo, brownberry, daves killer, franz, kings hawaiian, martins,
  natures own, oroweat, sara lee, thomas, wonder bread
broth: better than bouillon, knorr, swanson
candy: airheads, albanese, brachs, dum dums, haribo, hi chew, jelly belly,
  jolly rancher, laffy taffy, life savers, mike ike, nerds, red vines, ring pop,
  skittles, smarties, sour patch, starburst, swedish fish, sweetarts, tootsie,
  trolli, twizzlers, werthers, yum earth
canned tomato: cento, contadina, hunts, mutti, rotel
canned vegetable: green giant, le sueur, libbys
cereal: apple jacks, capn crunch, catalina crunch, cheerios, chex,
  cinnamon toast crunch, cocoa puffs, froot loops, frosted flakes,
  fruity pebbles, general mills, grape nuts, honey bunches, kashi, kelloggs,
  lucky charms, magic spoon, mini wheats, natures path, purely elizabeth,
  special k, trix
chip: cape cod, cheetos, doritos, food should taste good, frito lay, fritos,
  funyuns, harvest snaps, kettle brand, late july, lays, popcorners, pringles,
  ruffles, sensible portions, siete, stacys, sun chips, takis, terra, tostitos,
  utz
chocolate: almond joy, almond roca, bouchard, brookside, butterfinger, cadbury,
  ferrero, ghirardelli, godiva, hershey, kinder, kisses, kit kat, lindor, lindt,
  milky way, mms, raffaello, reeses, rocher, russell stover, snickers,
  toblerone, tonys chocolonely, twix, unreal
coffee: bustelo, caribou, community coffee, donut shop, dunkin, eight oclock,
  folgers, gevalia, green mountain, illy, joses, lavazza, maxwell house,
  mayorga, mccafe, nescafe, peets, ruta maya, seattles best, starbucks,
  tasters choice, tim hortons, yuban
cookie: belvita, biscoff, chips ahoy, famous amos, grandmas, hello panda,
  keebler, loacker, lotus, milano, nilla, nonnis, nutter butter, oreo,
  pepperidge, pocky, royal dansk, tates, walkers
cooking oil: chosen foods, crisco, mazola, pam, wesson
cracker: carrs, cheez it, crunchmaster, goldfish, lance, marys gone, ritz,
  simple mills, town house, triscuit, wheat thins, whisps
dressing: kens, newmans, olive garden, wish bone
dried fruit: craisins, sun maid, sunsweet
drink mix: country time, crystal light, kool aid, milo, nesquik, nido, ovaltine,
  tang
flour: bobs red mill, king arthur
fruit snack: black forest, fruit roll up, gushers, thats it
granola bar: clif, kind bar, larabar, made good, nature valley, nutri grain,
  zbar
gum: altoids, dentyne, eclipse, ice breakers, mentos, orbit, tic tac, trident,
  wrigley
hazelnut spread: nutella
hot chocolate: swiss miss
hot sauce: cholula, franks red hot, tabasco, tapatio
jam: bonne maman, smuckers
jerky: archer, chomps, golden island, jack links, oberto, old trapper, slim jim
ketchup: heinz
mac and cheese: annies, goodles, velveeta
mayonnaise: best foods, hellmanns, kewpie
mustard: frenchs mustard, grey poupon, guldens, maille
nut: blue diamond, wonderful
oat milk: oatly
oatmeal: quaker
olive oil: bertolli, pompeian
pancake mix: bisquick, kodiak, krusteaz
pasta: banza, barilla, garofalo
pasta sauce: prego, ragu, raos
peanut butter: jif, pbfit, skippy
pickle: grillos, mt olive, vlasic
popcorn: boom chicka pop, lesser evil, orville, pop secret, skinny pop,
  smartfood
potato chip: boulder canyon, cape cod, herrs, kettle brand, lays, miss vickies,
  pringles, ruffles, utz
pretzel: dots, snack factory, snyders
protein bar: barebells, built bar, fitcrunch, perfect bar, power crunch,
  pure protein, quest, rx bar, rxbar, think thin, zone perfect
ramen: buldak, indomie, maruchan, nissin, nongshim, shin ramyun
ranch: hidden valley
rice: bens original, kokuho, lundberg, mahatma, minute rice, nishiki,
  rice a roni, seeds of change
salsa: herdez, pace
sauce: chick fil a, lea perrins, lee kum kee, maggi, prego, stubbs, yoshida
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
tea: bigelow, ito en, lipton, tazo, twinings
tortilla: guerrero, mission
tortilla chip: doritos, late july, siete, takis, tostitos
tuna: bumble bee, chicken of the sea, starkist, wild planet
betty crocker, carnation, chef boyardee, del monte, duncan hines, goya, idahoan,
  kraft, mars, nabisco, nestle, old el paso, pillsbury, spam, stove top, welchs
`,
  hints: `
bar, bite, canned, chewy, cluster, crisp, crunch, dried, extract, flake, kernel,
  kettle, mix, morsel, nibs, paste, pouch, puff, rub, spread, stix, thins
`,
};
