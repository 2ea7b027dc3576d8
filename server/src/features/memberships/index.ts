import { membershipApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { approve, reject, removeMember, setRole, undoRejection } from './decisions';
import { leave } from './departure';
import { createEstate } from './founding';
import { describeJoinCode, renewJoinCode } from './join-code';
import { join, lookUpCode } from './joining';
import { listMemberships } from './roster';

export const memberships: Feature = {
  routes: [
    route(membershipApi.createEstate, createEstate),
    route(membershipApi.lookUpCode, lookUpCode),
    route(membershipApi.join, join),
    route(membershipApi.leave, leave),
    route(membershipApi.list, listMemberships),
    route(membershipApi.approve, approve),
    route(membershipApi.reject, reject),
    route(membershipApi.undoRejection, undoRejection),
    route(membershipApi.setRole, setRole),
    route(membershipApi.remove, removeMember),
    route(membershipApi.joinCode, async (ctx) => describeJoinCode(ctx, ctx.estate.joinCode)),
    route(membershipApi.renewJoinCode, renewJoinCode),
  ],
};
