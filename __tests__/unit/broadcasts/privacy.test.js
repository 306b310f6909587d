import fc from 'fast-check';
import { createPrivacyCheck } from '../../../functions/domain/broadcasts/privacy.js';
import { buildRecord } from '../../../functions/domain/collections.js';
import { TRADES } from '../../../functions/domain/trades.js';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 400 };

const findPrivateDetail = ({ address = '', ...contactFields }, text) =>
  createPrivacyCheck(
    { address },
    buildRecord('contacts', contactFields, 0),
  )(text);

describe('names', () => {
  test.each([
    ['Avery Sample', "New sink at AVERY SAMPLE's place"],
    ['Avery Sample', 'Sample, Avery: new sink'],
    ['Avery Sample', 'Thanks #AverySample'],
    ['Avery Sample', 'For Avery J. Sample'],
    ['Avery Sample', 'For A. Sample'],
    ['Avery Sample', 'avery.sample99@example.com'],
    ['Avery Sample', 'Ave\u200bry\u00a0Ｓａｍｐｌｅ'],
    ['Blake Example', 'B Example was pleased'],
    ['Dr. Avery Jo Sample Jr.', 'For Avery Sample'],
    ['Sample, Avery', 'For Avery Sample'],
    ['Sample, Avery', 'For Avery J. Sample'],
    ['Sample, Avery', 'For A. Sample'],
    ['Avery Sample (tenant)', 'For Avery Sample'],
    ['Avery and Blake Sample', 'For Blake Sample'],
    ['Avery Demo-Sample', 'For Avery Sample'],
    ["Zoë O'Démo", 'For Zoe O Demo'],
    ['Mrs. Placeholder', "The Placeholders' new sink"],
    ['王小明', '为王小明安装热水器'],
    ['Иван Пример', 'иван пример'],
  ])('%s is found in "%s"', (name, text) => {
    expect(findPrivateDetail({ name }, text)).toBe('full name');
  });

  test.each([
    ['Avery Sample', 'Avery was delighted'],
    ['Avery Sample', 'We took a sample of the water'],
    ['Avery Sample', 'Another job finished by Sample Plumbing'],
    ['Bill Green', 'A green heater cuts the bill'],
    ['Bill', 'A lower water bill'],
    ['Ann Lee', 'Annual leek harvest'],
    ['Pat Wood', 'Patio wood stained'],
    ['Sam Stone', "The owner's stone patio"],
    ['Tom Wall', 'Custom wall shelves'],
    ['Mike Water Heater', 'New water heater'],
    ['Ivy White', 'I white-washed the fence'],
    ['Alex Brown', 'Model 12A. Brown trim'],
    ['???', 'New sink'],
  ])('%s is not found in "%s"', (name, text) => {
    expect(findPrivateDetail({ name }, text)).toBeNull();
  });
});

describe('addresses', () => {
  test.each([
    ['12 Example Court', 'New sink at 12 example ct.'],
    ['12 Example Ct', 'New sink on Example Court'],
    ['12 Example Court', 'New sink at 12 Example'],
    ['12 Example Court', '#12ExampleCourt'],
    ['12B Example Court', '12 Example'],
    ['480 N. Sample St., Apt 4, Denver, CO 80202', '480 North Sample'],
    ['480 Northwest Sample Street', '480 N.W. Sample'],
    ['480 N Sample St Denver CO 80202', 'On Sample Street'],
    ['Apt 4, 480 Sample Street', '480 Sample St'],
    ['Building 2, 480 Sample Street', 'On Sample St'],
    ['#480 Sample Street', '480 Sample'],
    ['Sample Street, Denver, CO 80202', 'On Sample St'],
    ['Rose Cottage, Sample Street', 'On Sample St'],
    ['350 Fifth Avenue', 'On 5th Ave'],
    ['350 5th Ave', '350 Fifth'],
    ['350 W 42nd St', 'On 42 Street'],
    ['9 North Street', 'On North St'],
    ['9 S St. Demo Rd', 'On Saint Demo Road'],
    ['1200 Broadway Denver', 'At 1200 Broadway'],
    ['1200 Broadway', 'At 1,200 Broadway'],
    ['77 Cañón Lane', '77 Canon Ln'],
    ['77 Demo Ridge', 'Up on Demo Ridge'],
    ['Calle Ejemplo 12, Madrid', 'calle ejemplo, 12'],
  ])('%s is found in "%s"', (address, text) => {
    expect(findPrivateDetail({ address }, text)).toBe('street address');
  });

  test.each([
    ['12 Main Street', 'Replaced the main line out to the street'],
    ['12 Oak Place', 'Oak planks, 12 feet long'],
    ['50 Water St', 'New 50-gallon water heater'],
    ['8 Golden Road, Golden, CO 80401', 'Golden, CO 80401'],
    ['8 Demo Road, Federal Way, WA', 'Federal Way'],
    ['Wheat Ridge, CO 80033', 'Wheat Ridge'],
    ['100 1st St', 'New toilet on the 1st floor'],
    ['1 2nd Ave', 'New 1/2 inch pipe, 12 feet'],
    ['4 E St', 'Est. 1998'],
    ['12 Example Court', 'Fitted 112 example tiles'],
    ['', 'New sink'],
  ])('%s is not found in "%s"', (address, text) => {
    expect(findPrivateDetail({ address }, text)).toBeNull();
  });

  test('the check terminates for an address of repeated words', () => {
    const address = `1 ${'5 '.repeat(100)}St`;
    expect(findPrivateDetail({ address }, '5 '.repeat(1000))).toBe(
      'street address',
    );
  });

  test("the contact's other addresses are checked too", () => {
    const moreAddresses = [{ label: 'Cottage', value: '5 Demo Way', town: '' }];
    expect(findPrivateDetail({ moreAddresses }, 'At 5 Demo Wy')).toBe(
      'street address',
    );
  });
});

describe('properties', () => {
  const nameArbitrary = fc.tuple(
    fc.constantFrom('Avery', 'José', 'Søren', 'Mark', 'Rose', 'Li'),
    fc.constantFrom('Sample', "O'Demo", 'Müller', 'Stone', 'Wall', 'Ng'),
  );
  const streetArbitrary = fc.record({
    houseNumber: fc.integer({ min: 1, max: 99999 }).map(String),
    streetName: fc.constantFrom('Example', 'Main', 'Water', 'Peña', 'Old Mill'),
    types: fc
      .constantFrom(
        ['Street', 'St'],
        ['Avenue', 'Ave'],
        ['Boulevard', 'Blvd'],
        ['Drive', 'Dr'],
      )
      .chain(spellings => fc.shuffledSubarray(spellings, { minLength: 2 })),
  });
  const serviceArbitrary = fc.constantFrom(
    ...TRADES.flatMap(trade => trade.services),
  );

  /** Generates a function that re-cases, accents and punctuates words inside other text. */
  const disguiseArbitrary = fc
    .record({
      prefix: serviceArbitrary,
      suffix: serviceArbitrary,
      separator: fc.constantFrom(
        ' ',
        '',
        '  ',
        '-',
        '_',
        '. ',
        ', ',
        '\n',
        '\u00a0',
        ' 🔧 ',
      ),
      accent: fc.constantFrom('', '\u0301', '\u0308', '\u200b'),
      caseMethod: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    })
    .map(({ prefix, suffix, separator, accent, caseMethod }) => words => {
      const phrase = words.join(separator).replace(/[aeiou]/g, `$&${accent}`);
      return `${prefix} (${phrase[caseMethod]().normalize()}) ${suffix}`;
    });

  test('a full name is found however it is written', () => {
    fc.assert(
      fc.property(nameArbitrary, disguiseArbitrary, (words, disguiseWords) => {
        expect(
          findPrivateDetail({ name: words.join(' ') }, disguiseWords(words)),
        ).toBe('full name');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a street address is found however it is written', () => {
    fc.assert(
      fc.property(
        streetArbitrary,
        disguiseArbitrary,
        ({ houseNumber, streetName, types }, disguiseWords) => {
          const address = `${houseNumber} ${streetName} ${types[0]}`;
          const text = disguiseWords([houseNumber, streetName, types[1]]);
          expect(findPrivateDetail({ address }, text)).toBe('street address');
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('text that uses the same words apart is accepted', () => {
    fc.assert(
      fc.property(
        nameArbitrary,
        streetArbitrary,
        serviceArbitrary,
        (words, { houseNumber, streetName, types }, service) => {
          const customer = {
            name: words.join(' '),
            address: `${houseNumber} ${streetName} ${types[0]}`,
          };
          const text = [...words, houseNumber, streetName, service].join(
            ' with ',
          );
          expect(findPrivateDetail(customer, text)).toBeNull();
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('no name or address, however malformed, is found in empty text', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (name, address) => {
        expect(findPrivateDetail({ name, address }, '')).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});
