import { faker } from "@faker-js/faker/locale/en";

import { createEntry, type Entry } from "@/domain/entries/entry";

const REUSED_PASSWORD_COUNT = 20;

/** Logins with a realistic mix of random, memorable and reused passwords. Equal seeds give equal fields. */
export function generateEntries(entryCount: number, createUuid: () => string, seed = 1): Entry[] {
  faker.seed(seed);
  const now = Date.now();
  const generateMemorablePassword = (): string => `${faker.person.firstName()}${faker.number.int(9999)}!`;
  const reusedPasswords = faker.helpers.multiple(generateMemorablePassword, { count: REUSED_PASSWORD_COUNT });
  const passwordGenerators = [
    { weight: 6, value: () => faker.internet.password({ length: faker.number.int({ min: 12, max: 24 }) }) },
    { weight: 3, value: generateMemorablePassword },
    { weight: 1, value: () => faker.helpers.arrayElement(reusedPasswords) },
  ];

  return Array.from({ length: entryCount }, (_, entryIndex) => {
    const title = faker.company.name();
    return createEntry(createUuid(), now, {
      title,
      username: faker.internet.exampleEmail().toLowerCase(),
      password: faker.helpers.weightedArrayElement(passwordGenerators)(),
      urls: [`https://${faker.helpers.slugify(title).toLowerCase()}-${entryIndex}.example/login`],
      notes: faker.datatype.boolean(0.2) ? faker.lorem.sentences(2) : "",
      favorite: faker.datatype.boolean(0.01),
      passwordChangedAt: faker.date.past({ years: 2, refDate: now }).getTime(),
    });
  });
}
