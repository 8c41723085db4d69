import type { NotificationKind } from '@tam/core/notifications/kinds';
import type { Instant } from '@tam/core/time/instants';
import { sql } from 'kysely';
import { statement } from './database/statement';

/** Its payload is `{ ids }`, the notifications to push. */
export const PUSH_JOB = { name: 'send-push', maxAttempts: 8 };

/** Something to tell a member: a row in their list, and a push to their phones. */
export interface Notice {
  memberId: string;
  kind: NotificationKind;
  refId: string | null;
  title: string;
  body: string;
  /** The app's address of the item, such as `/tasks/<id>`. */
  link: string;
  /** A member gets one notice for a key, however often it is given. */
  key?: string;
  /** Listed without a push of its own. */
  silent?: boolean;
  /** For an outcome, such as a badge, that is news even to the member whose action led to it. */
  evenToActor?: boolean;
}

/** Stores the notices, given as JSON with their ids, and queues one push job for those whose member has a phone to reach. */
export const saveNotices = statement(
  ({ companyId, at, notices }: { companyId: string; at: Instant; notices: string }) => sql`
    with given as (
      select * from json_to_recordset(${notices}) as notice (
        id uuid, "memberId" uuid, kind text, "refId" uuid, title text, body text, link text, key text, silent boolean
      )
    ), saved as (
      insert into notifications (id, "companyId", "memberId", kind, "refId", title, body, link, key, at)
      select id, ${companyId}, "memberId", kind, "refId", title, body, link, key, ${at} from given
      on conflict do nothing
      returning id
    )
    select graphile_worker.add_job(
      ${sql.lit(PUSH_JOB.name)}, json_build_object('ids', json_agg(id)), max_attempts => ${sql.lit(PUSH_JOB.maxAttempts)}
    )
    from saved join given using (id)
    where silent is not true and exists (select from push_tokens where "memberId" = given."memberId")
    having count(*) > 0
  `,
);
