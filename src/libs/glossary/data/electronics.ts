import type { CategoryData } from '../types';

export const electronics: CategoryData = {
  products: `
electronics: camera, computer, drone, game console, headphones, phone, printer,
  projector, smartwatch, speaker, tablet, television
television: oled, qled, smart tv
computer: all in one, chromebook, desktop, gaming pc, laptop
headphones: headset
speaker: soundbar, subwoofer
camera: dash cam, doorbell, security camera, webcam
networking: mesh wifi, modem, router
printer ink: ink, ink cartridge, toner
charger: charging cable, power bank, power station
appliance: chest freezer, cooktop, dishwasher, dryer, gas range, range hood,
  refrigerator, upright freezer, wall oven, washing machine, wine cooler
memory card: micro sd, sd card
adapter, antenna, appliance, battery backup, blu ray, cable, docking station,
  fitness tracker, flash drive, game controller, hard drive, keyboard,
  memory card, microphone, monitor, mouse, phone case, radio, scanner,
  screen protector, smart plug, ssd, streaming stick, stylus, turntable,
  tv mount, video game, walkie talkie
`,
  brands: `
camera: arlo, blink, canon, gopro, instax, lorex, nikon
charger: mophie, ubio
computer: acer, asus, dell, hp, imac, lenovo, msi
game console: nintendo, playstation, ps5, xbox
headphones: airpods, beats, bose, jabra, jlab, shokz, skullcandy
laptop: macbook
phone: iphone, motorola, pixel
phone case: otterbox
printer: brother, epson
router: eero, netgear, tp link
security camera: eufy, simplisafe, wyze
smartwatch: apple watch, fitbit, garmin
speaker: alexa, echo dot, jbl, sonos
streaming stick: chromecast, fire stick
tablet: ipad, kindle
television: hisense, roku, tcl, vizio
airtag, anker, belkin, electrolux, frigidaire, galaxy, logitech, maytag,
  microsoft, panasonic, samsung, sandisk, seagate, sony, whirlpool
`,
  hints: `
bluetooth, digital, fhd, gaming, ghz, hdmi, intel, qhd, ryzen, uhd, usb, wifi,
  wireless
`,
};
