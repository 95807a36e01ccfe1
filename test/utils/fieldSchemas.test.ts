import {
  amountCentsSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  emailCodeSchema,
  emailSchema,
  optionalPhoneSchema,
} from '../../src/utils/fieldSchemas';

it.each([
  ['a pasted phone', optionalPhoneSchema, '\u202d06\u00a012\u201134 56\u202c', '06 12-34 56'],
  ['a phone in Persian digits', optionalPhoneSchema, '۰۶۱۲۳۴۵۶', '06123456'],
  ['a code in Arabic-Indic digits', emailCodeSchema, '١٢٣٤٥٦', '123456'],
  ['a code with a space', emailCodeSchema, '123 456', '123456'],
  ['an amount in Arabic-Indic digits', amountCentsSchema, '٨٠٫٥٠', 8050],
  ['an integer in full-width digits', createIntegerSchema(1, 720), '４５', 45],
  ['a pasted email address', emailSchema, '\u202aInes@example.com\u202c ', 'ines@example.com'],
])('accepts %s', (_description, schema, text, expected) => {
  expect(schema.parse(text)).toBe(expected);
});

it('reports an invisible text as missing', () => {
  const { error } = createRequiredTextSchema('Enter a name.').safeParse('\u200b');

  expect(error?.issues.map(({ message }) => message)).toEqual(['Enter a name.']);
});

it('keeps an emoji sequence in a required text', () => {
  expect(createRequiredTextSchema('Enter a name.').parse('Zoë 👩\u200d🦰')).toBe('Zoë 👩\u200d🦰');
});
