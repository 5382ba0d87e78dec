import { sql } from '../../../backend/platform/database/sql.js';
import { hostWorkshop, putInThePast } from '../workshops.js';

async function host(member, name, fields) {
  const workshop = await hostWorkshop(member, {
    title: member.say(`${name}.title`),
    description: member.say(`${name}.description`),
    joinUrl: `https://meet.example/${encodeURIComponent(member.say(`${name}.link`))}`,
    ...fields,
  });
  return workshop.id;
}

export async function addWorkshops({ owner, colleague, school, student }, { server }) {
  async function hold(member, name, attendee) {
    const id = await host(member, name, { registered: [attendee] });
    await putInThePast(server, { id });
    await member.put(`/workshops/${id}/attendance`, { everyone: true });
    const { certificateCode } = await server.db.row(
      sql`select certificate_code from registrations where workshop_id = ${id}`,
    );
    return { [name]: id, [`${name}Certificate`]: certificateCode };
  }

  const full = (seated, next) => ({ capacity: 1, registered: [seated], waiting: [next] });
  return {
    workshop: await host(owner, 'workshop', { registered: [colleague] }),
    emptyWorkshop: await host(owner, 'emptyWorkshop'),
    fullWorkshop: await host(school, 'fullWorkshop', full(owner, colleague)),
    awaitedWorkshop: await host(colleague, 'awaitedWorkshop', full(student, owner)),
    ...(await hold(owner, 'pastWorkshop', colleague)),
    ...(await hold(school, 'attendedWorkshop', owner)),
  };
}
