import * as categories from '../services/organizations/categories';
import * as desk from '../services/organizations/deskPresence';
import * as members from '../services/organizations/members';
import * as orgs from '../services/organizations/orgs';
import * as places from '../services/places/places';
import type { Handlers } from './handler';

export const orgHandlers = {
  listOrgs: (context, { caller, query }) => orgs.listOrgs(context, caller, query),
  createOrg: (context, { caller, body }) => orgs.createOrg(context, caller, body.name),
  joinOrg: (context, { caller, body }) => orgs.joinOrg(context, caller, body.joinCode),
  updateOrg: (context, { caller, params, body }) => orgs.updateOrg(context, caller, params.id, body),
  replaceJoinCode: (context, { caller, params }) => orgs.replaceJoinCode(context, caller, params.id),

  listMembers: (context, { caller, params, query }) => members.listMembers(context, caller, params.id, query),
  changeRole: (context, { caller, params, body }) => members.changeRole(context, caller, params, body.role),
  removeMember: (context, { caller, params }) => members.removeMember(context, caller, params),
  getDeskStaffing: (context, { caller, params }) => desk.getDeskStaffing(context, caller, params.id),
  setDeskPresence: (context, { caller, params, body }) => desk.setDeskPresence(context, caller, params.id, body),

  listCategories: (context, { caller, params, query }) => categories.listCategories(context, caller, params.id, query),
  createCategory: (context, { caller, params, body }) => categories.createCategory(context, caller, params.id, body),
  addSuggestedCategories: (context, { caller, params }) =>
    categories.addSuggestedCategories(context, caller, params.id),
  updateCategory: (context, { caller, params, body }) => categories.updateCategory(context, caller, params.id, body),

  listPlaces: (context, { caller, params, query }) => places.listPlaces(context, caller, params.id, query),
  createPlace: (context, { caller, params, body }) => places.createPlace(context, caller, params.id, body),
  importPlaces: (context, { caller, params, query, readUpload }) =>
    places.importPlaces(context, caller, params.id, readUpload, query.dryRun),
  updatePlace: (context, { caller, params, body }) => places.updatePlace(context, caller, params.id, body),
  deletePlace: (context, { caller, params }) => places.deletePlace(context, caller, params.id),
} satisfies Partial<Handlers>;
