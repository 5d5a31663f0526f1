import { describeName } from '@/lib/protocols/catalogue/describe';
import { isSameName, plainName } from '@/lib/protocols/catalogue/pairedName';

const NAMES = {
  earbuds: {
    'Galaxy Buds3 Pro (1A2B) LE': 'Samsung Galaxy Buds3 Pro',
    'Buds3 Pro (1A2B) LE': 'Samsung Galaxy Buds3 Pro',
    'Jo’s Galaxy Buds2': 'Samsung Galaxy Buds2',
    'Galaxy Buds2 Pro (1A': 'Samsung Galaxy Buds2 Pro',
    'LE_WF-C500': 'Sony WF-C500',
    'WH-1000XM5': 'Sony WH-1000XM5',
    'LE_WI-C310': 'Sony WI-C310',
    'WI-1000X': 'Sony WI-1000X',
    'LE_LinkBuds S': 'Sony LinkBuds S',
    'LE-Bose QC35 II': 'Bose QC35 II',
    'LE-Bose QuietComf': 'Bose QuietComfort',
    'Bose NC 700 HP': 'Bose NC 700 HP',
    'LE-Bose SoundSport': 'Bose SoundSport',
    'LE-Bose Sport Earbuds': 'Bose Sport Earbuds',
    'JBL TUNE510BT-LE': 'JBL TUNE510BT',
    'JBL Live Pro 2': 'JBL Live Pro 2',
    'JBL Endurance Peak': 'JBL Endurance Peak',
    'JBL T115TWS': 'JBL earbuds',
    'Jabra Elite 85t': 'Jabra Elite 85t',
    'Jabra Evolve2 65': 'Jabra Evolve2 65',
    'Jabra Talk 45': 'Jabra Talk 45',
    'Soundcore Liberty Air 2': 'Soundcore Liberty Air 2',
    'Ear (2)': 'Nothing Ear (2)',
    'Ear (stick)': 'Nothing Ear (stick)',
    'CMF Buds Pro': 'Nothing CMF Buds Pro',
    'Redmi Buds 5 Pro': 'Xiaomi Redmi Buds 5 Pro',
    'HUAWEI FreeBuds Pro 3': 'Huawei FreeBuds Pro 3',
    'Jo’s Pixel Buds Pro': 'Google Pixel Buds Pro',
    'Zoë’s AirPods Pro': 'AirPods Pro',
    'Amazfit PowerBuds': 'Amazfit PowerBuds',
    'OnePlus Buds 3': 'Earbuds',
    'Jo’s head phones': 'Headphones',
  },
  watch: {
    'Galaxy Watch4 (1A2B)': 'Samsung Galaxy Watch4',
    'Galaxy Wat': 'Samsung Galaxy Watch',
    'Versa 3': 'Fitbit Versa 3',
    Sense: 'Fitbit Sense',
    Ionic: 'Fitbit Ionic',
    Blaze: 'Fitbit Blaze',
    Forerunn: 'Garmin Forerunner',
    'fēnix 7X': 'Garmin fēnix 7X',
    'Venu Sq': 'Garmin Venu Sq',
    'Instinct 2': 'Garmin Instinct 2',
    EPIX: 'Garmin EPIX',
    vivoactive4S: 'Garmin vivoactive4S',
    'vi\u0301vomove 3': 'Garmin vívomove 3',
    'Amazfit Bip U': 'Amazfit Bip U',
    'Redmi Watch 4 1A2B': 'Xiaomi Redmi Watch 4',
    'HUAWEI WATCH GT 4-1A2': 'Huawei WATCH GT 4',
    'HUAWEI WAT': 'Huawei WATCH',
    'Polar Grit X 1A2B3C4D': 'Polar Grit X',
    'Polar V800 1A2B3C4D': 'Polar V800',
    'Suunto Vertical 123456': 'Suunto Vertical',
    'Suunto 9 Peak': 'Suunto 9 Peak',
    'COROS APEX 2 1A2B3C': 'Coros APEX 2',
    'VERTIX 2': 'Coros VERTIX 2',
    'Steel HR 1A': 'Withings Steel HR',
    'Jo’s Apple Watch': 'Apple Watch',
    'PIXEL WATCH': 'Google PIXEL WATCH',
    TicWatch: 'Watch',
  },
  band: {
    'Galaxy Fit2 (1A2B)': 'Samsung Galaxy Fit2',
    'Charge 6': 'Fitbit Charge 6',
    'Inspire HR': 'Fitbit Inspire HR',
    Luxe: 'Fitbit Luxe',
    Alta: 'Fitbit Alta',
    'Ace 3': 'Fitbit Ace 3',
    'vívosmart 5': 'Garmin vívosmart 5',
    'HRM-Pro:123456': 'Garmin HRM-Pro',
    'Mi Smart Band 5': 'Xiaomi Mi Smart Band 5',
    'Amazfit Band 7': 'Amazfit Band 7',
    'Amazfit Ban': 'Amazfit Band',
    'Xiaomi Smart Band 9 1A2B': 'Xiaomi Smart Band 9',
    'HUAWEI Band 8-1A2': 'Huawei Band 8',
    'Polar H9 1A2B3C4D': 'Polar H9',
    'Polar H7 1A2B3C4D': 'Polar H7',
    'Polar Sense 1A2B3C4D': 'Polar Sense',
    'WHOOP 4C0000001': 'Whoop band',
    'Oura Ring 4': 'Oura Ring 4',
    'HONOR Band 5': 'Fitness band',
  },
  other: {
    'SRS-XB13': 'Sony SRS-XB13',
    'LE-Bose SoundLink Micro': 'Bose SoundLink Micro',
    'LE-Bose Color II SoundLink': 'Bose Color II SoundLink',
    'JBL Pulse 4': 'JBL Pulse 4',
    'JBL PartyBox 110': 'JBL PartyBox 110',
    'Jabra Speak2 55': 'Jabra Speak2 55',
    'soundcore Motion+': 'Soundcore Motion+',
    'Edge 530': 'Garmin Edge 530',
    '[TV] Samsung 7 Series (55)': 'Samsung TV',
    '[AV] Samsung Soundbar': 'Samsung soundbar',
    '[LG] webOS TV OLED55': 'LG TV',
    'iTAG  ': 'iTag',
    'Kitchen speaker': 'Speaker',
    'Jo’s iPhone': 'Phone',
  },
};

describe.each(Object.entries(NAMES))('names of the kind %s', (kind, names) => {
  test.each(Object.entries(names))('"%s" is %s', (name, description) => {
    expect(describeName(name)).toMatchObject({ kind, description });
  });
});

test.each([
  ['LE-reserved_N', 'Bose'],
  ['LE-Bose SoundLink', 'Bose'],
  ['LE-Bose SoundLink AE2', 'Bose'],
  ['LE_Jo', 'Sony'],
  ['JBL Char', 'JBL'],
  ['Galaxy S24', 'Samsung'],
  ['Watchdog', null],
  ['Broadband hub', null],
  ['Wi-Fi setup', null],
  ['Nano 33 BLE Sense', null],
  ['Fast Charge 2', null],
  ['Venue lights', null],
  ['', null],
])('"%s" gives the maker %s and no kind', (name, maker) => {
  expect(describeName(name)).toMatchObject({ maker, kind: null });
});

test.each([
  ['Galaxy Buds3 Pro (1A2B) LE', 'Galaxy Buds3 Pro'],
  ['Buds3 Pro (3C4D)', 'Galaxy Buds3 Pro'],
  ['Polar H10 1A2B3C4D', 'H10'],
  ['LE_WF-1000XM4', 'WF-1000XM4'],
  ['Forerunner', null],
  ['Jabra Elite', null],
  ['Jo’s AirPods Pro', null],
])('the exact model in "%s" is %s', (name, model) => {
  expect(describeName(name).model).toBe(model);
});

test.each([
  ['LE-Bose QC35', 'Bose QC35'],
  ['LE_WH-1000XM4', 'WH-1000XM4'],
  ['JBL Tune-LE', 'JBL Tune'],
  ['Buds2 (1A2B) LE', 'Buds2 (1A2B)'],
  ['LEGO Hub BLE', 'LEGO Hub BLE'],
  ['LE-', 'LE-'],
])('"%s" is plainly "%s"', (advertised, plain) => {
  expect(plainName(advertised)).toBe(plain);
});

test.each([
  ['LE_WH-1000XM4', 'WH-1000XM4', true],
  ['JBL TUNE510BT-LE', 'JBL Tune510BT', true],
  ["LE-Zoe's Bose", 'Zoë’s Bose', true],
  ['LE-Bose QuietComfort 35 Se', 'Bose QuietComfort 35 Series II', true],
  ['Galaxy Buds3 Pro (1A2B) L', 'Galaxy Buds3 Pro (1A2B)', true],
  ['Buds3 Pro (1A2B) LE', 'Galaxy Buds3 Pro (1A2B)', true],
  ['Galaxy Buds3 Pro (1A2B) LE', 'Galaxy Buds3 Pro (3C4D)', false],
  ['LE_WH-1000XM4', 'WH-1000XM5', false],
  ['LE-Bose', 'Bose QC35', false],
  ['JBL Endurance Peak-LE', 'JBL Endurance Peak 3', false],
  ['LE-reserved_N', 'reserved_N', false],
  ['', '', false],
])('"%s" against the paired "%s": %s', (advertised, paired, isSame) => {
  expect(isSameName(advertised, paired)).toBe(isSame);
});
