import type { SharedSource } from '@tam/core/sources/entities';
import { assertCanEditSource, SOURCE_TABLES } from '../../access/sources';
import type { Write } from '../../platform/context';

/** Hides a source and stops its repeats. Its tasks are other people's work, so they stay, and keep its name. */
export const removeSource =
  (source: SharedSource) =>
  async (write: Write, { id }: { id: string }): Promise<void> => {
    await assertCanEditSource(write, source, id);
    await write.db
      .updateTable(SOURCE_TABLES[source])
      .set({ deletedAt: write.now })
      .where('id', '=', id)
      .execute();
    await write.db
      .updateTable('repeats')
      .set({ stoppedAt: write.now })
      .where('companyId', '=', write.companyId)
      .where('sourceId', '=', id)
      .execute();
    write.hint('sources', id, 'everyone');
    write.hint('tasks', null, 'everyone');
  };
