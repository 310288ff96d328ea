import type { CategoryData } from '../types';

export const home: CategoryData = {
  products: `
bedding: bed sheet, blanket, comforter, duvet, mattress pad, mattress topper,
  pillow, pillowcase, quilt
bed sheet: sheet, sheet set
blanket: throw
towel: bath sheet, bath towel, beach towel, hand towel, kitchen towel,
  microfiber towel, shop towel, washcloth
rug: area rug, bath mat, doormat, mat, runner
decor: candle, clock, curtain, diffuser, mirror, picture frame, vase
holiday decor: christmas tree, garland, gift bag, gift wrap, ornament, ribbon,
  wreath
furniture: barstool, bed, bench, bookcase, cabinet, chair, desk, dining set,
  dresser, mattress, nightstand, ottoman, patio set, sofa, stool, table
chair: office chair, recliner, rocker
sofa: futon, loveseat, sectional
storage: basket, bin, container, hamper, hanger, organizer, rack, shelf,
  shelving, storage box, tote
container: canister, food storage, lunch box, mason jar
cookware: baking sheet, bakeware, cast iron, dutch oven, griddle, pan, pot, wok
pan: frying pan, saucepan, sheet pan, skillet
kitchenware: bowl, colander, cutting board, dinnerware, dish rack, flatware,
  glassware, knife, mixing bowl, mug, pitcher, spatula, tongs, utensil
water bottle: thermos, tumbler
appliance: air conditioner, air fryer, air purifier, blender, coffee maker,
  dehumidifier, electric kettle, espresso machine, fan, food processor, heater,
  humidifier, ice maker, juicer, microwave, mixer, pressure cooker,
  rice cooker, sewing machine, slow cooker, steam iron, steamer, toaster,
  toaster oven, vacuum, vacuum sealer, waffle maker
vacuum: carpet cleaner, robot vacuum, stick vacuum
battery: aa battery, aaa battery, aaa, alkaline battery, coin cell
lighting: ceiling fan, flashlight, headlamp, lamp, lantern, light bulb,
  night light, shop light, solar light, string light
light bulb: bulb
tool: drill, ladder, pliers, pressure washer, saw, screwdriver, socket set,
  tool set, toolbox, wrench
hardware: air filter, bidet, door lock, duct tape, extension cord, faucet,
  fire extinguisher, flooring, furnace filter, generator, safe, shower head,
  smoke alarm, surge protector, toilet seat, trash can, water filter
garden: fertilizer, garden hose, grass seed, hose, lawn mower, leaf blower,
  mulch, plant, planter, potting mix, soil, weed killer
plant: fern, hydrangea, orchid, poinsettia, shrub, succulent, tree
flower: bouquet, floral, lily, rose, tulip
grilling: charcoal, grill, propane, smoker, wood pellet
outdoor: canopy, fire pit, gazebo, hammock, shed, umbrella
camping: air mattress, camp chair, cooler, sleeping bag, tent, wagon
sporting goods: basketball, bike, dumbbell, football, golf ball, golf club,
  golf glove, goggles, helmet, kayak, life jacket, paddle board, pickleball,
  pool float, scooter, soccer ball, trampoline, treadmill, yoga mat
toy: action figure, board game, doll, game, playset, plush, puzzle
book: activity book, cookbook, novel
office supplies: binder, calendar, copy paper, crayon, envelope, glue, marker,
  notebook, pen, pencil, shredder, scissors, sticky note, tape
luggage: backpack, carry on, duffel
automotive: antifreeze, car battery, car seat, floor mat, jump starter,
  motor oil, tire, washer fluid, wiper blade, wiper
bug spray, firewood, greeting card, hand warmer, ice melt, lighter, stroller
`,
  brands: `
appliance: breville, cuisinart, hamilton beach, instant pot, kitchenaid, ninja,
  oster, sodastream, zojirushi
air fryer: gourmia
battery: duracell, energizer, eneloop
blender: blendtec, nutribullet, vitamix
car battery: interstate
charcoal: kingsford
coffee maker: delonghi, keurig, nespresso
container: pyrex, rubbermaid, snapware, sterilite, tupperware
cookware: all clad, calphalon, circulon, greenpan, hexclad, le creuset, lodge,
  tramontina
cooler: coleman, igloo, yeti
fertilizer: miracle gro
golf ball: callaway, srixon, titleist
grill: blackstone, traeger, weber
knife: henckels
light bulb: feit
luggage: delsey, samsonite
mattress: casper, novaform, sealy, serta, tempurpedic
motor oil: castrol, mobil, pennzoil, valvoline
office supplies: crayola, post it, sharpie, ticonderoga
tire: bridgestone, firestone, goodyear, michelin
tool: craftsman, dewalt, greenworks, makita, ryobi
toy: barbie, fisher price, hasbro, hot wheels, lego, mattel, nerf, play doh,
  pokemon, squishmallow
vacuum: bissell, dyson, hoover, irobot, roborock, roomba, shark
vacuum sealer: foodsaver
water bottle: contigo, hydro flask, owala, stanley, thermoflask
water filter: brita, zerowater
air filter: filtrete
disney, kohler, moen, thomasville
`,
  hints: `
bamboo, ceramic, christmas, cordless, filter, folding, golf, halloween,
  inflatable, king, kitchen, led, light, memory foam, microfiber, nonstick,
  patio, piece, pool, queen, set, solar, stainless, steel, twin, wood
`,
};
