import { z } from 'zod';
import * as input from '../contract/input';
import * as output from '../contract/output';
import { routes } from '../contract/route';
import { checkIn, checkInToReview, checkInType, client } from './entities';

export const MOST_PHOTO_BYTES = 4 * 1024 * 1024;
/** Room for the largest photo in base64. Its exact size is checked once it is decoded. */
const CHECK_IN_BODY_BYTES = 6 * 1024 * 1024;

export const MOST_NOTE_LENGTH = 500;

export const checkInRoutes = routes({
  createCheckIn: {
    method: 'POST',
    path: '/check-ins',
    summary: 'Clock in or out, with a position and a photo',
    role: 'employee',
    topics: ['check-ins', 'attendance'],
    body: z.object({
      id: input.id.nullish(),
      type: checkInType,
      lat: input.number(-90, 90),
      lng: input.number(-180, 180),
      accuracyM: input.number(0, 40_000_000).nullish(),
      mockLocation: z.boolean().nullish(),
      deviceId: input.text(200).nullish(),
      client: client.nullish(),
      note: input.text(MOST_NOTE_LENGTH).nullish(),
      photo: z
        .string('Take a photo.')
        .min(1, 'Take a photo.')
        .max(CHECK_IN_BODY_BYTES)
        .meta({ description: 'A JPEG of at most 4 MiB and 25 megapixels, in base64' }),
    }),
    bodyLimit: CHECK_IN_BODY_BYTES,
    output: checkIn,
    status: 201,
  },
  listCheckIns: {
    method: 'GET',
    path: '/check-ins',
    summary: "A member's check-ins, newest first",
    role: 'employee',
    topics: ['check-ins'],
    query: z.object({ memberId: input.id.optional(), ...input.paging }),
    output: output.page(checkIn),
  },
  getCheckIn: {
    method: 'GET',
    path: '/check-ins/:id',
    summary: 'One check-in',
    role: 'employee',
    topics: ['check-ins', 'company'],
    output: checkInToReview,
  },
  getCheckInPhoto: {
    method: 'GET',
    path: '/check-ins/:id/photo',
    summary: "A check-in's photo, for the member's reviewers only",
    role: 'employee',
    topics: [],
    file: 'image/jpeg',
  },
  getCheckInThumbnail: {
    method: 'GET',
    path: '/check-ins/:id/thumbnail',
    summary: "A small copy of a check-in's photo, for the member's reviewers only",
    role: 'employee',
    topics: [],
    file: 'image/jpeg',
  },
  decideCheckIn: {
    method: 'POST',
    path: '/check-ins/:id/decision',
    summary: 'Approve or reject a check-in, an accepted one too. The first decision stands',
    role: 'manager',
    topics: ['check-ins', 'attendance'],
    body: input.decision,
    output: checkIn,
  },
  approveCheckIns: {
    method: 'POST',
    path: '/check-in-approvals',
    summary: 'Approve several check-ins, passing over any that are already decided',
    role: 'manager',
    topics: ['check-ins', 'attendance'],
    body: z.object({ ids: input.ids(200).min(1, 'Choose at least one check-in.') }),
    output: z.object({ items: z.array(checkIn) }),
  },
  dismissCheckInWarnings: {
    method: 'POST',
    path: '/check-ins/:id/dismiss',
    summary: 'Take a check-in off "Worth a look", leaving its status alone',
    role: 'manager',
    topics: ['check-ins'],
    output: checkIn,
  },
  pickReferencePhoto: {
    method: 'POST',
    path: '/check-ins/:id/reference',
    summary: "Make a check-in's photo the member's reference photo",
    role: 'manager',
    topics: ['check-ins'],
  },
  getContactSheet: {
    method: 'GET',
    path: '/contact-sheet',
    summary: "One calendar date's check-ins of everyone whom the caller reviews, by name",
    role: 'manager',
    topics: ['check-ins', 'company'],
    query: z.object({ date: input.date.optional(), ...input.paging }),
    output: output.page(checkInToReview),
  },
  eraseMemberPhotos: {
    method: 'DELETE',
    path: '/members/:id/photos',
    summary: 'Erase every photo of a member who has left',
    role: 'admin',
    topics: ['check-ins'],
  },
  listLeaverPhotos: {
    method: 'GET',
    path: '/leaver-photos',
    summary: 'The members who have left and whose photos are still kept',
    role: 'admin',
    topics: ['check-ins', 'company'],
    query: z.object(input.paging),
    output: output.page(z.object({ memberId: output.id, name: z.string() })),
  },
  exportOwnRecords: {
    method: 'GET',
    path: '/me/export',
    summary: 'Everything that is recorded about the caller, but for the photos',
    role: 'employee',
    topics: [],
    file: 'application/json',
  },
});
