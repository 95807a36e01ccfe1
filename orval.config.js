const { readFileSync, writeFileSync } = require('node:fs');

const input = 'server/openapi.json';
const LIMITS_PATH = 'src/config/generatedLimits.ts';

// The limits that the app uses, each with the name of its constant in orval's zod output.
const LIMIT_SOURCES = {
  MAX_CARD_USES: 'issueServiceCardBodyUsesTotalMax',
  MAX_CLOSED_DATES: 'createBranchBodyClosedDatesMax',
  MAX_COMPANIONS_PER_TICKET: 'joinQueueBodyCompanionsMax',
  MAX_DURATION_MINUTES: 'createServiceBodyDurationMinMax',
  MAX_ISSUE_LIMIT: 'createCouponBodyIssueLimitOneMax',
  MAX_LINE_COUNT: 'createOrderBodyLinesMax',
  MAX_NAME_LENGTH: 'createServiceBodyNameMax',
  MAX_NOTE_LENGTH: 'createGuestBodyNoteMax',
  MAX_OPENING_INTERVALS: 'createBranchBodyHoursMax',
  MAX_PHONE_LENGTH: 'createGuestBodyPhoneOneMax',
  MAX_PRICE_CENTS: 'createServiceBodyPriceCentsMax',
  MAX_SEARCH_LENGTH: 'searchMembersQuerySearchMax',
  MAX_SERVICES_PER_TICKET: 'getJoinPreviewQueryServiceIdsMax',
  MAX_SHORT_TEXT_LENGTH: 'createBranchBodyAddressMax',
  MAX_TOPUP_CENTS: 'createTopupBodyAmountCentsMax',
  MAX_WAITING_COUNT: 'createBranchBodyMaxWaitingCountMax',
  MIN_TOPUP_CENTS: 'createTopupBodyAmountCentsMin',
};

/**
 * Replaces the zod output, whose unused schemas Metro would bundle, with `LIMIT_SOURCES` and the
 * document's `x-limits`.
 */
function extractLimits() {
  const source = readFileSync(LIMITS_PATH, 'utf8');
  const fieldLimits = Object.entries(LIMIT_SOURCES).map(([name, sourceName]) => {
    const match = source.match(new RegExp(`const ${sourceName} = (\\d+)`));
    if (!match) throw new Error(`The zod output has no constant ${sourceName}`);
    return [name, match[1]];
  });
  const ruleLimits = Object.entries(JSON.parse(readFileSync(input, 'utf8'))['x-limits']);
  const declarations = [...fieldLimits, ...ruleLimits].map(
    ([name, value]) => `export const ${name} = ${value};\n`,
  );
  writeFileSync(LIMITS_PATH, `// Generated from ${input}. Do not edit.\n${declarations.join('')}`);
}

module.exports = {
  client: {
    input,
    output: {
      target: 'src/api/generated.ts',
      client: 'axios',
      override: { mutator: { path: 'src/api/sendRequest.ts', name: 'sendRequest' } },
    },
  },
  limits: {
    input,
    output: {
      target: LIMITS_PATH,
      client: 'zod',
      override: { zod: { generate: { response: false } } },
    },
    hooks: { afterAllFilesWrite: extractLimits },
  },
};
