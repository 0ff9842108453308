import type { DraftKind } from './contract';
import { exchange } from './turns';

/** How a line goes on after a fact. The first word of each ending tells them apart. */
export const LINK = ', so we can';
export const ENDINGS = {
  question: { for: 'suspect', against: 'rule out', neither: 'say nothing' },
  choice: { for: 'favor', against: 'rule out', neither: 'say nothing' },
} as const satisfies Record<DraftKind, Record<string, string>>;

export const requestFor = (question: string): string =>
  `${question} Say what each fact shows, if anything.`;

const example = (question: string, reply: string): string =>
  exchange(requestFor(question), `${reply}\n`);

/** Each hypothesis has a topic of a word or two, by which the lines below it name it. */
export const RATING_EXAMPLES: Record<DraftKind, string[]> = {
  question: [
    example(
      'Why is the boat taking on water?',
      `- Rain is getting in (rain)
- The hull is cracked (hull)
- Someone left the valve open (valve)
- The pump has failed (pump)
It fills just as fast under a roof, so we can rule out (rain).
We scraped a rock in June, so we can suspect (hull).
The seats are painted blue, so we can say nothing.
It hums and spits out water as usual, so we can rule out (pump).
It only happens after my nephew has borrowed it, so we can suspect (valve).`,
    ),
    example(
      'Why are people leaving the chess club?',
      `- The fees are too high (fees)
- They dislike the new chairman (chairman)
- The hall is too cold (cold)
It began the month that Mr Hill took over, so we can suspect (chairman).
The radiators keep it at 22 degrees, so we can rule out (cold).
My cousin drives a van, so we can say nothing.
They come back whenever the evening is free of charge, so we can suspect (fees).`,
    ),
  ],
  choice: [
    example(
      'Which instrument should I learn?',
      `- Take up the piano (piano)
- Flute lessons in Bristol (flute)
- Play the drums at home (drums)
- A Welsh harp (harp)
We have thin walls and a newborn, so we can rule out (drums).
I want something that fits in a bag, so we can favor (flute).
My uncle drives a van, so we can say nothing.
My fingertips are too sore to pluck strings, so we can rule out (harp).`,
    ),
    example(
      'What should we do with the yard?',
      `- Plant roses by the gate (roses)
- Leave it as it is (leave)
- Put in an apple tree (apple)
The children keep hurting themselves on thorns, so we can rule out (roses).
The postman comes at nine, so we can say nothing.
We would love to make our own cider, so we can favor (apple).
The landlord will fine us unless it is tidied, so we can rule out (leave).`,
    ),
  ],
};
