import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Account } from "@rollaway/contracts";

export interface OpenAccount {
  account: Account;
  /** The membership on screen. */
  memberId?: string;
}

interface AccountState extends Partial<OpenAccount> {
  /** False until the device's storage has been read. */
  ready: boolean;
  /** The server ended the sign-in. Work goes on, and is sent when the same person signs in again. */
  expired: boolean;
}

function currentMemberId({ account, memberId }: OpenAccount): string | undefined {
  return (account.members.find((member) => member.id === memberId) ?? account.members[0])?.id;
}

export const accountSlice = createSlice({
  name: "account",
  initialState: { ready: false, expired: false } as AccountState,
  reducers: {
    accountOpened: (_state, { payload }: PayloadAction<OpenAccount>) => ({
      ready: true,
      expired: false,
      account: payload.account,
      memberId: currentMemberId(payload),
    }),
    accountRefreshed(state, { payload: account }: PayloadAction<Account>) {
      state.account = account;
      state.memberId = currentMemberId({ account, memberId: state.memberId });
    },
    memberChosen(state, { payload }: PayloadAction<string>) {
      state.memberId = payload;
    },
    signInExpired(state) {
      state.expired = true;
    },
    accountClosed: () => ({ ready: true, expired: false }),
  },
});

export const { accountOpened, accountRefreshed, memberChosen, signInExpired, accountClosed } = accountSlice.actions;
