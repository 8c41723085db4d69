import { checkInRoutes as routes } from '@tam/core/check-ins/contract';
import { command, query, type Feature } from '../../platform/feature';
import { createCheckIn } from './create';
import { approveCheckIns, decideCheckIn, dismissWarnings } from './decide';
import { eraseMemberPhotos, eraseOldPhotos, listLeaverPhotos } from './erase-photos';
import { exportOwnRecords } from './own-records';
import { getPhoto, getThumbnail, pickReferencePhoto } from './photos';
import { getCheckIn, getContactSheet, listCheckIns } from './queries';

export const checkIns: Feature = {
  handlers: [
    command(routes.createCheckIn, createCheckIn),
    query(routes.listCheckIns, listCheckIns),
    query(routes.getCheckIn, getCheckIn),
    query(routes.getCheckInPhoto, getPhoto),
    query(routes.getCheckInThumbnail, getThumbnail),
    command(routes.decideCheckIn, decideCheckIn),
    command(routes.approveCheckIns, approveCheckIns),
    command(routes.dismissCheckInWarnings, dismissWarnings),
    command(routes.pickReferencePhoto, pickReferencePhoto),
    query(routes.getContactSheet, getContactSheet),
    command(routes.eraseMemberPhotos, eraseMemberPhotos),
    query(routes.listLeaverPhotos, listLeaverPhotos),
    query(routes.exportOwnRecords, exportOwnRecords),
  ],
  tick: eraseOldPhotos,
};
