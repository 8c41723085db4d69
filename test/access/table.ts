import type { Contract } from '@tam/core/contract';
import { metresAway, MILL_STREET, PASSWORD } from '../api/company';
import { leaveFrom } from '../api/leave';
import { EARLY } from '../api/schedule';
import { periodsOn, TODAY, TOMORROW, YESTERDAY, type Company } from './company';
import type { Input } from './fields';
import { admin, anyone, circle, manager, managers, members, only, owner, reviewers, type Rule } from './who';

const [year, month, name, reason] = [2027, '2027-02', 'Another name', 'As agreed'];
const approved = { status: 'approved', reason };
const repeat = { every: 'week', weekdays: [3] };
const password = 'four new unrelated words';

/**
 * For each route, a valid request and who may make it. Write a row from the rules, not from the handler.
 * Between them a route's rows fill each of its id fields, and a create's own `id` with one that is in use.
 */
export function table(the: Company): Record<keyof Contract, Rule | Rule[]> {
  const memberId = the.owner.id;
  const { email } = the.colleague;
  const comment = { id: the.comment, body: reason };
  const attendeeIds = [memberId, the.manager.id];
  const steps = attendeeIds.map((assigneeId) => ({ title: name, assigneeId }));
  /** With no member named, the callers get their own. */
  const personal = (input?: Input) => [circle({ ...input, memberId }), members(input)];
  /** Plans and reports are always the caller's own, so it is a rule that refuses the owner's task in one. */
  const notTheirTask = { colleague: 409, manager: 409, otherManager: 409, admin: 409 };

  return {
    getServerInfo: anyone(),
    register: [
      anyone({ email: 'new@example.com', password, name, inviteCode: the.inviteCode }),
      anyone({ email: 'new@example.com', password, name, companyName: name, timezone: 'Asia/Tokyo' }),
    ],
    login: anyone({ email, password: PASSWORD }),
    requestResetCode: anyone({ email }),
    resetPassword: anyone({ email, code: the.resetCode, password }),
    logout: members(),
    getMe: members(),
    updateMe: members({ name }),
    changePassword: members({ currentPassword: PASSWORD, password }),
    exportOwnRecords: members(),
    issueResetCode: admin({ id: memberId }),

    getCompany: members(),
    updateCompany: admin({ lateGraceMin: 5 }),
    rotateInviteCode: admin(),
    listMembers: members(),
    getMember: members({ id: memberId }),
    updateMember: admin({ id: memberId, role: 'manager', managerId: the.manager.id }),
    listWorkplaces: members(),
    createWorkplace: admin({ ...MILL_STREET, id: the.workplace }),
    updateWorkplace: admin({ id: the.workplace, name }),
    deleteWorkplace: admin({ id: the.workplace }),
    getTile: admin({ z: 1, x: 1, y: 1 }),
    listAuditRecords: [admin({ memberId }), admin()],

    listShifts: members(),
    createShift: admin({ ...EARLY, id: the.shift, forEveryone: true }),
    updateShift: admin({ id: the.shift, end: '16:00' }),
    deleteShift: admin({ id: the.shift }),
    listShiftAssignments: [...personal(), ...personal({ shiftId: the.shift })],
    createShiftAssignment: admin({ id: the.assignment, memberId, shiftId: the.shift, from: YESTERDAY }),
    updateShiftAssignment: admin({ id: the.assignment, to: TOMORROW }),
    deleteShiftAssignment: admin({ id: the.assignment }),
    listHolidays: members(),
    createHoliday: admin({ id: the.holiday, date: YESTERDAY, name }),
    updateHoliday: admin({ id: the.holiday, date: '2027-02-10' }),
    deleteHoliday: admin({ id: the.holiday }),
    importHolidays: admin({ holidays: [TOMORROW, YESTERDAY].map((date) => ({ date, name })) }),
    listHolidayPlaces: admin({ within: 'DE' }),
    suggestHolidays: admin({ place: 'DE.BY', year }),
    getRoster: managers({ week: TODAY }),
    copyLastWeek: managers({ week: '2027-02-08' }),
    setDayOverride: reviewers({ memberId, date: '2027-02-07', shiftId: the.shift }),
    clearDayOverride: reviewers({ memberId, date: '2027-02-06' }),
    listDaysOff: [memberId, undefined].map((memberId) =>
      members({ memberId, from: TODAY, to: '2027-02-07' }),
    ),

    getToday: members(),
    listTasks: [
      ...personal(),
      ...personal({ view: 'assigned' }),
      ...personal({ q: 'private' }),
      members({ sourceId: the.project }),
      members({ runId: the.run }),
    ],
    createTask: [undefined, the.project].map((sourceId) =>
      members({ id: the.task, title: name, assigneeId: memberId, sourceId }),
    ),
    getTask: [
      circle({ id: the.task }),
      only('owner', 'colleague', 'otherManager', 'admin')({ id: the.delegatedTask }),
      members({ id: the.projectTask }),
    ],
    updateTask: [
      owner({ id: the.task, title: name }),
      owner({ id: the.projectTask, source: 'meeting', sourceId: the.meeting }),
      manager({ id: the.assignedTask, assigneeId: the.admin.id }),
    ],
    deleteTask: [owner({ id: the.projectTask }), manager({ id: the.assignedTask })],
    moveTask: [
      ...['accepted', 'declined', 'done'].map((to) => owner({ id: the.assignedTask, to, reason })),
      manager({ id: the.assignedTask, to: 'cancelled' }),
      owner({ id: the.task, to: 'accepted' }),
    ],
    commentOnTask: [
      circle({ ...comment, taskId: the.assignedTask }),
      members({ ...comment, taskId: the.projectTask }),
    ],

    listProjects: members(),
    getProject: members({ id: the.project }),
    createProject: members({ id: the.project, name }),
    updateProject: only('owner', 'admin')({ id: the.project, archived: true }),
    deleteProject: only('owner', 'admin')({ id: the.project }),
    listMeetings: members(),
    getMeeting: members({ id: the.meeting }),
    createMeeting: members({ id: the.meeting, title: name, attendeeIds }),
    updateMeeting: only('owner', 'admin')({ id: the.meeting, attendeeIds }),
    deleteMeeting: only('owner', 'admin')({ id: the.meeting }),
    listProcesses: members(),
    getProcess: members({ id: the.process }),
    createProcess: managers({ id: the.process, name, steps }),
    updateProcess: only('admin', 'manager')({ id: the.process, steps }),
    deleteProcess: only('admin', 'manager')({ id: the.process }),
    runProcess: members({ id: the.run, processId: the.process, assigneeId: memberId, repeat }),
    listRuns: members({ processId: the.process }),
    getRun: members({ id: the.run }),
    listRepeats: [the.task, the.run, undefined].map((instanceId) => members({ instanceId })),
    repeatTask: owner({ taskId: the.task, ...repeat }),
    stopRepeat: only('owner', 'admin')({ id: the.repeat }),

    submitPlan: owner({ date: TOMORROW, taskIds: [the.task] }, notTheirTask),
    submitReport: owner({ date: TODAY, items: [{ taskId: the.task, done: true }] }, notTheirTask),
    listRoutineDays: personal({ month }),
    decideLateSync: reviewers({ id: the.lateSync, ...approved }),
    getStanding: personal(),
    listRewards: personal(),
    giveBonus: reviewers({ id: the.bonus, memberId, points: 5, reason }),
    listDisciplineRecords: personal(),
    voidDisciplineRecord: reviewers({ id: the.record, reason }),
    excuseDay: reviewers({ date: YESTERDAY, memberId, reason }),
    createDispute: owner({ id: the.dispute, recordId: the.record, reason }),
    decideDispute: reviewers({ id: the.dispute, ...approved }),

    createCheckIn: members({
      id: the.checkIn,
      type: 'in',
      ...metresAway(40),
      accuracyM: 9,
      photo: the.photo,
    }),
    listCheckIns: personal(),
    getCheckIn: circle({ id: the.checkIn }),
    getCheckInPhoto: reviewers({ id: the.checkIn }),
    getCheckInThumbnail: reviewers({ id: the.checkIn }),
    decideCheckIn: reviewers({ id: the.checkIn, ...approved }),
    approveCheckIns: reviewers({ ids: [the.checkIn, the.oddCheckIn] }),
    dismissCheckInWarnings: reviewers({ id: the.oddCheckIn }),
    pickReferencePhoto: reviewers({ id: the.checkIn }),
    getContactSheet: managers({ date: TODAY }),
    listLeaverPhotos: admin(),
    eraseMemberPhotos: admin({ id: the.deactivated.id }),

    listAttendanceDays: personal({ month }),
    getAttendanceDay: personal({ date: YESTERDAY }),
    confirmAttendanceDay: reviewers({ date: YESTERDAY, memberId }),
    createCorrection: personal({ id: the.correction, date: TODAY, periods: periodsOn(TODAY), reason }),
    decideCorrection: reviewers({ id: the.correction, ...approved }),
    cancelCorrection: reviewers({ id: the.approvedCorrection, reason }),

    listLeaveRequests: personal(),
    requestLeave: personal({ id: the.leave, ...leaveFrom('2027-02-15') }),
    decideLeave: reviewers({ id: the.leave, ...approved }),
    cancelLeave: [
      owner({ id: the.leave }, { manager: 409, admin: 409 }),
      reviewers({ id: the.approvedLeave, reason }, { owner: 409 }),
    ],
    getLeaveBalance: personal({ year }),
    getLeaveFacts: personal({ year }),
    getLeaveCalendar: members({ month }),
    listLeaveEntitlements: [admin({ memberId }), admin()],
    setLeaveAllowance: admin({ id: memberId, days: 20 }),
    listLeaveAdjustments: personal(),
    adjustLeave: admin({ id: the.adjustment, memberId, days: 1, reason }),

    getTeamBoard: managers(),
    getBoardEntry: reviewers({ memberId }),
    getApprovals: managers(),
    getAttendanceReport: personal({ month }),
    exportAttendanceReport: personal({ month }),
    getAttendanceByDay: personal({ month }),
    getTaskReport: personal({ month }),
    exportTaskReport: personal({ month }),
    getTasksByDay: personal({ month }),
    getPayroll: admin({ month }),
    exportPayrollCsv: [admin({ month }), admin({ month, sheet: 'daily' })],
    exportPayrollWorkbook: admin({ month }),
    getMonthClosing: admin({ month }),
    lockMonth: admin({ month: '2027-01' }),
    reopenMonth: admin({ month: '2027-01' }),

    listNotifications: members(),
    markNotification: owner({ id: the.notification, read: true }),
    markAllRead: members(),
    registerPushToken: members({ token: 'ExponentPushToken[phone]' }),
  };
}
