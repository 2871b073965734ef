import { backupProfileRules, backupRecordRules } from '../../src/domain/backupFormat';
import { columnsOf, FIELDS } from '../../src/infrastructure/sqlite/tables';
import { ownedPhone } from '../support/runningApp';

// What belongs to one phone, or is derived. A backup would drop any other column that no list has.
const LOCAL_COLUMNS = {
  profile: ['only_row', 'failed_attempts', 'locked_until'],
  photos: ['draft_id'],
  participants: ['job_date', 'job_position'],
};
const LOCAL_TABLES = ['flags', 'drafts', 'photo_imports'];

const BACKUP_RULES = { profile: backupProfileRules, ...backupRecordRules };

let names;
beforeAll(async () => {
  const phone = await ownedPhone();
  names = (source) => [...phone.sql(`SELECT name FROM ${source}`)].map(({ name }) => name).sort();
});

test('every table is in a backup, or is known to belong to one phone', () => {
  expect(names("sqlite_schema WHERE type = 'table'")).toEqual(
    [...Object.keys(BACKUP_RULES), ...LOCAL_TABLES].sort(),
  );
});

test.each(Object.keys(FIELDS))('the field list of %s covers its real columns', (table) => {
  expect(names(`pragma_table_info('${table}') WHERE name <> 'position'`)).toEqual(
    [...columnsOf(table), ...(LOCAL_COLUMNS[table] ?? [])].sort(),
  );
});

test.each(Object.entries(BACKUP_RULES))('a restore reads every field of %s', (table, rules) => {
  expect(Object.keys(rules.fields).sort()).toEqual(
    Object.keys(FIELDS[table])
      .filter((field) => field !== 'file')
      .sort(),
  );
});
