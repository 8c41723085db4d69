import { z } from 'zod';
import * as output from '../contract/output';

export const auditKind = z.enum([
  'member',
  'rule',
  'schedule',
  'correction',
  'check-in',
  'leave',
  'discipline',
  'lock',
]);
export type AuditKind = z.infer<typeof auditKind>;

/** Each value is as people read it. */
const change = z.object({ label: z.string(), from: z.string().nullable(), to: z.string().nullable() });
export type Change = z.infer<typeof change>;

export const auditRecord = z.object({
  seq: z.number(),
  at: output.instant,
  actorId: output.id,
  kind: auditKind,
  summary: z.string(),
  memberId: output.id.nullable(),
  changes: z.array(change),
  reason: z.string().nullable(),
});
export type AuditRecord = z.infer<typeof auditRecord>;

/** For each field of a thing, its label and how its value is spelled. */
export type FieldWords<Thing> = {
  [Field in keyof Thing]: readonly [label: string, spell: (value: Thing[Field]) => string | null];
};

/** The fields that read differently afterwards. With nothing before, that is all of them. */
export function changesBetween<Thing extends object>(
  words: FieldWords<Thing>,
  before: NoInfer<Thing> | null,
  after: NoInfer<Thing>,
): Change[] {
  return (Object.keys(words) as (keyof Thing)[])
    .map((field) => {
      const [label, spell] = words[field];
      return { label, from: before && spell(before[field]), to: spell(after[field]) };
    })
    .filter(({ from, to }) => from !== to);
}
