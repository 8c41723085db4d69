import { fold } from '../text/search';
import type { Task } from './entities';

/** A task is found when this text holds every one of the search's words. */
export const searchTextOf = ({ title, description }: Pick<Task, 'title' | 'description'>): string =>
  fold(description ? `${title} ${description}` : title);
