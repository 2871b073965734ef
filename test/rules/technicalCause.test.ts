import { technicalCause } from '../../src/domain/technicalCause';

const SECRET = 'Hanbit 한빛\n    at Riverside (301호)';

test.each([
  [new TypeError(`${SECRET} is not a function`), /^TypeError\nis not a function\nat /],
  [
    Object.assign(new Error(`disk I/O error in /cache/${SECRET}.jpg`), { code: 'SQLITE_IOERR' }),
    /^Error\nSQLITE_IOERR\ndisk I\/O error/,
  ],
  [
    Object.assign(new SyntaxError(`"${SECRET}" is not valid JSON`), { code: SECRET }),
    /^SyntaxError/,
  ],
  [SECRET, /^Unknown error$/],
  [null, /^Unknown error$/],
])('the cause of error %# names its kind and quotes no record', (error, expected) => {
  expect(technicalCause(error)).toMatch(expected);
  expect(technicalCause(error)).not.toMatch(/Hanbit|한빛|Riverside|301/);
});
