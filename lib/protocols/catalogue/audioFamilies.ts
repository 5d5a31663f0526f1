import type { Family } from './family';

/** Its manufacturer data has an address where the company number belongs, and contains "soundc". */
export const SOUNDCORE: Family = {
  key: 'soundcore',
  maker: 'Soundcore',
  brands: ['soundcore'],
  words: {
    earbuds: ['liberty', 'life', 'space', 'sport', 'aerofit', 'sleep'],
    other: ['motion', 'flare', 'boom'],
  },
  finder: 'the Soundcore app',
};

export const AUDIO_FAMILIES: Family[] = [
  {
    key: 'sony',
    maker: 'Sony',
    companies: [0x012d],
    services: [0xfd82],
    brands: ['sony'],
    nameForm: /^LE_|\bWI-[A-Z]*\d/,
    lines: { other: ['srs-', 'linkbuds speaker'], earbuds: ['wf-', 'wh-', 'linkbuds'] },
    // On its own this would match "Wi-Fi".
    words: { earbuds: ['wi-'] },
  },
  {
    key: 'bose',
    maker: 'Bose',
    companies: [0x009e],
    services: [0xfebe],
    brands: ['bose'],
    nameForm: /^LE-reserved|\bQC ?\d\d\b/i,
    lines: {
      earbuds: ['quietcomfort', 'qc ultra', 'qc earbuds', 'nc 700', 'nc700', 'soundsport'],
      // Some SoundLinks are headphones, so only the speakers' full names count.
      other: ['micro', 'color', 'color ii', 'mini', 'flex', 'revolve'].flatMap((model) => [
        `soundlink ${model}`,
        `${model} soundlink`,
      ]),
    },
    words: { earbuds: ['qc', 'earbuds'] },
  },
  {
    key: 'jbl',
    maker: 'JBL',
    companies: [0x0057, 0x0ecb],
    services: [0xfddf],
    brands: ['jbl'],
    words: {
      earbuds: ['tune', 'live', 'endurance', 'tws', 'reflect', 'tour', 'wave', 'vibe'],
      other: ['charge', 'flip', 'pulse', 'partybox', 'xtreme', 'boombox', 'clip'],
    },
    finder: 'JBL Headphones',
  },
  {
    key: 'jabra',
    maker: 'Jabra',
    companies: [0x0067],
    services: [0xfeff],
    brands: ['jabra'],
    words: { earbuds: ['elite', 'evolve', 'talk'], other: ['speak'] },
    finder: 'Jabra Sound+',
  },
  SOUNDCORE,
  {
    key: 'nothing',
    maker: 'Nothing',
    companies: [0x0ccb],
    brands: ['cmf'],
    lines: { earbuds: ['nothing ear', 'ear (1)', 'ear (2)', 'ear (a)', 'ear (stick)', 'cmf buds'] },
    words: { earbuds: ['ear'], watch: ['watch'] },
    finder: { earbuds: 'Nothing X' },
  },
  {
    key: 'google',
    maker: 'Google',
    lines: { earbuds: ['pixel buds'], watch: ['pixel watch'] },
    finder: 'Find Hub',
  },
  // These three build Tile into some headphones, which their marks keep from being taken for a tag.
  {
    key: 'sennheiser',
    maker: 'Sennheiser',
    companies: [0x0494],
    brands: ['sennheiser'],
    words: { earbuds: ['momentum', 'accentum'] },
  },
  {
    key: 'skullcandy',
    maker: 'Skullcandy',
    companies: [0x07c9],
    brands: ['skullcandy'],
    alsoSentBy: ['earbuds'],
  },
  { key: 'plantronics', maker: 'Plantronics', companies: [0x0055], alsoSentBy: ['earbuds'] },
  {
    key: 'shokz',
    maker: 'Shokz',
    companies: [0x0cac],
    brands: ['shokz'],
    lines: { earbuds: ['openrun', 'openfit', 'openmove', 'openswim'] },
  },
];
