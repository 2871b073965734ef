import { columnsOf } from './tables';
import { LIST_NAMES } from '../../domain/backupFormat';

const CHANGES = [
  `UPDATE OF ${columnsOf('profile').join(', ')} ON main.profile`,
  ...LIST_NAMES.flatMap((list) =>
    ['INSERT', 'UPDATE', 'DELETE'].map((change) => `${change} ON main.${list}`),
  ),
];

/** Raises the `revision` flag with each change to what a backup holds, so no write can forget to. */
export const COUNT_REVISIONS = CHANGES.map(
  (change, index) => `
    CREATE TEMP TRIGGER revision_${index} AFTER ${change} BEGIN
      INSERT INTO flags VALUES ('revision', 1) ON CONFLICT (name) DO UPDATE SET value = value + 1;
    END;`,
).join('');
