import * as api from '@pumpside/domain/api/staff';
import { audit } from '../audit/audit';
import { mailCode } from '../codes/mailCode';
import { transaction } from '../database/connect';
import { staffOf } from '../http/access';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { serve } from '../management/serve';
import { countAttempt } from '../throttle/attempts';
import { addMember, clearPin, giveFirstPassword, saveMember } from './changeStaff';
import { pageOfStaff, requireMember } from './queries';

export const staffRoutes: Routes = async (app, { db, settings }) => {
  serve(app, api.listStaff, request => pageOfStaff(db, staffOf(request).stationId, request.query));
  serve(app, api.readStaffMember, request => requireMember(db, staffOf(request).stationId, request.params.id));
  serve(app, api.addStaffMember, request => transaction(db, tx => addMember(tx, staffOf(request), request.body)));
  serve(app, api.saveStaffMember, request => transaction(db, tx => saveMember(tx, staffOf(request), request)));

  serve(app, api.inviteStaffMember, async request => {
    const { params, body, log } = request;
    const admin = staffOf(request);
    const { id, displayName } = await requireMember(db, admin.stationId, params.id);
    await countAttempt(db, { key: `invitations from ${admin.stationId}`, max: 100, seconds: 3600 });
    const sentTo = await mailCode({ db, settings, log }, { employeeId: id, purpose: 'invitation', language: body.language });
    if (!sentTo) throw new HttpError(409, 'cannotInvite', 'Only an active employee with an e-mail address and no password can be invited.');
    await transaction(db, tx => audit(tx, admin, 'invitation.sent', { id, name: displayName }, { email: sentTo }));
    return { sentTo };
  });

  serve(app, api.issueFirstPassword, async request => ({
    password: await transaction(db, tx => giveFirstPassword(tx, staffOf(request), request.params.id)),
  }));

  serve(app, api.resetPin, async request => {
    await transaction(db, tx => clearPin(tx, staffOf(request), request.params.id));
    return { done: true } as const;
  });
};
