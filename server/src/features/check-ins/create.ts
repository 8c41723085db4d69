import { randomUUID } from 'node:crypto';
import type { checkInRoutes } from '@tam/core/check-ins/contract';
import { nearestWorkplace } from '@tam/core/check-ins/distance';
import type { CheckIn } from '@tam/core/check-ins/entities';
import { awaitsDecision, delayMinOf, judgeCheckIn } from '@tam/core/check-ins/verdict';
import { restsOnDeviceClock, warningsAbout } from '@tam/core/check-ins/warnings';
import { BROWSER_OFF, CHECK_IN_NAMES, NO_WORKPLACE, reasonsInWords } from '@tam/core/check-ins/words';
import { refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { momentInWords } from '@tam/core/time/words';
import { lockPerson, type Person } from '../../access/people';
import { circleOf } from '../../access/review';
import type { Write } from '../../platform/context';
import { insertOf } from '../../platform/database/statement';
import { notifyReviewers } from '../notifications/notify-reviewers';
import { loadCircumstances } from './circumstances';
import { daysOf, mayBeLocked, settleAround } from './days';
import { parsePhoto, preparePhoto } from './prepare-photo';

function askForDecision(write: Write, person: Person, checkIn: CheckIn): void {
  notifyReviewers(write, person, {
    refId: checkIn.id,
    title: `${person.name}'s ${CHECK_IN_NAMES[checkIn.type]} needs a decision`,
    body: `${momentInWords(checkIn.at, write.actor.timezone)} · ${reasonsInWords(checkIn.reasons)}`,
  });
}

export async function createCheckIn(
  write: Write,
  input: InputOf<typeof checkInRoutes.createCheckIn>,
): Promise<CheckIn> {
  const { db, companyId, actor, runtime } = write;
  const attempt = {
    id: input.id ?? randomUUID(),
    memberId: actor.id,
    type: input.type,
    at: write.actedAt,
    deviceAt: write.deviceAt,
    receivedAt: write.now,
    lat: input.lat,
    lng: input.lng,
    accuracyM: input.accuracyM ?? null,
    mockLocation: input.mockLocation ?? false,
    client: input.client ?? null,
    deviceId: input.deviceId || null,
    note: input.note || null,
  };
  const photo = parsePhoto(input.photo);
  // Serializes the check-ins of one device, so that `shared_device` also covers concurrent ones.
  const deviceLockKeys = attempt.deviceId ? [`device ${companyId} ${attempt.deviceId}`] : [];
  const [, person, circumstances, jpeg] = await Promise.all([
    write.lock([actor.id, ...deviceLockKeys]),
    lockPerson(write, actor.id),
    loadCircumstances(write, attempt, photo.hash),
    preparePhoto(photo),
  ]);
  const nearest = nearestWorkplace(attempt, circumstances.workplaces);
  if (!nearest) throw refused('no_workplace', NO_WORKPLACE);
  if (attempt.client === 'browser' && circumstances.browserCheckIns === 'off')
    throw refused('browser_off', BROWSER_OFF);

  // Most check-ins can be judged without knowing their day, which takes another round trip.
  const needsDay = restsOnDeviceClock(attempt) || mayBeLocked(write, attempt, circumstances.lockedThrough);
  const [day = null] = needsDay ? await daysOf(write, [attempt]) : [];
  const monthLocked =
    day !== null && circumstances.lockedThrough !== null && day.date <= circumstances.lockedThrough;
  const warnings = warningsAbout(attempt, circumstances, day);
  const verdict = judgeCheckIn(
    { ...attempt, delayMin: delayMinOf(attempt), warnings, monthLocked },
    nearest,
    circumstances,
  );

  const photoPath = `checkins/${companyId}/${attempt.id}.jpg`;
  const row = { ...attempt, ...nearest, ...verdict, companyId, warnings, photoPath, photoHash: photo.hash };
  // The row goes in first, so a reused id is refused before it can replace another check-in's photo.
  await Promise.all([db.executeQuery(insertOf('check_ins', row)), settleAround(write, [row])]);
  await runtime.photos.write(photoPath, jpeg);

  const checkIn = { ...row, reviewerId: null, decidedAt: null, decisionReason: null, selfApproved: false };
  write.hint('check-ins', checkIn.id, circleOf(person));
  if (awaitsDecision(checkIn)) askForDecision(write, person, checkIn);
  return checkIn;
}
