import { isDeepStrictEqual } from 'node:util';
import { changesBetween } from '@tam/core/company/audit';
import type { Company } from '@tam/core/company/entities';
import { rules, type Rules } from '@tam/core/company/rules';
import { assertDeadlinesInOrder, rulesValidFrom, type CompanySettings } from '@tam/core/company/settings';
import { SETTING_WORDS } from '@tam/core/company/words';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { latestRules } from '../../settlement/load-schedules';
import { settle } from '../../settlement/settle';
import { leaveSettingsChanged } from '../leave/entitlements';
import { replanReminders } from '../notifications/reminders';
import { retimeRepeats } from '../sources/repeats';
import { loadCompany } from './load-company';

async function saveRuleVersion(write: Write, next: Rules): Promise<void> {
  const { db, companyId, now } = write;
  const latest = await latestRules(write);
  if (isDeepStrictEqual(latest.rules, next)) return;

  // By arrival, not by action time: an edit that waited on a device must not reach a day that has begun.
  const version = { validFrom: rulesValidFrom(now, latest, next.timezone), rules: JSON.stringify(next) };
  await db
    .insertInto('rule_versions')
    .values({ companyId, ...version })
    .onConflict((conflict) => conflict.columns(['companyId', 'validFrom']).doUpdateSet(version))
    .execute();
  // Today too, for those whose first day it is.
  await settle(write, 'everyone', { from: write.today });
  await replanReminders(write, 'everyone');
  write.hint('schedule', null, 'everyone');
}

export async function updateCompany(write: Write, settings: Partial<CompanySettings>): Promise<Company> {
  const before = await loadCompany(write, write.actor.role);
  const after = { ...before, ...settings };
  assertDeadlinesInOrder(after, settings.reportDeadline ? 'reportDeadline' : 'planDeadline');
  if (isDeepStrictEqual(before, after)) return before;

  await write.db.updateTable('companies').set(settings).where('id', '=', write.companyId).execute();
  await saveRuleVersion(write, rules.parse(after));
  await leaveSettingsChanged(write, before, after);
  if (after.timezone !== before.timezone) await retimeRepeats(write);
  const changes = changesBetween(SETTING_WORDS, before, after);
  await audit(write, { kind: 'rule', summary: 'Changed the company settings', changes });
  write.hint('company', write.companyId, 'everyone');
  return after;
}
