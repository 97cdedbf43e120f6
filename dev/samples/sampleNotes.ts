import { HUES, type HueName } from '../../src/theme/hues';
import type { NodeFixture } from './buildRecords';

export const SAMPLE_PASSWORD = 'fern';
export const SAMPLE_IMAGE_PATHS = [
  'images/guest-house.jpg',
  'images/print.jpg',
  'images/kiosk.jpg',
] as const;

function createSample(
  title: string,
  ageHours: number,
  [iconId, hueName]: [string, HueName] | [],
  fields: NodeFixture,
): NodeFixture {
  const createdAt = new Date(Date.now() - ageHours * 3_600_000).toISOString();
  return {
    title,
    createdAt,
    iconId: iconId ?? null,
    iconColor: hueName ? HUES[hueName].accent : null,
    ...fields,
  };
}

const LISBON = createSample('Lisbon', 20, ['map-pin', 'red'], {
  body: '14–19 April. Flights are booked; trains to Sintra are not.',
  children: [
    createSample('Day plans', 22, ['map', 'pink'], {
      children: [
        createSample('Alfama and the castle', 22, [], {
          body: 'Tram 28 before nine, while it is still empty.',
        }),
        createSample('Sintra', 23, ['train-front', 'teal'], {
          body: 'Trains leave Rossio every half hour. Book Pena Palace ahead.',
          keywords: ['booking'],
        }),
        createSample('Belém', 24, [], { body: 'Monastery first, custard tarts after.' }),
      ],
    }),
    createSample('Guest house', 21, [], {
      imagePath: SAMPLE_IMAGE_PATHS[0],
      keywords: ['booking', 'family'],
      body: 'Check-in from 15:00. The key box is left of the green door.\n\nReception +44 20 7946 0958\nstay@example.com\nhttps://example.com/booking/4471\n\nAsk for the room that faces the river.',
    }),
    createSample('Packing', 76, ['luggage', 'blue'], {
      isList: true,
      body: '[ ] Passports\n[ ] Adapter\n[ ] Sun cream\n[x] Walking shoes\n[x] Rain jacket\n[x] Guide book\n[x] Chargers',
    }),
    createSample('Where to eat', 100, ['utensils', 'orange'], {
      children: [
        createSample('Kiosk by the river', 900, [], {
          imagePath: SAMPLE_IMAGE_PATHS[2],
          body: 'Fresh lemonade, opens at 10',
        }),
        createSample('Ana’s favourite', 100, ['fish', 'blue'], {
          body: 'Grilled sardines. Cash only, closed on Mondays.',
        }),
      ],
    }),
    createSample('Phrases', 190, [], { body: 'A conta, por favor' }),
  ],
});

const WORK = createSample('Work', 1, ['briefcase', 'blue'], {
  children: [
    createSample('This week', 1, ['target', 'red'], {
      isList: true,
      keywords: ['urgent'],
      body: '[x] Send the March figures\n[ ] Review Priya’s draft\n[ ] Book a room for Thursday',
    }),
    createSample('Team meeting', 50, ['users', 'teal'], {
      body: 'Launch moves to the 24th. Sam writes the announcement; I check the prices.',
    }),
    createSample('Workshop ideas', 300, ['lightbulb', 'amber'], {
      keywords: ['ideas'],
      bgColor: HUES.violet.background.light,
      body: 'Start with the customer letters. No slides before lunch.',
    }),
  ],
});

const TRAVEL = createSample('Travel', 20, ['plane', 'violet'], {
  children: [
    LISBON,
    createSample('Past trips', 2000, ['archive', 'teal'], {
      children: [createSample('Skye', 4000, ['mountain', 'green'], { children: [] })],
    }),
    createSample('Wish list', 700, ['star', 'amber'], { keywords: ['ideas'], children: [] }),
  ],
});

const RECIPES = createSample('Recipes', 100, ['chef-hat', 'green'], {
  children: [
    createSample('Baking', 100, ['croissant', 'orange'], {
      children: [
        createSample('Lemon drizzle cake', 100, ['cake-slice', 'amber'], {
          body: 'Zest of two lemons, 225 g butter, 4 eggs\n\nBake for 45 minutes at 180 °C. Pour the syrup over while it is warm.',
        }),
      ],
    }),
    createSample('Baked sea bream', 660, ['fish', 'blue'], {
      keywords: ['weekend'],
      body: 'Score the skin three times on each side, fill with fennel and lemon slices, then 20 minutes at 200 °C',
    }),
    createSample('Crème brûlée', 1200, ['egg', 'amber'], {
      keywords: ['weekend'],
      body: '500 ml cream, 5 yolks, 1 vanilla pod. Chill overnight.',
    }),
  ],
});

export const SAMPLE_NOTES: readonly NodeFixture[] = [
  createSample('Groceries', 0.5, ['shopping-basket', 'orange'], {
    isList: true,
    listSort: 'uncheckedFirst',
    bgColor: HUES.amber.background.light,
    body: '[ ] Oat milk\n[x] Eggs\n[ ] Lemons\n[ ] Sourdough\n[x] Coffee beans\n[ ] Basil\n[x] Tomatoes\n[ ] Dishwasher tablets',
  }),
  WORK,
  TRAVEL,
  RECIPES,
  createSample('Boiler service', 170, ['wrench', 'teal'], {
    keywords: ['urgent', 'family'],
    body: 'Call +44 20 7946 0123 before Friday. Ask about the pressure valve.',
  }),
  createSample('Print for the hallway', 290, [], {
    imagePath: SAMPLE_IMAGE_PATHS[1],
    body: '50 × 70, oak frame',
  }),
];
