import { z } from 'zod';
import * as input from '../../contract/input';
import * as output from '../../contract/output';
import { routes } from '../../contract/route';
import { meeting } from '../entities';
import { onSources, onSourcesAndTasks } from './topics';

export const meetingFields = z.object({
  title: input.requiredText(200, 'Enter a title.'),
  heldAt: input.instant,
  notes: input.verbatim(20_000).nullable(),
  attendeeIds: input.ids(2000),
});

const { title, heldAt, notes, attendeeIds } = meetingFields.shape;

export const meetingRoutes = routes({
  listMeetings: {
    ...onSourcesAndTasks,
    method: 'GET',
    path: '/meetings',
    summary: "The company's meetings, latest first",
    query: z.object(input.paging),
    output: output.page(meeting),
  },
  createMeeting: {
    ...onSources,
    method: 'POST',
    path: '/meetings',
    summary: 'Add a meeting: by default held now, with no notes or attendees',
    body: z.object({
      id: input.id.nullish(),
      title,
      heldAt: heldAt.nullish(),
      notes: notes.optional(),
      attendeeIds: attendeeIds.nullish(),
    }),
    output: meeting,
    status: 201,
  },
  getMeeting: {
    ...onSourcesAndTasks,
    method: 'GET',
    path: '/meetings/:id',
    summary: 'A meeting. Its action items are the tasks that have it as their `sourceId`',
    output: meeting,
  },
  updateMeeting: {
    ...onSourcesAndTasks,
    method: 'PATCH',
    path: '/meetings/:id',
    summary: 'Edit a meeting',
    body: meetingFields.partial(),
    output: meeting,
  },
  deleteMeeting: {
    ...onSources,
    method: 'DELETE',
    path: '/meetings/:id',
    summary: 'Remove a meeting. Its action items stay',
  },
});
