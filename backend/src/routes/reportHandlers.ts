import * as desk from '../services/reports/deskActions';
import * as messages from '../services/reports/messages';
import * as photos from '../services/reports/photos';
import { markReportSeen } from '../services/reports/readMarks';
import * as reporter from '../services/reports/reporterActions';
import { createReport } from '../services/reports/reportIntake';
import * as reading from '../services/reports/reportReading';
import type { Handlers } from './handler';

export const reportHandlers = {
  uploadPhoto: (context, { caller, params, readUpload }) => photos.uploadPhoto(context, caller, params.id, readUpload),
  getPhoto: (context, { caller, params, query }) => photos.getPhoto(context, caller, params.fileRef, query.size),
  createReport: (context, { caller, params, body }) => createReport(context, caller, params.id, body),
  listReports: (context, { caller, params, query }) => reading.listReports(context, caller, params.id, query),
  countReports: (context, { caller, params }) => reading.countReports(context, caller, params.id),
  getReport: (context, { caller, params }) => reading.getReport(context, caller, params.id),
  amendReport: (context, { caller, params, body }) => reporter.amendReport(context, caller, params.id, body),
  deleteReport: (context, { caller, params }) => reporter.deleteReport(context, caller, params.id),
  attachPhoto: (context, { caller, params, body }) => reporter.attachPhoto(context, caller, params.id, body.fileRef),
  changeStatus: (context, { caller, params, body }) => desk.changeStatus(context, caller, params.id, body),
  handOverReport: (context, { caller, params, body }) =>
    desk.handOverReport(context, caller, params.id, body.destination),
  setUrgency: (context, { caller, params, body }) => desk.setUrgency(context, caller, params.id, body.urgent),
  markReportSeen: (context, { caller, params, body }) => markReportSeen(context, caller, params.id, body ?? {}),
  listMessages: (context, { caller, params, query }) => messages.listMessages(context, caller, params.id, query),
  postMessage: (context, { caller, params, body }) => messages.postMessage(context, caller, params.id, body),
} satisfies Partial<Handlers>;
