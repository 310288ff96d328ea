import type { CategoryData } from '../types';

export const meat: CategoryData = {
  products: `
meat: beef, bison, goat, lamb, pork, poultry, ribs, veal
beef: beef chuck, beef loin, beef ribs, beef round, beef shank, beef tongue,
  bottom round, brisket, carne asada, chuck, chuck roast, coulotte,
  eye of round, eye round, flanken, ground beef, inside round, kalbi,
  london broil, oxtail, pot roast, prime rib, rib roast, round roast,
  rump roast, shabu, shaved beef, short plate, short ribs, sirloin tip, steak,
  stew meat, top cap, top round, tri tip, tripe, wagyu
steak: beefsteak, cap steak, chuck eye, filet mignon, flank, flank steak,
  flap meat, hanger steak, inside skirt, loin steak, new york, picanha, porterhouse,
  ribeye, ribeye cap, ribeye steak, sirloin, skirt steak, strip loin,
  strip steak, t bone, tenderloin, tomahawk, top sirloin
ground beef: beef patty, ground chuck, lean ground, organic ground
lamb: ground lamb, lamb chop, lamb leg, lamb loin, lamb rack, lamb shank,
  lamb shoulder, leg of lamb, mutton, rack of lamb
pork: boston butt, country ribs, ground pork, loin chop, pork belly, pork butt,
  pork chop, pork collar, pork cutlet, pork hock, pork loin, pork ribs,
  pork roast, pork shoulder, pork sirloin, pork steak, pork tenderloin,
  rib chop, sirloin chop
pork ribs: baby back, back ribs, spareribs, st louis
ribs: pork ribs, short ribs
poultry: chicken, cornish hen, duck, quail, turkey
chicken: chicken breast, chicken drumstick, chicken feet, chicken gizzard,
  chicken leg, chicken tender, chicken tenderloin, chicken thigh, chicken wing,
  ground chicken, split breast, whole chicken, whole fryer, young chicken
chicken breast: breast
chicken drumstick: drum, drumstick
chicken leg: chicken drumstick, leg quarter
chicken thigh: thigh
chicken wing: drumette, party wing, wing
turkey: fresh turkey, ground turkey, whole turkey
sausage: chorizo, italian sausage
seafood: fish, shellfish, squid
fish: ahi, ahi tuna, barramundi, black cod, branzino, catfish, char, corvina,
  dover sole, flounder, golden pompano, grouper, haddock, halibut, hamachi,
  lingcod, mackerel, monkfish, perch, petrale, pompano, rainbow trout, rockfish,
  sablefish, salmon, sea bass, sea bream, snapper, sole, swordfish, tilapia,
  trout, walleye, yellowfin, yellowtail
salmon: atlantic salmon, coho, king salmon, sockeye
trout: steelhead
shellfish: clam, crab, lobster, mussel, oyster, scallop
crab: crab leg, dungeness, king crab, snow crab
lobster: lobster tail
clam: littleneck, manila clam
italian sausage: hot italian, mild italian, sweet italian
skirt steak: inside skirt, outside skirt
meat, seafood
`,
  brands: `
chicken: foster farms, perdue
turkey: butterball, jennie o
`,
  hints: `
angus, belly, bone in, boneless, choice, chop, cutlet, farmed, fillet, frenched,
  fryer, lean, leg, loin, marbled, prime, roast, shank, shoulder, skinless, usda
`,
};
