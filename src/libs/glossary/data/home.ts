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
decor: artwork, candle, clock, curtain, cushion, diffuser, figurine, mirror,
  picture frame, placemat, sculpture, shower curtain, tablecloth, vase, wall art
holiday decor: christmas tree, garland, gift bag, gift wrap, nativity,
  nutcracker, ornament, reindeer, ribbon, santa, skeleton, snowman, wreath
furniture: armchair, barstool, bed, bench, bookcase, bunk bed, cabinet, chair,
  console table, crib, desk, dining set, dresser, headboard, hutch, mattress,
  nightstand, ottoman, patio set, sofa, stool, table, vanity, workbench
chair: office chair, recliner, rocker
sofa: futon, loveseat, sectional
storage: basket, bin, bucket, caddy, cart, container, crate, drawer, hamper,
  hanger, hook, organizer, rack, shelf, shelving, shoe rack, storage bin,
  storage box, tote
container: canister, food storage, lunch box, mason jar
cookware: bakeware, baking sheet, cast iron, dutch oven, griddle, pan, pot, wok
pan: saucepan, sheet pan, skillet
kitchenware: bento, bowl, can opener, carafe, chopper, colander, cutting board,
  decanter, dinnerware, dish rack, flatware, glassware, grater, knife, ladle,
  measuring cup, mixing bowl, mug, peeler, pitcher, ramekin, serving bowl,
  serving set, serving tray, spatula, strainer, teapot, tongs, utensil, whisk,
  wine glass
water bottle: thermos, tumbler
appliance: air conditioner, air fryer, air purifier, blender, bread maker,
  coffee grinder, coffee maker, deep fryer, dehumidifier, dehydrator,
  electric kettle, espresso machine, fan, food processor, frother, hand mixer,
  heater, humidifier, ice maker, juicer, microwave, mixer, pizza oven,
  pressure cooker, rice cooker, sewing machine, slow cooker, stand mixer,
  steam iron, steam mop, steamer, toaster, toaster oven, tower fan, vacuum,
  vacuum sealer, waffle maker, water dispenser
vacuum: carpet cleaner, robot vacuum, stick vacuum
battery: 9v, aa, aa battery, aaa, aaa battery, alkaline battery, coin cell
lighting: ceiling fan, flashlight, headlamp, lamp, lantern, light bulb,
  night light, shop light, solar light, string light
light bulb: bulb
tool: air compressor, chainsaw, drill, hammer, hand truck, ladder, multitool,
  pliers, pressure washer, pruner, rake, sander, saw, screwdriver, shovel,
  socket set, step stool, tape measure, tool set, toolbox, utility knife,
  work glove, wrench
hardware: air filter, bidet, caulk, deadbolt, dimmer, door lock, duct tape,
  extension cord, faucet, fire extinguisher, flooring, furnace filter,
  garage door opener, garbage disposal, generator, outlet, padlock, paint,
  power strip, safe, shower head, sink, smoke alarm, surge protector, tarp,
  tie down, tile, toilet seat, trash can, water filter, water softener
garden: fertilizer, garden hose, grass seed, hose, lawn mower, leaf blower,
  mulch, plant, planter, potting mix, soil, weed killer
plant: amaryllis, azalea, bonsai, bromeliad, fern, geranium, hanging basket,
  hibiscus, hydrangea, mum, orchid, palm, perennial, poinsettia, shrub,
  succulent, tree
flower: bouquet, dozen roses, floral, lily, peony, rose, tulip
grilling: grill, propane, smoker
outdoor: canopy, fire pit, gazebo, hammock, shed, umbrella
camping: air mattress, camp chair, cooler, sleeping bag, tent, wagon
sporting goods: baseball, basketball, bike, bodyboard, dartboard, dumbbell,
  elliptical, exercise bike, fishing rod, football, goggles, golf ball,
  golf club, golf glove, helmet, kayak, kettlebell, life jacket, paddle board,
  pickleball, pool float, racket, scooter, skateboard, sled, snorkel, snowboard,
  soccer ball, tennis ball, trampoline, treadmill, volleyball, yoga mat
toy: action figure, board game, building set, doll, dollhouse, game,
  play kitchen, playset, plush, puzzle, race car, slime, stuffed animal,
  trading card, water blaster
book: activity book, cookbook, novel
office supplies: binder, calendar, clipboard, copy paper, crayon, envelope,
  folder, glue, highlighter, label maker, laminator, marker, notebook, pen,
  pencil, planner, scissors, shredder, stapler, sticky note, tape, whiteboard
luggage: backpack, carry on, duffel
automotive: antifreeze, car battery, car seat, car wax, floor mat, jump starter,
  motor oil, seat cover, sunshade, tire, tire inflator, tire installation,
  washer fluid, wiper, wiper blade
shaving: shaver, trimmer
toothbrush: brush head, electric toothbrush
floss: water flosser
hair care: curling iron, flat iron, hair dryer
motor oil: 0w20, 10w30, 5w20, 5w30, synthetic oil
bathroom scale, bug spray, chlorine, craft kit, firewood, greeting card,
  hand warmer, ice melt, journal, lighter, sticker, stroller
`,
  brands: `
air filter: filtrete
air fryer: gourmia
air purifier: blueair, coway, honeywell, levoit, winix
appliance: black decker, breville, chefman, conair, cuisinart, hamilton beach,
  homedics, instant pot, kitchenaid, lasko, midea, ninja, oster, philips,
  presto, rowenta, sharper image, sodastream, sur la table, therabody, vornado,
  woozoo, zojirushi
automotive: armor all, bfgoodrich, bosch, meguiars, rain x, wd 40
battery: duracell, eneloop, energizer
bedding: beautyrest, berkshire, charisma, pendleton
blender: blendtec, nutribullet, vitamix
car battery: interstate
charcoal: kingsford
coffee maker: delonghi, keurig, nespresso
container: pyrex, rubbermaid, snapware, sterilite, tupperware
cookware: all clad, anolon, calphalon, circulon, farberware, greenpan, hexclad,
  le creuset, lodge, nordic ware, staub, t fal, tramontina, viking
cooler: coleman, igloo, yeti
fertilizer: miracle gro
floss: waterpik
furniture: bayside, keter, la z boy, lifetime, sunbrella, suncast
garden: fiskars, flexzilla, ortho, roundup, scotts turf, sunjoe
golf ball: callaway, srixon, titleist
grill: blackstone, traeger, weber
kitchenware: corelle, corningware, joseph joseph, mikasa, oneida, oxo,
  simplehuman
knife: henckels
light bulb: feit
luggage: delsey, samsonite
mattress: casper, novaform, sealy, serta, tempurpedic
motor oil: castrol, mobil, pennzoil, valvoline
office supplies: crayola, post it, sharpie, ticonderoga
shaver: braun, norelco, remington, wahl
sporting goods: bowflex, intex, nordictrack, spalding, taylormade, wilson
tire: bridgestone, firestone, goodyear, michelin
tool: craftsman, dewalt, greenworks, makita, ryobi
toothbrush: oral b, sonicare
toy: barbie, bluey, disney, fisher price, hasbro, hot wheels, lego,
  little tikes, marvel, mattel, melissa doug, minecraft, nerf, paw patrol,
  play doh, pokemon, squishmallow, star wars, vtech
vacuum: bissell, dyson, hoover, irobot, roborock, roomba, shark
vacuum sealer: foodsaver
water bottle: contigo, hydro flask, owala, stanley, thermoflask
water filter: brita, zerowater
kohler, moen, thomasville
`,
  hints: `
acrylic, bamboo, ceramic, christmas, chrome, collapsible, cordless, decorative,
  filter, folding, garage, golf, halloween, holder, inflatable, king, kitchen,
  led, light, lumen, machine, maker, marble, melamine, memory foam, microfiber,
  mount, nonstick, patio, piece, pool, porcelain, queen, resin, serving, set,
  shower, silicone, solar, stainless, stand, steel, stoneware, tc, thread, twin,
  volt, wall, watt, wheel, wicker, window, wood
`,
};
