import { createOffice, type TestMember } from './company';
import type { TestServer } from './server';
import { planOneTask, weekdaysIn } from './settled';

type Headers = Record<string, string>;

export const TUESDAY = '2027-02-02';

/** The office at 09:00 on its second day, when the manager has given the employee two tasks. */
export async function startTuesday(server: TestServer) {
  const office = await createOffice(server);
  const { manager, employee } = office;
  await completeDays(server, employee, '2027-02-01', '2027-02-01');
  await server.goTo(`${TUESDAY} 09:00`);
  const assign = async (title: string, changes?: object): Promise<string> =>
    (await manager.post('/tasks', { title, assigneeId: employee.id, ...changes })).id;
  return {
    ...office,
    assign,
    rye: await assign('Bake rye'),
    flour: await assign('Order flour'),
    /** These two give the answer whatever its status. */
    plan: (taskIds: string[], headers?: Headers) =>
      employee.send('PUT', `/daily-plans/${TUESDAY}`, { taskIds }, headers),
    report(doneById: Record<string, boolean>, headers?: Headers) {
      const items = Object.entries(doneById).map(([taskId, done]) => ({ taskId, done }));
      return employee.send('PUT', `/daily-reports/${TUESDAY}`, { items }, headers);
    },
  };
}

/** Plans at 09:00 and reports all done at 17:00, on each weekday. */
export async function completeDays(server: TestServer, member: TestMember, from: string, to: string) {
  for (const date of weekdaysIn(from, to)) {
    await server.goTo(`${date} 09:00`);
    const report = await planOneTask(member, date);
    server.setClock(`${date} 17:00`);
    await report();
  }
}

export const standingOf = (member: TestMember) => member.get('/standing');
