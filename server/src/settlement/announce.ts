import type { Topic } from '@tam/core/contract/live';
import { DISCIPLINE_NAMES, streakInWords } from '@tam/core/rewards/words';
import { earliest, latest } from '@tam/core/time/dates';
import { counted, dateInWords, rangeInWords } from '@tam/core/time/words';
import type { People } from '../access/people';
import { circleOf } from '../access/review';
import type { Tx } from '../platform/context';
import type { Notice } from '../platform/notices';
import type { Difference } from './difference';
import type { StoredBadge, StoredRecord } from './load-ledgers';

type News = Pick<Notice, 'kind' | 'refId' | 'title' | 'body' | 'key'>;

/** An outage, or a long leave that is approved afterwards, brings one notice instead of dozens. */
const MOST_SINGLE_NOTICES = 6;

function summed(
  kind: News['kind'],
  records: StoredRecord[],
  single: (record: StoredRecord) => Omit<News, 'kind' | 'refId'>,
): News[] {
  if (records.length <= MOST_SINGLE_NOTICES)
    return records.map((record) => ({ kind, refId: record.id, ...single(record) }));
  const dates = records.map((record) => record.date);
  const title = `${records.length} discipline records were ${kind === 'penalty' ? 'added' : 'voided'}`;
  return [
    { kind, refId: null, title, body: `For ${rangeInWords(dates.reduce(earliest), dates.reduce(latest))}.` },
  ];
}

const badgeNews = ({ id, date, streakLength, points }: StoredBadge): News => ({
  kind: 'reward',
  refId: id,
  title: `${streakInWords(streakLength)}!`,
  body: `You earned a badge and ${counted(points, 'point')}.`,
  key: `badge:${date}`,
});

const newsOf = ({ newBadges, newPenalties, records }: Difference): News[] => [
  ...summed('penalty', newPenalties, ({ kind, date, points, evidence }) => ({
    title: `${DISCIPLINE_NAMES[kind]}: ${counted(points, 'point')}`,
    body: `${dateInWords(date)}. ${evidence}`,
  })),
  ...summed(
    'penalty-voided',
    records.saved.filter((record) => record.voidedAt),
    ({ kind, date, points, voidReason }) => ({
      title: `${DISCIPLINE_NAMES[kind]} voided: ${counted(-points, 'point')} back`,
      body: `${dateInWords(date)}. ${voidReason}`,
    }),
  ),
  ...newBadges.map(badgeNews),
];

const changed = ({ saved, removed }: Difference['days' | 'records' | 'badges']): boolean =>
  saved.length + removed.length > 0;

const OUTDATES: [Topic, (difference: Difference) => boolean][] = [
  ['attendance', ({ days, records }) => changed(days) || changed(records)],
  ['reports', ({ days, records }) => changed(days) || changed(records)],
  [
    'rewards',
    ({ standingChanged, records, badges }) => standingChanged || changed(records) || changed(badges),
  ],
  ['daily', ({ plans, reports }) => plans.length + reports.length > 0],
];

/** Tells members of their badges and penalties, and hints to those who may see what changed. */
export function announce(tx: Tx, differences: Difference[], people: People): void {
  for (const difference of differences) {
    const news = newsOf(difference);
    for (const each of news) {
      // Everything that one settlement brings shares a single push.
      tx.notify({
        ...each,
        memberId: difference.memberId,
        link: '/rewards',
        silent: each !== news.at(-1),
        evenToActor: true,
      });
    }
  }
  for (const [topic, outdates] of OUTDATES) {
    const ids = differences.filter(outdates).map(({ memberId }) => memberId);
    const audience = [...new Set(ids.flatMap((id) => circleOf(people(id))))];
    if (ids[0]) tx.hint(topic, ids.length === 1 ? ids[0] : null, audience);
  }
}
