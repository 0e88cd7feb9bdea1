import { expect, test } from 'vitest';
import { startTestServer } from '../testing/startTestServer';
import { insertRow, prepared, updateRow } from './prepared';

test('a prepared query takes new arguments each time, and keeps its own constants', async () => {
  const { services, admin } = await startTestServer();
  const { workspaceId } = admin.user;
  const tag = (id, name, color) => ({ id, workspaceId, name, nameKey: name, color, contactCount: 0 });
  const redOutside = prepared((db, low: string, high: string) =>
    db
      .selectFrom('tags')
      .select('name')
      .where((is) => is.or([is('id', '>', high), is('id', '<', low)]))
      .where('color', '=', 'red')
      .orderBy('id'),
  );

  await services.database.write(workspaceId, async ({ db }) => {
    for (const row of [tag('a', 'Ant', 'red'), tag('b', 'Bee', 'blue'), tag('c', 'Cat', 'red')])
      await insertRow(db, 'tags', row);
    await updateRow(db, 'tags', 'a', { name: "Ant's", color: undefined });
    await updateRow(db, 'tags', 'b', { name: 'Bat', color: 'red' });
  });

  expect(await redOutside(services.database.read, 'b', 'b')).toEqual([{ name: "Ant's" }, { name: 'Cat' }]);
  expect(await redOutside(services.database.read, 'c', 'z')).toEqual([{ name: "Ant's" }, { name: 'Bat' }]);
});
