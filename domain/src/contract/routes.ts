import * as account from '../schemas/account';
import * as alert from '../schemas/alert';
import { idParams as params, pageOf, pageQuery } from '../schemas/common';
import * as escort from '../schemas/escort';
import * as news from '../schemas/news';
import * as org from '../schemas/organization';
import * as place from '../schemas/place';
import * as report from '../schemas/report';
import type { Route } from './route';

const anOrg = org.organizationSchema;
const aReport = report.reportDetailSchema;
const anEscort = escort.escortSchema;

/** The whole HTTP API. The server registers it, the app calls it, and OpenAPI is generated from it. */
// prettier-ignore
export const ROUTES = {
  getConfig: { method: 'GET', path: '/config', open: true, response: account.serverConfigSchema, summary: 'Settings that the app needs' },

  requestCode: { method: 'POST', path: '/auth/code', open: true, body: account.codeRequest, summary: 'Send a one-time code' },
  verifyCode: { method: 'POST', path: '/auth/verify', open: true, body: account.verifyRequest, response: account.sessionSchema, summary: 'Sign in with a code' },
  signOut: { method: 'DELETE', path: '/auth/session', summary: 'Sign out' },
  beginPasskeyRegistration: { method: 'POST', path: '/auth/passkeys/register/options', response: account.passkeyChallengeSchema, summary: 'Begin adding a passkey' },
  finishPasskeyRegistration: { method: 'POST', path: '/auth/passkeys/register', body: account.passkeyAnswer, response: account.passkeySchema, summary: 'Add a passkey' },
  beginPasskeySignIn: { method: 'POST', path: '/auth/passkeys/sign-in/options', open: true, response: account.passkeyChallengeSchema, summary: 'Begin signing in with a passkey' },
  finishPasskeySignIn: { method: 'POST', path: '/auth/passkeys/sign-in', open: true, body: account.passkeyAnswer, response: account.sessionSchema, summary: 'Sign in with a passkey' },
  listPasskeys: { method: 'GET', path: '/auth/passkeys', query: pageQuery, response: pageOf(account.passkeySchema), summary: 'List my passkeys' },
  deletePasskey: { method: 'DELETE', path: '/auth/passkeys/:id', params, summary: 'Remove a passkey' },

  getMe: { method: 'GET', path: '/me', response: account.userSchema, summary: 'Read my account' },
  updateMe: { method: 'PATCH', path: '/me', body: account.profileChange, response: account.userSchema, summary: 'Change my name, or whether replies are mailed to me' },
  deleteMe: { method: 'DELETE', path: '/me', summary: 'Delete my account' },
  setPushToken: { method: 'PUT', path: '/me/push-token', body: account.pushTokenRequest, summary: 'Store a push token on my memberships' },
  getNews: { method: 'GET', path: '/me/news', query: news.newsQuery, response: news.newsSchema, summary: 'Catch up: my organizations, active alerts, alarms and unread news of reports' },
  listMyAlerts: { method: 'GET', path: '/me/alerts', query: alert.alertQuery, response: pageOf(alert.alertSchema), summary: 'List alerts of all my organizations, newest first' },
  listMyEscorts: { method: 'GET', path: '/me/escorts', response: pageOf(anEscort), summary: 'List my running escort, in any organization' },

  listOrgs: { method: 'GET', path: '/orgs', query: pageQuery, response: pageOf(anOrg), summary: 'List my organizations' },
  createOrg: { method: 'POST', path: '/orgs', body: org.newOrganization, response: anOrg, summary: 'Create an organization' },
  joinOrg: { method: 'POST', path: '/orgs/join', body: org.joinRequest, response: anOrg, summary: 'Join by code' },
  updateOrg: { method: 'PATCH', path: '/orgs/:id', params, body: org.organizationChange, response: anOrg, summary: 'Change name, phone numbers or hidden names' },
  replaceJoinCode: { method: 'POST', path: '/orgs/:id/join-code', params, response: anOrg, summary: 'Replace the join code' },
  listMembers: { method: 'GET', path: '/orgs/:id/members', params, query: org.memberQuery, response: pageOf(org.memberSchema), summary: 'List or search members, staff first' },
  changeRole: { method: 'PATCH', path: '/orgs/:id/members/:userId', params: org.memberParams, body: org.roleChange, response: org.memberSchema, summary: 'Change a role' },
  removeMember: { method: 'DELETE', path: '/orgs/:id/members/:userId', params: org.memberParams, summary: 'Remove a member, or leave' },
  getDeskStaffing: { method: 'GET', path: '/orgs/:id/desk', params, response: org.deskStaffingSchema, summary: 'Ask whether anyone is at each desk' },
  setDeskPresence: { method: 'PUT', path: '/orgs/:id/desk', params, body: org.deskPresence, summary: 'Say that a Console is visible, or no longer is' },

  listCategories: { method: 'GET', path: '/orgs/:id/categories', params, query: pageQuery, response: pageOf(org.categorySchema), summary: 'List categories, oldest first' },
  createCategory: { method: 'POST', path: '/orgs/:id/categories', params, body: org.newCategory, response: org.categorySchema, summary: 'Add a category' },
  addSuggestedCategories: { method: 'POST', path: '/orgs/:id/categories/suggested', params, summary: 'Add the suggested categories that are missing' },
  updateCategory: { method: 'PATCH', path: '/categories/:id', params, body: org.categoryChange, response: org.categorySchema, summary: 'Change or deactivate a category' },

  listPlaces: { method: 'GET', path: '/orgs/:id/places', params, query: pageQuery, response: pageOf(place.placeSchema), summary: 'List places' },
  createPlace: { method: 'POST', path: '/orgs/:id/places', params, body: place.newPlace, response: place.placeSchema, summary: 'Add a place' },
  importPlaces: { method: 'POST', path: '/orgs/:id/places/import', params, query: place.importQuery, upload: true, response: place.importResultSchema, summary: 'Import or preview CSV or GeoJSON' },
  updatePlace: { method: 'PATCH', path: '/places/:id', params, body: place.placeChange, response: place.placeSchema, summary: 'Rename or move a place' },
  deletePlace: { method: 'DELETE', path: '/places/:id', params, summary: 'Remove a place' },

  uploadPhoto: { method: 'POST', path: '/orgs/:id/photos', params, upload: true, response: report.uploadSchema, summary: 'Upload a photo' },
  getPhoto: { method: 'GET', path: '/photos/:fileRef', params: report.photoParams, query: report.photoQuery, jpeg: true, summary: 'Download a photo or its thumbnail' },

  createReport: { method: 'POST', path: '/orgs/:id/reports', params, body: report.newReport, response: aReport, summary: 'Send a report, once per clientId' },
  listReports: { method: 'GET', path: '/orgs/:id/reports', params, query: report.reportQuery, response: pageOf(report.reportSchema), summary: 'List my reports, or the queue' },
  countReports: { method: 'GET', path: '/orgs/:id/reports/counts', params, response: report.reportCountsSchema, summary: 'Count open, waiting and unread reports' },
  getReport: { method: 'GET', path: '/reports/:id', params, response: aReport, summary: 'Read a report with its history' },
  amendReport: { method: 'PATCH', path: '/reports/:id', params, body: report.reportAmendment, response: aReport, summary: 'Add a late GPS fix, or correct the photo count' },
  deleteReport: { method: 'DELETE', path: '/reports/:id', params, summary: 'Withdraw a submitted report' },
  changeStatus: { method: 'POST', path: '/reports/:id/status', params, body: report.statusChange, response: aReport, summary: 'Set the next status' },
  handOverReport: { method: 'POST', path: '/reports/:id/handover', params, body: report.handover, summary: 'Hand a report to the other desk' },
  setUrgency: { method: 'POST', path: '/reports/:id/urgency', params, body: report.urgencyChange, response: aReport, summary: 'Raise or lower a report’s urgency' },
  markReportSeen: { method: 'POST', path: '/reports/:id/seen', params, body: report.seenRequest, summary: 'Say that the thread is on a visible screen' },
  attachPhoto: { method: 'POST', path: '/reports/:id/photos', params, body: report.photoAttachment, response: aReport, summary: 'Attach a photo that follows its report' },
  listMessages: { method: 'GET', path: '/reports/:id/messages', params, query: pageQuery, response: pageOf(report.messageSchema), summary: 'List messages, oldest first' },
  postMessage: { method: 'POST', path: '/reports/:id/messages', params, body: report.newMessage, response: report.messageSchema, summary: 'Post text or a photo' },

  listAlerts: { method: 'GET', path: '/orgs/:id/alerts', params, query: alert.alertQuery, response: pageOf(alert.alertSchema), summary: 'List alerts, newest first' },
  sendAlert: { method: 'POST', path: '/orgs/:id/alerts', params, body: alert.newAlert, response: alert.alertSchema, summary: 'Broadcast an alert' },
  countAudience: { method: 'GET', path: '/orgs/:id/alerts/audience', params, response: alert.audienceSchema, summary: 'Count the members that an alert reaches' },
  endAlert: { method: 'POST', path: '/alerts/:id/end', params, response: alert.alertSchema, summary: 'Expire an alert now' },

  listEscorts: { method: 'GET', path: '/orgs/:id/escorts', params, query: pageQuery, response: pageOf(anEscort), summary: 'List running escorts and unclosed alarms, alarms first, or my own' },
  startEscort: { method: 'POST', path: '/orgs/:id/escorts', params, body: escort.newEscort, response: anEscort, summary: 'Start an escort' },
  listAlarms: { method: 'GET', path: '/me/alarms', query: pageQuery, response: pageOf(anEscort), summary: 'List unacknowledged alarms at all my security desks, oldest first' },
  getEscort: { method: 'GET', path: '/escorts/:id', params, response: anEscort, summary: 'Read an escort' },
  listEscortPoints: { method: 'GET', path: '/escorts/:id/points', params, query: pageQuery, response: pageOf(escort.escortPointSchema), summary: 'List the trail, newest first' },
  addEscortPoints: { method: 'POST', path: '/escorts/:id/points', params, body: escort.pointBatch, response: anEscort, summary: 'Add positions' },
  callForHelp: { method: 'POST', path: '/escorts/:id/help', params, body: escort.walkerPress, response: anEscort, summary: 'Raise the alarm' },
  declareSafe: { method: 'POST', path: '/escorts/:id/safe', params, body: escort.walkerPress, response: anEscort, summary: 'End the escort as safe' },
  cancelEscort: { method: 'POST', path: '/escorts/:id/cancel', params, response: anEscort, summary: 'Cancel an escort that is not overdue' },
  acknowledgeAlarm: { method: 'POST', path: '/escorts/:id/acknowledge', params, response: anEscort, summary: 'Acknowledge an alarm' },
  closeAlarm: { method: 'POST', path: '/escorts/:id/close', params, body: escort.alarmClosure, response: anEscort, summary: 'Close an acknowledged alarm with a note' },
} as const satisfies Record<string, Route>;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
