import { sourceRoutes as routes } from '@tam/core/sources/contract';
import { command, query, type Feature } from '../../platform/feature';
import { createMeeting, getMeeting, listMeetings, updateMeeting } from './meetings';
import { createProcess, getProcess, listProcesses, updateProcess } from './processes';
import { createProject, getProject, listProjects, updateProject } from './projects';
import { removeSource } from './remove';
import { listRepeats } from './repeat-queries';
import { makeDueRepeats } from './repeat-tick';
import { repeatTask, stopRepeat } from './repeats';
import { getRun, listRuns, runProcess } from './runs';

export const sources: Feature = {
  handlers: [
    query(routes.listProjects, listProjects),
    command(routes.createProject, createProject),
    query(routes.getProject, getProject),
    command(routes.updateProject, updateProject),
    command(routes.deleteProject, removeSource('project')),

    query(routes.listProcesses, listProcesses),
    command(routes.createProcess, createProcess),
    query(routes.getProcess, getProcess),
    command(routes.updateProcess, updateProcess),
    command(routes.deleteProcess, removeSource('process')),
    query(routes.listRuns, listRuns),
    command(routes.runProcess, runProcess),
    query(routes.getRun, getRun),

    query(routes.listMeetings, listMeetings),
    command(routes.createMeeting, createMeeting),
    query(routes.getMeeting, getMeeting),
    command(routes.updateMeeting, updateMeeting),
    command(routes.deleteMeeting, removeSource('meeting')),

    query(routes.listRepeats, listRepeats),
    command(routes.repeatTask, repeatTask),
    command(routes.stopRepeat, stopRepeat),
  ],
  tick: makeDueRepeats,
};
