import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile, StaffUser, Tenant } from '../Api/generated';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  profile: Profile | null;
  /** Whether the server ended the last session by refusing its refresh token. */
  isExpired: boolean;
}

const initialState: SessionState = { status: 'restoring', profile: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(_state, action: PayloadAction<Profile>): SessionState {
      return { status: 'signedIn', profile: action.payload, isExpired: false };
    },
    profileDownloaded(state, action: PayloadAction<Profile>): void {
      // Assigning field by field keeps each object's identity when nothing has changed.
      if (state.profile !== null) {
        Object.assign(state.profile.tenant, action.payload.tenant);
        Object.assign(state.profile.staffUser, action.payload.staffUser);
      }
    },
    sessionEnded(_state, action: PayloadAction<{ isExpired: boolean }>): SessionState {
      return { status: 'signedOut', profile: null, isExpired: action.payload.isExpired };
    },
  },
  selectors: {
    selectSessionStatus: (state): SessionState['status'] => state.status,
    selectTenant: (state): Tenant | null => state.profile?.tenant ?? null,
    selectPaymentsEnabled: (state): boolean => state.profile?.tenant.paymentsEnabled ?? false,
    selectStaffUser: (state): StaffUser | null => state.profile?.staffUser ?? null,
    selectIsSessionExpired: (state): boolean => state.isExpired,
  },
});

export const { sessionStarted, profileDownloaded, sessionEnded } = sessionSlice.actions;

export const {
  selectSessionStatus,
  selectTenant,
  selectPaymentsEnabled,
  selectStaffUser,
  selectIsSessionExpired,
} = sessionSlice.selectors;
