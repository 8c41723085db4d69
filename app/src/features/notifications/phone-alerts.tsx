import { useLinkTo } from '@react-navigation/native';
import { notificationRoutes } from '@tam/core/notifications/contract';
import { deadlineReminders } from '@tam/core/notifications/reminders';
import { addDays, datesIn } from '@tam/core/time/dates';
import { todayRoutes } from '@tam/core/today/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { PushService } from '../../ports/push';
import { useAccount, useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useUnsentFor } from '../../sync/use-read';

const DAYS_AHEAD = 7;

/** Keeps the phone's push token and local reminders in step with whoever is signed in, and follows tapped alerts. */
export function PhoneAlerts({ push }: { push: PushService }): null {
  const { api, cache, clock } = useAccount();
  const { schedule } = useMe();
  const today = useDate();
  const linkTo = useLinkTo();
  const { data, dataUpdatedAt } = useQuery(cache.optionsFor(todayRoutes.getToday, {}));
  const unsent = useUnsentFor(todayRoutes.getToday, data?.asOf);

  useEffect(() => push.onOpen((link) => linkTo(`/app${link}`)), [push, linkTo]);

  // Tried again with each new answer, which covers a start with no network and a permission given in Settings.
  const registered = useRef(false);
  useEffect(() => {
    async function register(): Promise<boolean> {
      const token = (await push.isAllowed()) ? await push.getToken() : null;
      if (token) await api(notificationRoutes.registerPushToken, { token });
      return token !== null;
    }
    if (registered.current) return;
    registered.current = true;
    void register()
      .catch(() => false)
      .then((done) => (registered.current = done));
  }, [push, api, dataUpdatedAt]);

  useEffect(() => {
    if (!data) return;
    const finishedHere = unsent.flatMap((write) =>
      write.route === 'submitPlan'
        ? `plan-reminder:${write.input.date}`
        : write.route === 'submitReport'
          ? `report-reminder:${write.input.date}`
          : [],
    );
    const week = datesIn({ from: addDays(today, -1), to: addDays(today, DAYS_AHEAD) });
    const reminders = week.flatMap((date) => deadlineReminders(schedule, date, data.answer));
    void push.schedule(reminders.filter(({ at, key }) => at > clock.now() && !finishedHere.includes(key)));
  }, [push, clock, schedule, today, data, unsent]);

  return null;
}
