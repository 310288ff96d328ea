import type { CategoryData } from '../types';

export const home: CategoryData = {
  products: `
bedding: bed sheet, bedspread, blanket, comforter, coverlet, duvet,
  mattress pad, mattress protector, mattress topper, pillow, pillowcase, quilt
bed sheet: sheet, sheet set
blanket: throw
towel: bath sheet, bath towel, beach towel, dish towel, dishcloth, hand towel,
  kitchen towel, microfiber towel, shop towel, washcloth
rug: area rug, bath mat, doormat, mat, runner
decor: artwork, candle, clock, curtain, cushion, diffuser, figurine, mirror,
  picture frame, placemat, sculpture, shower curtain, tablecloth, vase, wall art
holiday decor: christmas tree, garland, gift bag, gift bow, gift box, gift tag,
  gift wrap, nativity, nutcracker, ornament, reindeer, ribbon, santa, skeleton,
  snowman, stocking, tissue paper, wreath
furniture: armchair, barstool, bed, bench, bookcase, bunk bed, cabinet, chair,
  chaise, console table, cot, crib, desk, dining set, dresser, headboard, hutch,
  lounger, mattress, nightstand, ottoman, patio set, sofa, stool, table, vanity,
  workbench
chair: office chair, recliner, rocker
sofa: futon, loveseat, sectional
storage: basket, bin, bucket, caddy, cart, container, crate, drawer, hamper,
  hanger, hook, organizer, rack, shelf, shelving, shoe rack, storage bin,
  storage box, tote
container: canister, food storage, lunch box, mason jar
cookware: bakeware, baking sheet, cast iron, dutch oven, griddle, pan, pot, wok
pan: saucepan, sheet pan, skillet
kitchenware: bento, bowl, can opener, carafe, chopper, coaster, colander,
  cookie sheet, cutting board, decanter, dinnerware, dish rack, drinkware,
  drying mat, flatware, glassware, grater, kitchen scale, knife, ladle,
  lazy susan, mandoline, measuring cup, mixing bowl, mug, oven mitt, peeler,
  pitcher, ramekin, salad spinner, serving bowl, serving platter, serving set,
  serving tray, shears, soap dispenser, spatula, spice rack, strainer, teapot,
  timer, tongs, trivet, utensil, whisk, wine glass
water bottle: thermos, tumbler
appliance: air conditioner, air fryer, air purifier, blender, bread maker,
  coffee grinder, coffee maker, deep fryer, dehumidifier, dehydrator,
  electric kettle, espresso machine, fan, food processor, frother,
  garment steamer, hand mixer, heater, humidifier, ice maker, juicer, microwave,
  mixer, pizza oven, pressure cooker, rice cooker, sewing machine, slow cooker,
  stand mixer, steam iron, steam mop, steamer, toaster, toaster oven, tower fan,
  vacuum, vacuum sealer, waffle iron, waffle maker, water dispenser
vacuum: carpet cleaner, robot vacuum, stick vacuum
battery: 9v, aa, aa battery, aaa, aaa battery, alkaline battery, coin cell
lighting: ceiling fan, closet light, flashlight, headlamp, lamp, lantern,
  light bulb, motion light, night light, path light, puck light, security light,
  shop light, solar light, string light
light bulb: bulb
tool: air compressor, bit set, chainsaw, chisel, clamp, drill, hammer,
  hand truck, ladder, multitool, pliers, pressure washer, pruner, rake, ratchet,
  sander, saw, screw, screwdriver, shovel, socket set, step stool, tape measure,
  tool set, toolbox, utility knife, work glove, wrench
hardware: air filter, baby gate, bidet, bungee, cable tie, caulk, deadbolt,
  dimmer, door knob, door lock, duct tape, extension cord, faucet,
  fire extinguisher, flooring, furnace filter, garage door opener,
  garbage disposal, generator, light switch, outlet, padlock, paint,
  power strip, safe, shower head, sink, smoke alarm, super glue,
  surge protector, tarp, tie down, tile, toilet seat, trash can, water filter,
  water softener, weather strip, zip tie
garden: bird feeder, fertilizer, fountain, garden hose, grass seed, hose,
  lawn mower, leaf blower, lopper, mulch, nozzle, plant, planter, potting mix,
  soil, sprinkler, trellis, weed killer, wheelbarrow, wind chime
plant: aloe plant, amaryllis, anthurium, arborvitae, azalea, begonia, bonsai,
  boxwood, bromeliad, cactus, calla, citrus tree, cyclamen, daffodil, dahlia,
  fern, ficus, flower bulb, foliage, fruit tree, gardenia, geranium,
  hanging basket, hibiscus, hosta, houseplant, hyacinth, hydrangea, impatiens,
  monstera, mum, orchid, palm, pansy, perennial, petunia, poinsettia, pothos,
  shrub, succulent, tree
flower: alstroemeria, arrangement, bouquet, chrysanthemum, dozen roses, floral,
  lily, peony, rose, tulip
grilling: grill, propane, smoker
outdoor: canopy, fire pit, gazebo, hammock, shed, umbrella
camping: air mattress, camp chair, cooler, sleeping bag, tent, wagon
sporting goods: baseball, basketball, bike, bodyboard, cornhole, dartboard,
  dumbbell, elliptical, exercise bike, fishing rod, football, frisbee, goggles,
  golf ball, golf club, golf glove, golf tee, helmet, kayak, kettlebell,
  life jacket, paddle board, pickleball, pool float, putter, racket, scooter,
  skateboard, skates, ski pole, sled, snorkel, snow tube, snowboard,
  soccer ball, tennis ball, trampoline, treadmill, trekking pole, volleyball,
  weight bench, yoga mat
toy: action figure, blaster, board game, building blocks, building set,
  dinosaur, doll, dollhouse, game, magnetic tile, model kit, play kitchen,
  playing cards, playset, plush, puzzle, race car, ride on, slime, trading card,
  train set, water balloon, water blaster
book: activity book, atlas, bible, board book, box set, coloring book, cookbook,
  dictionary, hardcover, magazine, novel, paperback, storybook, workbook
office supplies: binder, calendar, clipboard, copy paper, crayon, dry erase,
  envelope, folder, gel pen, glue, highlighter, index card, label maker,
  laminator, marker, notebook, packing tape, pen, pencil, planner, scissors,
  shredder, sketchbook, stapler, stationery, sticky note, tape, whiteboard
luggage: backpack, carry on, duffel
automotive: antifreeze, car battery, car seat, car wax, cargo net, coolant,
  floor mat, fuel additive, ice scraper, jack stand, jump starter, motor oil,
  seat cover, snow brush, sunshade, tire, tire inflator, tire installation,
  washer fluid, windshield, wiper, wiper blade
shaving: shaver, trimmer
toothbrush: brush head, electric toothbrush
floss: water flosser
hair care: curling iron, flat iron, hair dryer
motor oil: 0w20, 10w30, 5w20, 5w30, synthetic oil
bakeware: baking dish, cake pan, casserole dish, cooling rack, loaf pan,
  muffin pan, roaster
pot: stock pot
massager: foot spa, massage gun
trash can: step can
pest control: ant bait, bug spray, fly trap, mouse trap
bathroom scale, bug spray, chlorine, craft kit, dispenser, dolly, firelog,
  firewood, greeting card, grilling, hand warmer, ice melt, ironing board,
  journal, lighter, shelf liner, sticker, stroller, thermostat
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
coffee maker: delonghi, keurig, nespresso
container: pyrex, rubbermaid, snapware, sterilite, tupperware
cookware: all clad, anolon, calphalon, caraway, circulon, farberware,
  gotham steel, greenpan, hexclad, le creuset, lodge, nordic ware, staub, t fal,
  tramontina, viking
cooler: coleman, igloo, yeti
fertilizer: miracle gro
firelog: duraflame
floss: waterpik
furniture: bayside, keter, la z boy, lifetime, sunbrella, suncast
garden: fiskars, flexzilla, ortho, roundup, scotts turf, sunjoe
golf ball: callaway, srixon, titleist
grill: blackstone, traeger, weber
hardware: command strip, first alert, gorilla, kidde, kwikset, schlage
kitchenware: anchor hocking, bentgo, bodum, corelle, corningware, ello, gibson,
  joseph joseph, libbey, mikasa, oneida, oxo, simplehuman, zwilling
knife: henckels
light bulb: feit
lighting: infinity x1, koda, sunforce
luggage: delsey, samsonite
marker: expo, sharpie
mattress: casper, novaform, sealy, serta, tempurpedic
motor oil: castrol, mobil, pennzoil, valvoline
office supplies: avery, crayola, elmers, five star, post it, sharpie, swingline,
  ticonderoga
pen: paper mate, pentel, pilot, uniball
pest control: raid, spectracide, terro, thermacell
plush: squishmallow
shaver: braun, norelco, remington, wahl
sporting goods: bowflex, intex, nordictrack, spalding, taylormade, wilson
thermostat: ecobee
tire: bridgestone, firestone, goodyear, michelin
tool: craftsman, dewalt, greenworks, makita, ryobi
toothbrush: oral b, sonicare
toy: american girl, bandai, barbie, bluey, disney, fisher price, funko, hasbro,
  hatchimals, hello kitty, hot wheels, lego, little tikes, magna tiles, marvel,
  mattel, melissa doug, minecraft, monopoly, nerf, paw patrol, play doh,
  playmobil, pokemon, ravensburger, star wars, tonka, transformers, vtech
vacuum: bissell, dyson, hoover, irobot, roborock, roomba, shark
vacuum sealer: foodsaver
water bottle: camelbak, contigo, hydro flask, owala, simple modern, stanley,
  takeya, thermoflask, zulu
water filter: brita, zerowater
kohler, moen, thomasville
`,
  hints: `
acrylic, bamboo, ceramic, christmas, chrome, collapsible, cordless, decorative,
  filter, folding, garage, golf, halloween, holder, inflatable, king, kitchen,
  led, light, lumen, machine, maker, marble, melamine, memory foam, microfiber,
  mount, nonstick, patio, piece, pool, porcelain, queen, resin, sensor, serving,
  set, shower, silicone, solar, stainless, stand, steel, stoneware, tc, thread,
  twin, volt, wall, watt, wheel, wicker, window, wood
`,
};
