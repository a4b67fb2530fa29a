import { createFakeDatabase } from './database';

async function openNotesDatabase(service) {
  const database = await service.openDatabase();
  await database.executeBatch([['CREATE TABLE notes (text TEXT NOT NULL)']]);
  return database;
}

const buildInsert = text => ['INSERT INTO notes VALUES (?)', [text]];

it('keeps its rows when it is opened again', async () => {
  const service = createFakeDatabase();
  const database = await openNotesDatabase(service);
  await database.executeBatch([buildInsert('first')]);

  const reopenedDatabase = await service.openDatabase();

  expect(await reopenedDatabase.query('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

it('rolls back a batch when one statement fails', async () => {
  const database = await openNotesDatabase(createFakeDatabase());

  const result = database.executeBatch([buildInsert('first'), buildInsert(null)]);

  await expect(result).rejects.toThrow('NOT NULL');
  expect(await database.query('SELECT * FROM notes')).toEqual([]);
});

it('starts from the file that saveFile received', async () => {
  const saveFile = jest.fn();
  const database = await openNotesDatabase(createFakeDatabase({ saveFile }));
  await database.executeBatch([buildInsert('first')]);

  const restoredService = createFakeDatabase({ initialFile: saveFile.mock.lastCall[0] });

  expect(await restoredService.query('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});
