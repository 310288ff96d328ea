import type { Channel } from '../../../src/types/offer';
import type { Cents } from '../../../src/types/primitives';

interface Terms {
  /** Defaults to the warehouse. A weekly deal runs for the current week only. */
  channels?: Channel[];
  limit?: number;
  region?: string;
  isUpcoming?: boolean;
}

export type Deal = [
  itemNumber: string | null,
  name: string,
  offerPrice: Cents | null,
  discount: Cents | null,
  terms?: Terms,
];

const EVERYWHERE: Terms = { channels: ['warehouse', 'online'] };
const ONLINE: Terms = { channels: ['online'] };
const WEEKLY: Terms = { channels: ['weekly'] };

/** Fictional deals. Those on the sample receipts equal the sample catalog's. */
// prettier-ignore
export const deals: Deal[] = [
  ['123456', 'Paper Towels, 12 rolls', 1199, null],
  ['1900600', 'Wireless Headphones', 4999, 1000],
  ['2393914', 'Vitamin D3 Softgels, 600 ct', null, 300, { ...EVERYWHERE, limit: 15 }],
  ['2410310', 'Organic Maple Syrup, 1 L', 1149, 350, { limit: 6 }],
  ['1700100', 'Dishwasher Detergent Pacs, 115 ct', null, 400],
  ['2410422', 'Four-Cheese Frozen Pizza, 4 ct', 999, 400],
  ['2420118', "Men's Fleece Quarter-Zip Jacket", 1499, 500, { ...EVERYWHERE, limit: 10 }],
  ['2410533', 'Wild Sockeye Salmon Fillets, 3 lb', null, 600, { region: 'Northwest' }],
  ['1234567', 'Bath Tissue, 30 rolls', null, 500],
  ['2410644', 'Sparkling Water Variety Pack, 35 cans', null, 280, { limit: 5 }],
  ['1800200', 'Medium Roast Ground Coffee', null, 150, { ...EVERYWHERE, limit: 5 }],
  ['1900500', 'Dual Basket Air Fryer', 6999, 2000],
  ['29001', 'Top Sirloin Steak, per lb', 699, null],
  ['2410755', 'Sea Salt Kettle Chips, 32 oz', null, 220],
  ['2410866', 'Roasted Almonds, 2.5 lb', 1049, 300, EVERYWHERE],
  ['2410977', 'Chewy Granola Bars, 64 ct', null, 330, { ...EVERYWHERE, limit: 10 }],
  ['2411088', 'Organic Marinara Sauce, 3 jars', 899, 300],
  ['2411199', 'Jasmine Rice, 25 lb', null, 400, { limit: 2 }],
  ['2411210', 'Albacore Tuna, 8 cans', 1299, 400, EVERYWHERE],
  ['2411321', 'Honey Oat Cereal, 50 oz', null, 250],
  ['2411432', 'Chicken Potstickers, 4.2 lb', 1099, 380],
  ['2411543', 'Vanilla Ice Cream Bars, 18 ct', null, 320],
  ['2411654', 'Aged White Cheddar, 2 lb', 949, 300],
  ['2411765', 'Greek Yogurt Variety Pack, 20 ct', null, 400, { limit: 4 }],
  ['2411876', 'Sliced Oven-Roasted Turkey, 3 pk', 1199, 350],
  ['2411987', 'Smoked Beef Brisket, 2 lb', null, 500, { region: 'Texas' }],
  ['2412098', 'Coconut Water, 12 bottles', 1099, 300, EVERYWHERE],
  ['2430101', 'Liquid Laundry Detergent, 146 loads', null, 480, { ...EVERYWHERE, limit: 2 }],
  ['2430212', 'Tall Kitchen Trash Bags, 200 ct', 1599, 400, EVERYWHERE],
  ['2430323', 'Disinfecting Wipes, 5 pk', null, 380, { ...EVERYWHERE, limit: 2 }],
  ['2430434', 'AA Alkaline Batteries, 40 ct', 1499, 300, EVERYWHERE],
  ['2440105', 'Daily Multivitamin, 365 tablets', null, 450, { ...EVERYWHERE, limit: 15 }],
  ['2440216', 'Whitening Toothpaste, 5 pk', 1199, 400, EVERYWHERE],
  ['2440327', 'Moisturizing Shampoo, 40 fl oz', null, 270, { ...EVERYWHERE, limit: 3 }],
  ['2440438', 'Allergy Relief Tablets, 120 ct', null, 700, EVERYWHERE],
  ['2420229', "Women's Merino Wool Socks, 6 pairs", 1099, 300, EVERYWHERE],
  ['2420330', "Kids' Hooded Rain Jacket", 1299, 400],
  ['2450109', 'Cotton Sheet Set, Queen', 4499, 1200, EVERYWHERE],
  ['2450210', 'Nonstick Cookware Set, 12 pieces', 7999, 2000, { ...EVERYWHERE, limit: 5 }],
  ['2450321', 'Grain-Free Dog Food, 35 lb', null, 800, { limit: 3 }],
  [null, 'Any Set of 4 All-Season Tires', null, 8000, EVERYWHERE],
  ['2', 'Whole Milk, 2 gal', 599, null, { isUpcoming: true }],
  ['1900700', '55" QLED 4K TV', 37999, null, ONLINE],
  ['2460113', '14" Laptop, 16 GB Memory, 512 GB SSD', 59999, 15000, { ...ONLINE, limit: 2 }],
  ['2460224', 'Mesh Wi-Fi Router, 3 pk', 17999, 5000, ONLINE],
  ['2460335', 'Soundbar with Wireless Subwoofer', null, 6000, ONLINE],
  ['2450432', 'Self-Emptying Robot Vacuum', 29999, 10000, { ...ONLINE, limit: 5 }],
  ['2450543', '12" Memory Foam Mattress, Queen', 44999, 12000, ONLINE],
  ['2450654', 'Six-Piece Modular Fabric Sectional Sofa with Storage Ottoman', 149999, 40000, ONLINE],
  ['2450765', 'Hardside Luggage Set, 2 pieces', null, 4000, ONLINE],
  ['2440549', 'Rechargeable Toothbrush, 2 pk', 6999, 3000, ONLINE],
  ['1900400', 'Extra Virgin Olive Oil, 2 L', 1299, 300, WEEKLY],
  ['2470117', 'Organic Blueberries, 18 oz', 549, 200, WEEKLY],
  ['2470228', 'Hass Avocados, 6 ct', 599, null, WEEKLY],
  ['2470339', 'Butter Croissants, 12 ct', null, 150, WEEKLY],
  ['2470440', 'Teriyaki Chicken Thighs, 2.5 lb', null, 400, { ...WEEKLY, limit: 4 }],
  ['2470551', 'Organic Brown Eggs, 24 ct', null, 200, { ...WEEKLY, limit: 2 }],
  ['2470662', 'Honeycrisp Apples, 4 lb', 549, 150, { ...WEEKLY, region: 'Midwest' }],
  ['2470773', 'Tomato Basil Soup, 2 pk', 799, 250, WEEKLY],
  ['2470884', 'Orange Juice, 3 bottles', null, 300, WEEKLY],
];
