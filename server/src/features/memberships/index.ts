import { membershipApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { decide, decideByIds, editMember, removeMember, setRole, undoRejection } from './decisions';
import { leave } from './departure';
import { estateOptions } from './estate-options';
import { createEstate } from './founding';
import { describeJoinCode, renewJoinCode } from './join-code';
import { join, lookUpCode } from './joining';
import { getMember, listMemberships } from './roster';

export const memberships: Feature = {
  routes: [
    route(membershipApi.estateOptions, estateOptions),
    route(membershipApi.createEstate, createEstate),
    route(membershipApi.lookUpCode, lookUpCode),
    route(membershipApi.join, join),
    route(membershipApi.leave, leave),
    route(membershipApi.list, listMemberships),
    route(membershipApi.approve, (ctx, { ids }) => decideByIds(ctx, 'approve', ids)),
    route(membershipApi.reject, (ctx, { ids }) => decideByIds(ctx, 'reject', ids)),
    route(membershipApi.decide, decide),
    route(membershipApi.get, (ctx, { id }) => getMember(ctx, id)),
    route(membershipApi.edit, editMember),
    route(membershipApi.undoRejection, undoRejection),
    route(membershipApi.setRole, setRole),
    route(membershipApi.remove, removeMember),
    route(membershipApi.joinCode, async (ctx) => describeJoinCode(ctx, ctx.estate.joinCode)),
    route(membershipApi.renewJoinCode, renewJoinCode),
  ],
};
