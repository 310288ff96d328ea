import type { CategoryData } from '../types';

export const pantry: CategoryData = {
  products: `
coffee: breakfast blend, coffee bean, coffee pod, colombian, dark roast, decaf,
  espresso, french roast, ground coffee, house blend, instant coffee,
  medium roast, pacific bold, pike place, sumatra, whole bean
tea: chai, chamomile, earl grey, green tea, matcha, tea bag
cereal: corn flakes, granola, muesli, raisin bran
oatmeal: instant oatmeal, oat, rolled oat, steel cut
bread: tortilla
tortilla: corn tortilla, flour tortilla
pasta: angel hair, bucatini, farfalle, fettuccine, fusilli, linguine, macaroni,
  orzo, penne, rigatoni, rotini, spaghetti
noodle: chow mein, pad thai, pho, ramen, soba, udon, vermicelli
grain: barley, couscous, farro, quinoa, rice
rice: arborio, basmati, brown rice, calrose, jasmine, sticky rice, white rice
bean: baked bean, black bean, chickpea, kidney bean, lentil, pinto,
  refried bean
cooking oil: avocado oil, canola, coconut oil, cooking spray, corn oil,
  grapeseed, olive oil, peanut oil, sesame oil, vegetable oil
oil: cooking oil
olive oil: extra virgin
vinegar: apple cider vinegar, balsamic
sauce: alfredo, barbecue sauce, fish sauce, gravy, hoisin, hot sauce,
  oyster sauce, pasta sauce, soy sauce, steak sauce, teriyaki sauce,
  tomato sauce, worcestershire
pasta sauce: marinara
hot sauce: chili crisp, gochujang, sriracha
condiment: aioli, ketchup, mayonnaise, mustard, relish
mustard: dijon
dressing: caesar dressing, ranch, vinaigrette
nut butter: almond butter, peanut butter, sunflower butter
jam: fruit spread, marmalade, preserves
sweetener: agave, honey, monk fruit, stevia, sucralose, sugar, syrup
sugar: brown sugar, cane sugar, powdered sugar
syrup: maple syrup
baking: baking powder, baking soda, brownie mix, cake mix, chocolate chip,
  cocoa, condensed milk, cornmeal, cornstarch, evaporated milk, flour,
  frosting, marshmallow, pancake mix, shortening, sprinkles, vanilla, yeast
flour: all purpose flour, almond flour, bread flour, masa
vanilla: vanilla extract
spice: black pepper, cayenne, chili powder, cinnamon, crushed red pepper, cumin,
  garlic powder, garlic salt, granulated garlic, nutmeg, onion powder, oregano,
  paprika, peppercorn, saffron, salt, taco seasoning, turmeric
salt: himalayan salt, kosher salt, pink salt, sea salt
broth: beef broth, bone broth, bouillon, chicken broth, chicken stock
soup: chicken noodle, chili, miso
fish: anchovy, sardine, tuna
tuna: albacore, chunk light, skipjack
canned tomato: crushed tomato, diced tomato, san marzano, stewed tomato,
  tomato paste
olive: kalamata
pickle: dill pickle, pepperoncini
applesauce, artichoke heart, bacon bits, bacon crumbles, bread crumbs, caper,
  crouton, fruit cup, ghee, hazelnut spread, hearts of palm, hot chocolate,
  mac and cheese, minced garlic, pancake, salsa, stuffing
snack: chip, cookie, cracker, dried fruit, fruit snack, jerky, nut, popcorn,
  pork rind, pretzel, rice cake, rice roller, seaweed, snack bar, trail mix
chip: cheese puff, corn chip, pita chip, potato chip, tortilla chip,
  vegetable straw
cookie: biscotti, biscuit, chocolate chip cookie, gingerbread, shortbread,
  stroopwafel, wafer
cracker: cheese crisp, graham, saltine
popcorn: kettle corn
pretzel: peanut butter pretzel
jerky: beef jerky, beef stick, biltong, meat stick, steak strip
snack bar: cereal bar, energy bar, fig bar, granola bar, nut bar
dried fruit: dried mango, prune, raisin
fruit snack: fruit leather, fruit strip, fruit pouch
nut: almond, brazil nut, cashew, chestnut, hazelnut, macadamia, mixed nut,
  peanut, pecan, pine nut, pistachio, walnut
seed: chia, flax, hemp heart, pumpkin seed, sesame, sunflower seed
candy: candy bar, caramel, chocolate, fudge, gum, gummy bear, jelly bean,
  licorice, lollipop, taffy, toffee
chocolate: chocolate bar, dark chocolate, milk chocolate, peanut butter cup,
  praline, truffle, white chocolate
`,
  brands: `
applesauce: gogo squeez, motts
barbecue sauce: bachans, sweet baby ray
bean: bushs, tasty bite
broth: better than bouillon, knorr, swanson
candy: airheads, albanese, haribo, hi chew, jelly belly, jolly rancher, nerds,
  skittles, sour patch, starburst, swedish fish, twizzlers, werthers
cereal: cheerios, chex, cinnamon toast crunch, froot loops, frosted flakes,
  general mills, honey bunches, kashi, kelloggs, lucky charms, magic spoon,
  mini wheats, natures path, special k
chip: cape cod, cheetos, doritos, frito lay, fritos, kettle brand, late july,
  lays, popcorners, pringles, ruffles, siete, stacys, sun chips, takis, terra,
  tostitos, utz
chocolate: cadbury, ferrero, ghirardelli, godiva, hershey, kit kat, lindor,
  lindt, mms, reeses, snickers, toblerone, twix, unreal
coffee: caribou, dunkin, folgers, illy, lavazza, maxwell house, mayorga,
  mccafe, nescafe, peets, starbucks, tasters choice
cookie: belvita, biscoff, chips ahoy, famous amos, milano, oreo, pepperidge,
  pocky, tates, walkers
cooking oil: chosen foods, crisco, mazola, pam, wesson
cracker: cheez it, crunchmaster, goldfish, ritz, simple mills, triscuit,
  wheat thins, whisps
dried fruit: craisins, sun maid, sunsweet
flour: bobs red mill, king arthur
gum: altoids, ice breakers, mentos, orbit, tic tac, wrigley
hazelnut spread: nutella
hot chocolate: swiss miss
hot sauce: cholula, franks red hot, tabasco, tapatio
jam: bonne maman, smuckers
jerky: archer, chomps, jack links, slim jim
ketchup: heinz
mac and cheese: annies, goodles, velveeta
mayonnaise: best foods, hellmanns, kewpie
nut: blue diamond, wonderful
oatmeal: quaker
olive oil: bertolli, pompeian
pancake mix: bisquick, kodiak, krusteaz
pasta: banza, barilla, garofalo
pasta sauce: classico, prego, ragu, raos
peanut butter: jif, pbfit, skippy
popcorn: boom chicka pop, lesser evil, orville, pop secret, skinny pop,
  smartfood
ramen: buldak, indomie, maruchan, nissin, nongshim, shin ramyun
ranch: hidden valley
salsa: herdez, pace
snack: chex mix, hippeas, pirates booty, pop tarts, rice krispies
granola bar: clif, kind bar, larabar, made good, nature valley, nutri grain,
  zbar
soup: campbells, progresso
soy sauce: kikkoman
spice: kinders, lawrys, mccormick, morton, tajin
sweetener: splenda, truvia
tea: bigelow, ito en, lipton, tazo, twinings
tortilla: guerrero, mission
bread: daves killer, franz, kings hawaiian, natures own, oroweat, sara lee
tuna: bumble bee, chicken of the sea, starkist, wild planet
betty crocker, del monte, goya, kraft, mars, nabisco, nestle, pillsbury, spam,
  welchs
`,
  hints: `
bar, bite, canned, chewy, cluster, crisp, crunch, dried, extract, kettle, mix,
  paste, pouch, puff, rub, spread, thins
`,
};
