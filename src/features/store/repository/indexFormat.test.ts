import { createHash } from 'node:crypto';

import version2 from '@test/fixtures/stored-journal-v2.json';
import { z } from 'zod';

import { boardSchema } from '@/features/domain/schema';
import { boardTextsSchema, textsOf } from '@/features/domain/search';
import { boardSummarySchema, summarise } from '@/features/domain/summary';
import { foldText } from '@/utils/text';

import { INDEX_VERSION } from './indexFormat';
import { BOARD } from './keys';

// When this fails, raise INDEX_VERSION and add a line. Changing one leaves stored indexes stale.
const FINGERPRINTS = {
  2: 'e6e3885391db',
  3: '2b944246b69e',
  4: '1b71c8ef1568',
};

test('what the index holds changes only with its version', () => {
  const boards = Object.entries(version2)
    .filter(([key]) => key.startsWith(BOARD))
    .map(([, record]) => boardSchema.parse(record['data']));
  const held = [
    [boardSummarySchema, boardTextsSchema].map((schema) => z.toJSONSchema(schema).properties),
    boards.map(summarise),
    boards.map(textsOf),
    foldText('Won’t Łódź, Straße, Ёлка'),
  ];
  const fingerprint = createHash('sha256').update(JSON.stringify(held)).digest('hex').slice(0, 12);
  expect(fingerprint).toBe(FINGERPRINTS[INDEX_VERSION]);
});
