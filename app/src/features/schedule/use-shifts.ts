import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Shift } from '@tam/core/schedule/entities';
import { usePages, type PagedReading } from '../../sync/use-read';

export const useShifts = (): PagedReading<Shift> => usePages(scheduleRoutes.listShifts, { limit: 200 });
