import fs from 'node:fs';

import type { TestPhone } from './TestPhone';

const PAGE_BYTES = 4096;

/** Every page of the database, with the table or index that it belongs to. */
export function pagesOn(phone: TestPhone) {
  const owners = phone.sql('SELECT pageno, name, pagetype FROM dbstat');
  const count = fs.statSync(phone.databasePath).size / PAGE_BYTES;
  return Array.from({ length: count }, (_, index) => {
    const { name = 'pointer map', pagetype } =
      owners.find(({ pageno }) => pageno === index + 1) ?? {};
    return { number: index + 1, name, isLeaf: pagetype === 'leaf' };
  });
}

export const zeroTail = (page: Buffer) => page.fill(0, PAGE_BYTES - 512);

/** Spoils a page, given by its number or as the first leaf of a table or an index. */
export function spoilPage(
  phone: TestPhone,
  which: number | string,
  spoil: (page: Buffer) => unknown = zeroTail,
) {
  const { number } = pagesOn(phone).find(
    (page) => page.number === which || (page.name === which && page.isLeaf),
  );
  const file = fs.readFileSync(phone.databasePath);
  spoil(file.subarray((number - 1) * PAGE_BYTES, number * PAGE_BYTES));
  fs.writeFileSync(phone.databasePath, file);
  return phone;
}
